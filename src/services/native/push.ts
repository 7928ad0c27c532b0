import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { i18n } from '@/i18n';

import { createDesktopScanFeed } from '../push/desktopScanFeed';
import type { NotificationPermission, PushBackend, PushService } from '../push/types';
import type { Tone } from '../types';

/** A scan is queued only on screen, so that tone needs no channel. */
const CHANNEL_TONES = ['new_order', 'duplicate', 'error'] as const;

function getSoundFileName(tone: Tone): string {
  return `${tone}.wav`;
}

function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'askable' : 'blocked';
}

/** Android takes a notification's sound from its channel. Repeating this updates the names. */
async function createChannels(): Promise<void> {
  for (const tone of CHANNEL_TONES) {
    await setNotificationChannelAsync(tone, {
      name: i18n.t(`alerts:channels.${tone}`),
      importance: AndroidImportance.HIGH,
      sound: getSoundFileName(tone),
      // A channel's vibration is immutable, so the app vibrates by itself, as Settings allow.
      enableVibrate: false,
    });
  }
}

/** Receives over the app's own socket and posts local notifications. */
export function createPushService(backend: PushBackend): PushService {
  const feed = createDesktopScanFeed(backend);

  return {
    async register(deviceId) {
      await Promise.all([feed.register(deviceId), createChannels()]);
    },

    onMessage: feed.onMessage,

    onOpen(handler) {
      const openResponse = (response: NotificationResponse | null): void => {
        const scanId = response?.notification.request.content.data?.scanId;
        if (typeof scanId === 'string') {
          // Android can recreate the app's root in the same process, which would open it again.
          clearLastNotificationResponse();
          handler(scanId);
        }
      };
      const subscription = addNotificationResponseReceivedListener(openResponse);
      openResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },

    async present({ scanId, title, body, tone, hasSound }) {
      await scheduleNotificationAsync({
        identifier: scanId ?? undefined,
        content: { title, body, data: { scanId }, sound: hasSound && getSoundFileName(tone) },
        trigger: { channelId: tone },
      });
    },

    getPermission: async () => toPermission(await getPermissionsAsync()),
    requestPermission: async () => toPermission(await requestPermissionsAsync()),
  };
}
