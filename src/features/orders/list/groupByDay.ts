import type { Order } from '../order';
import type { GetDayKey } from '../orderFilter';

export type ListItem =
  | { type: 'day'; key: string; instant: string }
  | { type: 'order'; key: string; order: Order; isFirst: boolean; isLast: boolean };

/** Every time zone's offset is a multiple of this, so no day starts inside such an interval. */
const OFFSET_STEP_MS = 15 * 60_000;

/** Caches `getDayKey`, which is too slow to run for thousands of rows on each update. */
export function memoizeDayKey(getDayKey: GetDayKey): GetDayKey {
  const dayKeys = new Map<number, string>();
  return (instant) => {
    const interval = Math.floor(instant / OFFSET_STEP_MS);
    const dayKey = dayKeys.get(interval) ?? getDayKey(instant);
    dayKeys.set(interval, dayKey);
    return dayKey;
  };
}

/** Returns the rows of sorted `orders`, with a header before each day's first. */
export function groupByDay(orders: Order[], getDayKey: GetDayKey): ListItem[] {
  const dayKeys = orders.map(({ createdAt }) => getDayKey(Date.parse(createdAt)));
  return orders.flatMap((order, index): ListItem[] => {
    const isFirst = dayKeys[index] !== dayKeys[index - 1];
    const isLast = dayKeys[index] !== dayKeys[index + 1];
    const row: ListItem = { type: 'order', key: order.id, order, isFirst, isLast };
    return isFirst
      ? [{ type: 'day', key: `day-${dayKeys[index]}`, instant: order.createdAt }, row]
      : [row];
  });
}
