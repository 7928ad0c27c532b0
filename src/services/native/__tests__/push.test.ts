import { buildScan } from '@/testing/fixtures';

import { createEmitter } from '../../createEmitter';
import { createPushService } from '../push';

const Notifications = {
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
};

const NOTIFICATION = { scanId: 'scan-1', title: 'Title', body: 'Body', tone: 'duplicate' };
const scans = createEmitter();
const push = createPushService(Notifications, {
  fetchPairedWorkstationId: async () => 'workstation-1',
  onScan: scans.subscribe,
});

const createResponse = (scanId) => ({
  notification: { request: { content: { data: { scanId } } } },
});

beforeEach(() => jest.resetAllMocks());

it('creates one Android channel per sound', async () => {
  await push.register('device-1');

  const { calls } = Notifications.setNotificationChannelAsync.mock;
  expect(calls.map(([id, { name, sound }]) => [id, name, sound])).toEqual([
    ['new_order', 'New orders', 'new_order.wav'],
    ['duplicate', 'Duplicates', 'duplicate.wav'],
    ['error', 'Recording problems', 'error.wav'],
  ]);
});

it("delivers only the paired desktop's scans", async () => {
  const handler = jest.fn();
  await push.register('device-1');
  push.onMessage(handler);

  scans.emit(buildScan({ id: 'paired-desktop', source: 'desktop' }));
  scans.emit(buildScan({ id: 'other-desktop', source: 'desktop', workstationId: 'workstation-2' }));
  scans.emit(buildScan({ id: 'phone', source: 'mobile' }));

  expect(handler.mock.calls.map(([scan]) => scan.id)).toEqual(['paired-desktop']);
});

it("posts on the tone's channel, with the tone's sound", async () => {
  await push.present({ ...NOTIFICATION, hasSound: true });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'scan-1',
    content: { title: 'Title', body: 'Body', data: { scanId: 'scan-1' }, sound: 'duplicate.wav' },
    trigger: { channelId: 'duplicate' },
  });
});

it('posts without a sound on request', async () => {
  await push.present({ ...NOTIFICATION, hasSound: false });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.sound).toBe(false);
});

it('reports the tap that launched the app, and clears it', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('scan-1'));

  push.onOpen(handler);

  expect(handler.mock.calls).toEqual([['scan-1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a later tap, unless its notification names no scan', () => {
  const handler = jest.fn();
  push.onOpen(handler);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener(createResponse(null));
  listener(createResponse('scan-2'));

  expect(handler.mock.calls).toEqual([['scan-2']]);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await push.getPermission()).toBe(expectedPermission);
});
