import Constants from 'expo-constants';

import { parseApiUrl } from '../parseApiUrl';

const DEV_API_PORT = 8000;

/** A development build defaults to the computer that serves its bundle; a release has no default. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!__DEV__) {
    return parseApiUrl(configuredUrl, { allowsHttp: false });
  }
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return parseApiUrl(configuredUrl || `http://${metroHost}:${DEV_API_PORT}`, { allowsHttp: true });
}
