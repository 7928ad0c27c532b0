import type { ScanEvent, Schemas } from '@/api/types';

import type { ApiUser } from '../../dev/stack/Warehouse';
import { waitForNoProblems } from './recovery';
import {
  checkDuplicateFlags,
  checkFailureNotices,
  checkFinalStatuses,
  checkOutageLosses,
  checkPhoneState,
  checkScanTimes,
  checkStoredOnceInOrder,
  checkTodayCount,
  type StationResult,
} from './scanInvariants';
import type { Outage } from './scenario';
import type { Station } from './stations';
import { checkUploads, checkVideoFiles, listClips } from './videoInvariants';

export interface Verdict {
  counts: Record<string, number>;
  violationsByInvariant: Record<string, string[]>;
}

interface VerificationOptions {
  supervisor: ApiUser;
  stations: Station[];
  outages: Outage[];
  directory: string;
}

/** Waits for the last statuses and uploads, then checks every invariant. */
export async function verifyRun(options: VerificationOptions): Promise<Verdict> {
  const { supervisor, stations, outages, directory } = options;
  let results: StationResult[] = [];
  await waitForNoProblems(async () => {
    results = [];
    for (const station of stations) results.push(await fetchResult(supervisor, station));
    return [checkFinalStatuses, checkPhoneState, checkUploads].flatMap((it) => results.flatMap(it));
  });

  const checkEach = async (check: (result: StationResult) => Promise<string[]>) =>
    (await Promise.all(results.map(check))).flat();
  const violationsByInvariant = {
    'The system recovers from each fault': outages.flatMap(({ faultName, problems }) =>
      problems.map((problem) => `after "${faultName}": ${problem}`),
    ),
    'Each scan is stored once, in order': results.flatMap(checkStoredOnceInOrder),
    'Each scan has its real time, within 3 s': results.flatMap(checkScanTimes),
    'Duplicate flags are right': checkDuplicateFlags(results),
    'Each scan has a final status': results.flatMap(checkFinalStatuses),
    "The phone's scans equal a fresh fetch": results.flatMap(checkPhoneState),
    "The phone's count equals a fresh fetch": await checkEach(async (result) =>
      checkTodayCount(result, await fetchTodayCount(supervisor, result)),
    ),
    'The packer is told of each failure': results.flatMap(checkFailureNotices),
    'Each saved clip reached the server': results.flatMap(checkUploads),
    'Each clip decodes, whole, with its hash': await checkEach((result) =>
      checkVideoFiles(result, supervisor, directory),
    ),
    'No outage under 5 s cost a video': results.flatMap((it) => checkOutageLosses(it, outages)),
  };
  return { counts: countResults(results, outages), violationsByInvariant };
}

async function fetchResult({ http }: ApiUser, station: Station): Promise<StationResult> {
  const storedScans: ScanEvent[] = [];
  const params: Schemas['ScanPageQuery'] = { workstationId: station.credentials.workstation.id };
  do {
    const { data } = await http.get<Schemas['ScanPage']>('/scans', { params });
    storedScans.push(...data.items);
    params.cursor = data.nextCursor;
  } while (params.cursor);
  return { ...station, storedScans: storedScans.reverse() };
}

async function fetchTodayCount({ http }: ApiUser, { credentials }: Station): Promise<number> {
  const route = `/workstations/${credentials.workstation.id}/activity`;
  const { data } = await http.get<Schemas['WorkstationActivity']>(route);
  return data.todayCounts.reduce((total, { count }) => total + count, 0);
}

function countResults(results: StationResult[], outages: Outage[]): Verdict['counts'] {
  const scans = results.flatMap(({ storedScans }) => storedScans);
  return {
    faults: outages.length,
    scans: scans.length,
    duplicates: scans.filter(({ isDuplicate }) => isDuplicate).length,
    failed: scans.filter(({ status }) => status === 'failed').length,
    partial: scans.filter(({ isPartial }) => isPartial).length,
    uploads: results.flatMap(listClips).length,
    'real clips': results.slice(0, 1).flatMap(listClips).length,
  };
}
