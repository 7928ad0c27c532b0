import type { ScanDetail, ScanEvent } from '@/api/types';

interface OccurrenceGroup {
  name: 'first' | 'otherTypes' | 'earlier' | 'later';
  scans: ScanEvent[];
}

const GROUP_NAMES = ['first', 'otherTypes', 'earlier', 'later'] as const;

function getGroupName(scan: ScanDetail, occurrence: ScanEvent): OccurrenceGroup['name'] {
  if (occurrence.id === scan.firstSeenEventId) return 'first';
  if (occurrence.commandType !== scan.commandType) return 'otherTypes';
  return occurrence.createdAt <= scan.createdAt ? 'earlier' : 'later';
}

/** Sorts the other scans of a code by how they relate to `scan`. Empty groups are left out. */
export function groupOccurrences(scan: ScanDetail): OccurrenceGroup[] {
  return GROUP_NAMES.map((name) => ({
    name,
    scans: scan.occurrences.filter((occurrence) => getGroupName(scan, occurrence) === name),
  })).filter(({ scans }) => scans.length > 0);
}
