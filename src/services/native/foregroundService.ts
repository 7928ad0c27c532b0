import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import type { ForegroundService, ForegroundServiceNotice } from '../types';

/** The service lasts until its task settles or `stop` is called, and the socket needs no task. */
function waitForever(): Promise<void> {
  return new Promise(() => {});
}

async function startService({ title, body }: ForegroundServiceNotice): Promise<void> {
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
}

let lastOperation = Promise.resolve();

/** `isRunning` changes only once an operation has finished, so operations must not overlap. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

export const foregroundService: ForegroundService = {
  start: (notice) => enqueueOperation(() => startService(notice)),
  stop: () => enqueueOperation(() => BackgroundService.stop()),
};
