import type * as ExpoNotifications from 'expo-notifications';

import { i18n } from '@/i18n';

import { createDesktopScanFeed } from '../push/desktopScanFeed';
import type { NotificationPermission, PushBackend, PushService } from '../push/types';
import type { Tone } from '../types';

export type NotificationsModule = typeof ExpoNotifications;

/** A scan is queued only on screen, so that tone needs no channel. */
const CHANNEL_TONES = ['new_order', 'duplicate', 'error'] as const;

function getSoundFileName(tone: Tone): string {
  return `${tone}.wav`;
}

function toPermission(status: { granted: boolean; canAskAgain: boolean }): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'askable' : 'blocked';
}

/** Android takes a notification's sound from its channel. Repeating this updates the names. */
async function createChannels(notifications: NotificationsModule): Promise<void> {
  for (const tone of CHANNEL_TONES) {
    await notifications.setNotificationChannelAsync(tone, {
      name: i18n.t(`alerts:channels.${tone}`),
      importance: notifications.AndroidImportance.HIGH,
      sound: getSoundFileName(tone),
      // A channel's vibration is immutable, so the app vibrates by itself, as Settings allow.
      enableVibrate: false,
    });
  }
}

/**
 * Receives over the app's own socket and posts local notifications. `notifications` is a parameter
 * so that this also runs in Node, against a real server.
 */
export function createPushService(
  notifications: NotificationsModule,
  backend: PushBackend,
): PushService {
  const feed = createDesktopScanFeed(backend);

  return {
    async register(deviceId) {
      await Promise.all([feed.register(deviceId), createChannels(notifications)]);
    },

    onMessage: feed.onMessage,

    onOpen(handler) {
      const openResponse = (response: ExpoNotifications.NotificationResponse | null): void => {
        const scanId = response?.notification.request.content.data?.scanId;
        if (typeof scanId !== 'string') return;
        // A tap that stayed stored would open its order again after a JavaScript reload.
        notifications.clearLastNotificationResponse();
        handler(scanId);
      };
      const subscription = notifications.addNotificationResponseReceivedListener(openResponse);
      openResponse(notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    async present({ scanId, title, body, tone, hasSound }) {
      await notifications.scheduleNotificationAsync({
        identifier: scanId ?? undefined,
        content: { title, body, data: { scanId }, sound: hasSound && getSoundFileName(tone) },
        trigger: { channelId: tone },
      });
    },

    getPermission: async () => toPermission(await notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await notifications.requestPermissionsAsync()),
  };
}
