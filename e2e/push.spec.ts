// Runs the real store and the phone's own PushService in Node, against the real server.
import type { NotificationRequestInput } from 'expo-notifications';

import { selectTappedScanId } from '@/features/alerts/alertsSlice';
import { createPushService, type NotificationsModule } from '@/services/native/push';
import { createStore } from '@/store';
import { createDocuments } from '@/store/documents';

import { createFakeServices } from '../dev/services/createFakeServices';
import { expect, test } from './support/fixtures';

const postedRequests: NotificationRequestInput[] = [];
let reportResponse: (response: object) => void;

const notificationsMock = {
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener(listener: typeof reportResponse) {
    reportResponse = listener;
    return { remove() {} };
  },
  clearLastNotificationResponse() {},
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: async (request: NotificationRequestInput) =>
    postedRequests.push(request),
  async setNotificationChannelAsync() {},
} as unknown as NotificationsModule;

test('acceptance check 9: the real PushService posts a desktop scan and reports the tap', async ({
  server,
  warehouse,
  workstation,
  connectFakeRecorder,
}) => {
  const recorder = await connectFakeRecorder();
  const user = await (await warehouse.signIn('packer')).pair(workstation);
  const messageIds: string[] = [];
  let isRegistered = false;
  const services = createFakeServices({
    apiUrl: server.url,
    createPushService(backend) {
      const push = createPushService(notificationsMock, backend);
      push.onMessage((scan) => messageIds.push(scan.id));
      return {
        ...push,
        register: (deviceId) => push.register(deviceId).then(() => void (isRegistered = true)),
      };
    },
  });
  const documents = createDocuments(services);
  await services.tokenStorage.setToken(user.token);
  await documents.device.save({ id: user.deviceId });
  await documents.session.save({ ...(await user.getSession()), clockOffsetMs: 0 });
  const store = createStore(services);

  try {
    await expect.poll(() => isRegistered).toBe(true);
    services.appState.setForeground(false);

    const scanId = await recorder.scanCode('SPXVN048213577301');

    await expect
      .poll(() => postedRequests)
      .toMatchObject([
        {
          content: { title: 'New order: SPXVN048213577301', sound: 'new_order.wav' },
          trigger: { channelId: 'new_order' },
        },
      ]);
    expect(messageIds).toEqual([scanId]);

    reportResponse({ notification: { request: postedRequests[0] } });

    expect(selectTappedScanId(store.getState())).toBe(scanId);
  } finally {
    store.dispose();
  }
});
