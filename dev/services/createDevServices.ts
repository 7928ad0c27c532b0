import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseApiUrl } from '@/services/parseApiUrl';

import { version } from '../../package.json';
import { browserLiveMedia } from './browserLiveMedia';
import {
  BrowserClipboard,
  BrowserCrashReporter,
  BrowserSharing,
  BrowserSounds,
} from './BrowserOutputs';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { FakeTokenStorage } from './FakeStorage';

const DEFAULT_API_URL = 'http://localhost:8000';

/**
 * The services of the browser preview. They are also published as `window.devServices`, where a
 * test or the browser console can read and script them.
 */
export function createDevServices(): FakeServices {
  const apiUrl = window.devApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
  const services = createFakeServices({
    apiUrl: parseApiUrl(apiUrl, { allowsHttp: true }),
    tokenStorage: new FakeTokenStorage(AsyncStorage),
    storage: AsyncStorage,
    device: { name: 'Browser preview', appVersion: version, locales: [...navigator.languages] },
    sounds: new BrowserSounds(),
    crashReporter: new BrowserCrashReporter(),
    clipboard: new BrowserClipboard(),
    sharing: new BrowserSharing(),
    liveMedia: browserLiveMedia,
  });

  services.network.setConnected(navigator.onLine);
  window.addEventListener('online', () => services.network.setConnected(true));
  window.addEventListener('offline', () => services.network.setConnected(false));

  window.devServices = services;
  return services;
}
