const SETUP_PARAMETER = 'setup';

export const RECORDER_URL = import.meta.env.BASE_URL;
export const SEARCH_URL = `${RECORDER_URL}search/`;
/** Opens set-up on a PC that is already a workstation, which stays one unless set-up completes. */
export const SETUP_URL = `${RECORDER_URL}?${SETUP_PARAMETER}`;

export function isSetupRequested(): boolean {
  return new URLSearchParams(location.search).has(SETUP_PARAMETER);
}
