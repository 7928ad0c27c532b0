/** Short enough to show a video soon after its upload. It also keeps the signed URLs valid. */
const POLLING_INTERVAL_MS = 5_000;

export const DETAIL_QUERY_OPTIONS = {
  pollingInterval: POLLING_INTERVAL_MS,
  skipPollingIfUnfocused: true,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
};
