/** Compares the server's scans with what the packers did. Each function lists the violations. */
import { isDeepStrictEqual } from 'node:util';

import type { ScanEvent } from '@/api/types';
import { selectTrackedScans } from '@/features/commands/activitySlice';
import { selectOwnNotices, selectTodayCounts } from '@/features/commands/selectors';

import type { ExpectedScan } from './Packer';
import type { Outage } from './scenario';
import type { Station } from './stations';

/** A clip starts this long before its scan, which is the most that a scan's time may be off. */
const PRE_ROLL_MS = 3000;
const MAX_HARMLESS_OUTAGE_MS = 5000;
/** A scan this close before an outage may still be in transit when it starts. */
const TRANSIT_MARGIN_MS = 2000;

export interface StationResult extends Station {
  /** The workstation's scans on the server, oldest first. */
  storedScans: ScanEvent[];
}

export function joinScans({ packer, storedScans }: StationResult): [ExpectedScan, ScanEvent][] {
  const storedById = new Map(storedScans.map((scan) => [scan.id, scan]));
  return packer.scans.flatMap((expected) => {
    const stored = storedById.get(expected.eventId);
    return stored ? [[expected, stored] satisfies [ExpectedScan, ScanEvent]] : [];
  });
}

export function checkStoredOnceInOrder({ packer, storedScans }: StationResult): string[] {
  const expected = packer.scans.map((scan) => `${scan.code} ${scan.commandType} ${scan.eventId}`);
  const stored = storedScans.map((scan) => `${scan.code} ${scan.commandType} ${scan.id}`);
  for (let index = 0; index < Math.max(expected.length, stored.length); index++) {
    if (expected[index] !== stored[index]) {
      return [`scan ${index} is ${stored[index]}, expected ${expected[index]}`];
    }
  }
  return [];
}

export function checkScanTimes(result: StationResult): string[] {
  return joinScans(result).flatMap(([expected, stored]) => {
    const errorMs = Date.parse(stored.createdAt) - expected.scannedAt;
    return Math.abs(errorMs) > PRE_ROLL_MS ? [`${stored.code} is off by ${errorMs} ms`] : [];
  });
}

/** Between phones, arrival decides which scan is the original; on one phone, the scan order does. */
export function checkDuplicateFlags(results: StationResult[]): string[] {
  const scansByLabel = new Map<string, ScanEvent[]>();
  for (const [expected, stored] of results.flatMap(joinScans)) {
    const label = `${expected.code.toUpperCase()} ${expected.commandType}`;
    scansByLabel.set(label, [...(scansByLabel.get(label) ?? []), stored]);
  }
  return [...scansByLabel].flatMap(([label, scans]) => {
    const originals = scans.filter((scan) => !scan.isDuplicate);
    if (originals.length !== 1) return [`${label} has ${originals.length} originals, expected 1`];
    const firstOnPhone = scans.find((scan) => scan.workstationId === originals[0]?.workstationId);
    if (firstOnPhone?.isDuplicate) return [`${label} has a duplicate before its original`];
    const hasFirstSeen = ({ id, firstSeenEventId }: ScanEvent): boolean =>
      scans.some((other) => other.id === firstSeenEventId && other.id !== id);
    return scans
      .filter((scan) => scan.isDuplicate && !hasFirstSeen(scan))
      .map((scan) => `${label} has firstSeenEventId ${scan.firstSeenEventId}`);
  });
}

export function checkFinalStatuses({ storedScans }: StationResult): string[] {
  return storedScans
    .filter(({ status }) => status !== 'saved' && status !== 'failed')
    .map(({ code, status }) => `${code} is ${status}`);
}

export function checkPhoneState({ phone, storedScans, credentials }: StationResult): string[] {
  const selectOutcome = (scan?: ScanEvent): unknown[] => [
    scan?.status,
    scan?.failureReason,
    scan?.isDuplicate,
    scan?.isPartial,
    scan?.videoDurationSec,
    scan?.videoState,
  ];
  const trackedScans = selectTrackedScans(phone.state);
  const violations = trackedScans.flatMap((tracked) => {
    const actual = selectOutcome(tracked);
    const expected = selectOutcome(storedScans.find(({ id }) => id === tracked.id));
    return isDeepStrictEqual(actual, expected)
      ? []
      : [`${tracked.code} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
  });
  const { name } = credentials.workstation;
  if (trackedScans[0]?.id !== storedScans.at(-1)?.id)
    violations.push(`${name} lacks its last scan`);
  if (phone.state.outbox.entries.length > 0) violations.push(`${name} has unsent commands`);
  return [...violations, ...phone.services.crashReporter.errors.map(String)];
}

export function checkTodayCount(result: StationResult, expectedCount: number): string[] {
  const counts = Object.values(selectTodayCounts(result.phone.state));
  const actualCount = counts.reduce((total, count) => total + count, 0);
  const { name } = result.credentials.workstation;
  return actualCount === expectedCount
    ? []
    : [`${name} counts ${actualCount} scans today, expected ${expectedCount}`];
}

/** The phone shows a notice for each failed scan, until its label is scanned again, and no other. */
export function checkFailureNotices({ phone, storedScans }: StationResult): string[] {
  const noticedIds = selectOwnNotices(phone.state)
    .filter(({ cause }) => cause.type === 'failed')
    .map(({ eventId }) => eventId);
  return storedScans.flatMap((scan, index) => {
    const hasNotice = noticedIds.includes(scan.id);
    if (scan.status !== 'failed') return hasNotice ? [`${scan.code} has a false notice`] : [];
    const isRescanned = storedScans
      .slice(index + 1)
      .some(({ code }) => code.toUpperCase() === scan.code.toUpperCase());
    return hasNotice || isRescanned ? [] : [`${scan.code} failed without a notice`];
  });
}

/** A machine that is too busy to encode stalls the camera, with or without an outage. */
function isLostOutsideRecorder({ status, failureReason }: ScanEvent): boolean {
  return status === 'failed' && failureReason !== 'camera_unavailable';
}

export function checkOutageLosses(result: StationResult, outages: Outage[]): string[] {
  const harmfulOutages = outages.filter(
    ({ faultName, stations, startedAt, repairedAt }) =>
      stations.some(({ packer }) => packer === result.packer) &&
      (faultName === 'kill Chromium' || repairedAt - startedAt >= MAX_HARMLESS_OUTAGE_MS),
  );
  const isDuring = ({ scannedAt, endedAt }: ExpectedScan, outage: Outage): boolean =>
    endedAt >= outage.startedAt - TRANSIT_MARGIN_MS && scannedAt <= outage.recoveredAt;
  return joinScans(result)
    .filter(([, stored]) => isLostOutsideRecorder(stored))
    .filter(([expected]) => !harmfulOutages.some((outage) => isDuring(expected, outage)))
    .map(([expected, stored]) => {
      const faultNames = outages.filter((it) => isDuring(expected, it)).map((it) => it.faultName);
      return `${stored.code} failed with ${stored.failureReason} during [${faultNames.join(', ')}]`;
    });
}
