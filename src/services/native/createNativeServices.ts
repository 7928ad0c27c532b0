import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import type { Services } from '../types';
import { getApiUrl } from './apiUrl';
import { appState } from './appState';
import { createCrashReporter } from './crashReporter';
import { getDeviceInfo } from './device';
import { foregroundService } from './foregroundService';
import { liveMedia } from './liveMedia';
import { createNetworkMonitor } from './network';
import { createPushService } from './push';
import { sharing } from './sharing';
import { createSoundPlayer } from './sounds';
import { tokenStorage } from './tokenStorage';
import { vibrator } from './vibrator';

export function createNativeServices(): Services {
  return {
    // First, so that it records a failure of any other service.
    crashReporter: createCrashReporter(),
    apiUrl: getApiUrl(),
    tokenStorage,
    storage: AsyncStorage,
    network: createNetworkMonitor(),
    appState,
    generateId: randomUUID,
    device: getDeviceInfo(),
    sounds: createSoundPlayer(),
    vibrator,
    createPushService: (backend) => createPushService(Notifications, backend),
    foregroundService,
    systemSettings: { open: openSettings },
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    sharing,
    liveMedia,
  };
}
