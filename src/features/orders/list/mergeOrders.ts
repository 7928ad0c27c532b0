import type { ScanEvent, ScanPage } from '@/api/types';
import { pickLatest } from '@/core/merge';

import type { Order } from '../order';

interface OrderSources {
  pages: ScanPage[];
  receivedScans: ScanEvent[];
  outboxOrders: Order[];
  matchesFilter: (order: Order) => boolean;
}

/** The server's order. Its fixed-width timestamps sort as text. */
function compareNewestFirst(a: Order, b: Order): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

/**
 * Returns the fetched scans in their latest state, with the scans that have appeared since, newest
 * first. A fetched scan that no longer matches the filter stays, so that no row slips away.
 */
export function mergeOrders({
  pages,
  receivedScans,
  outboxOrders,
  matchesFilter,
}: OrderSources): Order[] {
  const fetchedScans = pages.flatMap((page) => page.items);
  const fetchedIds = new Set(fetchedScans.map(({ id }) => id));
  const scansById = new Map<string, ScanEvent>();
  for (const scan of [...fetchedScans, ...receivedScans]) {
    scansById.set(scan.id, pickLatest(scansById.get(scan.id), scan));
  }

  // An older scan would sit next to the wrong neighbors until its page is fetched.
  const boundary = pages.at(-1)?.nextCursor ? fetchedScans.at(-1) : undefined;
  const isListed = (order: Order): boolean =>
    fetchedIds.has(order.id) ||
    ((!boundary || compareNewestFirst(order, boundary) < 0) && matchesFilter(order));

  const storedScans = [...scansById.values()].filter((scan) => !scan.isDeleted);
  const unsentOrders = outboxOrders.filter(({ id }) => !scansById.has(id));
  return [...storedScans, ...unsentOrders].filter(isListed).sort(compareNewestFirst);
}
