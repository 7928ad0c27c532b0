/** Decides whether the system has caught up, without a restart or a refetch that would hide a gap. */
import { setTimeout as delay } from 'node:timers/promises';

import type { ScanEvent, Schemas } from '@/api/types';
import { isFinalStatus } from '@/core/scanStatus';
import { selectTrackedScans } from '@/features/commands/activitySlice';
import { selectIsSocketConnected } from '@/features/connection/connectionSlice';
import { selectWorkstation } from '@/features/pairing/pairingSlice';

import type { ApiUser } from '../../dev/stack/Warehouse';
import type { Station } from './stations';

const POLL_INTERVAL_MS = 250;
const RECOVERY_TIMEOUT_MS = 60_000;
const MAX_LOOKUP_COUNT = 250;

type ListProblems = () => string[] | Promise<string[]>;

/** Returns the problems that remain after RECOVERY_TIMEOUT_MS. */
export async function waitForNoProblems(listProblems: ListProblems): Promise<string[]> {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  for (;;) {
    const problems = await listProblems();
    if (problems.length === 0 || Date.now() > deadline) return problems;
    await delay(POLL_INTERVAL_MS);
  }
}

/** Lists what keeps the stations from being online, with every scan before `cutoff` resolved. */
export async function listRecoveryProblems(
  supervisor: ApiUser,
  stations: Station[],
  cutoff: number,
): Promise<string[]> {
  const problems = stations.flatMap((station) => listPhoneProblems(station, cutoff));
  if (problems.length > 0) return problems;

  // A phone infers a timeout by itself, so its failures don't prove that the server's sweep runs.
  const failedIds = stations
    .flatMap(({ phone }) => selectTrackedScans(phone.state))
    .filter((scan) => scan.status === 'failed')
    .map(({ id }) => id);
  return (await lookUpScans(supervisor, failedIds))
    .filter((scan) => !isFinalStatus(scan.status))
    .map((scan) => `${scan.code} is ${scan.status} on the server, but failed on the phone`);
}

function listPhoneProblems({ phone: { state }, credentials }: Station, cutoff: number): string[] {
  const { name } = credentials.workstation;
  if (!selectIsSocketConnected(state)) return [`the phone at ${name} is disconnected`];
  if (!selectWorkstation(state)?.online) return [`the phone shows ${name} as offline`];
  return [
    ...state.outbox.entries
      .filter((entry) => entry.createdAt < cutoff)
      .map((entry) => `${entry.type} ${entry.eventId} is ${entry.status} in the outbox at ${name}`),
    ...selectTrackedScans(state)
      .filter((scan) => Date.parse(scan.createdAt) < cutoff && !isFinalStatus(scan.status))
      .map((scan) => `${scan.code} is ${scan.status} on the phone`),
  ];
}

async function lookUpScans({ http }: ApiUser, eventIds: string[]): Promise<ScanEvent[]> {
  const scans: ScanEvent[] = [];
  for (let start = 0; start < eventIds.length; start += MAX_LOOKUP_COUNT) {
    const request = { eventIds: eventIds.slice(start, start + MAX_LOOKUP_COUNT) };
    scans.push(...(await http.post<Schemas['ScanList']>('/scans/lookup', request)).data.items);
  }
  return scans;
}
