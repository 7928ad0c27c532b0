import { NativeModules, Platform } from 'react-native';

const nativeModule = {
  start: jest.fn(),
  stop: jest.fn(),
  updateNotification: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNBackgroundActions = nativeModule;
const { foregroundService } = jest.requireActual('../foregroundService');

const NOTICE = { title: 'Paired with Desk 1', body: 'Listening' };

beforeEach(async () => {
  await foregroundService.stop();
  jest.clearAllMocks();
});

if (Platform.OS === 'android') {
  it('starts a service of a type with no time limit', async () => {
    await foregroundService.start(NOTICE);

    expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
      taskTitle: 'Paired with Desk 1',
      foregroundServiceType: ['remoteMessaging'],
    });
  });

  it('updates the notice of a running service without restarting it', async () => {
    void foregroundService.start(NOTICE);
    await foregroundService.start({ ...NOTICE, title: 'Paired with Desk 2' });

    expect(nativeModule.start).toHaveBeenCalledTimes(1);
    expect(nativeModule.updateNotification.mock.lastCall[0].taskTitle).toBe('Paired with Desk 2');
  });
} else {
  it('starts nothing on iOS', async () => {
    await foregroundService.start(NOTICE);

    expect(nativeModule.start).not.toHaveBeenCalled();
  });
}
