/**
 * Returns the copy of a record that the server changed last, or `current` on a tie, so that the
 * order in which copies arrive doesn't matter. The server's fixed-width timestamps sort as text.
 */
export function pickLatest<T extends { updatedAt: string }>(
  current: T | undefined,
  incoming: T,
): T {
  return current && current.updatedAt >= incoming.updatedAt ? current : incoming;
}
