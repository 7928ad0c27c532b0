import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import type { ForegroundService } from '../types';

/** The service lasts until its task settles or `stop` is called, and the socket needs no task. */
function waitForever(): Promise<void> {
  return new Promise(() => {});
}

export const foregroundService: ForegroundService = {
  async start({ title, body }) {
    if (Platform.OS !== 'android') {
      return;
    }
    const notice = { taskTitle: title, taskDesc: body };
    if (BackgroundService.isRunning()) {
      await BackgroundService.updateNotification(notice);
      return;
    }
    await BackgroundService.start(waitForever, {
      ...notice,
      taskName: 'WorkstationConnection',
      // The expo-notifications config plugin generates this drawable.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      // Must match plugins/withForegroundService.ts.
      foregroundServiceType: ['remoteMessaging'],
    });
  },
  stop: () => BackgroundService.stop(),
};
