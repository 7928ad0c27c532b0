import type { CommandType } from '@/api/types';
import { getCodeKey, MIN_SUBSTRING_LENGTH } from '@/core/code';

import type { Order } from './order';

/** The query parameters of `GET /scans`. An absent field matches every scan. */
export interface OrderFilter {
  /** A normalized part of a code. It overrides `range`. */
  q?: string;
  range?: 'today' | '7d';
  type?: CommandType;
  workstationId?: string;
  dup?: true;
  noVideo?: true;
}

export const DEFAULT_FILTER: OrderFilter = { range: 'today' };

const DAY_MS = 86_400_000;
const PAST_DAY_COUNTS = { today: 0, '7d': 6 };

/** Returns the account's calendar day of an instant in milliseconds, as `2027-01-11`. */
export type GetDayKey = (instant: number) => string;

/** Tells whether `filter` narrows the list by more than its dates and its search. */
export function hasCriteria({ type, workstationId, dup, noVideo }: OrderFilter): boolean {
  return Boolean(type ?? workstationId ?? dup ?? noVideo);
}

function matchesSearch(code: string, search: string): boolean {
  const index = getCodeKey(code).indexOf(getCodeKey(search));
  return [...search].length < MIN_SUBSTRING_LENGTH ? index === 0 : index >= 0;
}

/** Leaves out a video that awaits its upload: every new one does, so its row would only flash. */
function isMissingVideo({ status, isPartial, videoState }: Order): boolean {
  return status === 'failed' || isPartial || videoState === 'rejected';
}

/** Returns the test that decides whether a scan that wasn't fetched belongs in the list. */
export function createFilterPredicate(
  { q, range, type, workstationId, dup, noVideo }: OrderFilter,
  now: number,
  getDayKey: GetDayKey,
): (order: Order) => boolean {
  const firstDayMs = Date.parse(getDayKey(now)) - PAST_DAY_COUNTS[range ?? 'today'] * DAY_MS;
  const isInRange = ({ createdAt }: Order): boolean =>
    !range || Date.parse(getDayKey(Date.parse(createdAt))) >= firstDayMs;

  return (order) =>
    (q ? matchesSearch(order.code, q) : isInRange(order)) &&
    (!type || order.commandType === type) &&
    (!workstationId || order.workstationId === workstationId) &&
    (!dup || order.isDuplicate) &&
    (!noVideo || isMissingVideo(order));
}
