import { selectDeviceId } from '@/features/auth/authSlice';
import { signOut } from '@/features/auth/authThunks';
import { checkIn, unpair } from '@/features/pairing/pairingThunks';
import { FakeServer, VALID_CHECK_IN_CODE } from '@/testing/FakeServer';
import { advanceTime, startPhone } from '@/testing/startPhone';

import { createFakeServices } from '../../../../dev/services/createFakeServices';
import { notificationsRequested, selectNotificationPermission } from '../alertsSlice';

function startUnpairedPhone(permission) {
  const server = new FakeServer();
  const services = createFakeServices();
  server.pairing = null;
  services.push.permission = permission;
  return startPhone({ server, services });
}

it('registers a paired device for push', async () => {
  const { store, services } = await startPhone();

  expect(services.push.deviceId).toBe(selectDeviceId(store.getState()));
});

describe('notification permission', () => {
  it('is not requested at launch', async () => {
    const { store } = await startUnpairedPhone('askable');

    expect(selectNotificationPermission(store.getState())).toBe('askable');
  });

  it('is requested after a check-in', async () => {
    const { store } = await startUnpairedPhone('askable');

    await store.dispatch(checkIn(VALID_CHECK_IN_CODE));
    await advanceTime();

    expect(selectNotificationPermission(store.getState())).toBe('granted');
  });

  it('is left to the system settings once it is blocked', async () => {
    const { store, services } = await startUnpairedPhone('blocked');

    store.dispatch(notificationsRequested());
    await advanceTime();

    expect(services.systemSettings.openCount).toBe(1);
  });

  it('is read again on the return from the system settings', async () => {
    const { store, services } = await startUnpairedPhone('blocked');

    services.push.permission = 'granted';
    services.appState.setForeground(true);
    await advanceTime();

    expect(selectNotificationPermission(store.getState())).toBe('granted');
  });
});

describe('foreground service', () => {
  it('runs while the phone is paired', async () => {
    const { services } = await startPhone();

    expect(services.foregroundService.notice.title).toBe('Checked in at Packing desk 3');
  });

  it.each([
    ['unpairing', unpair],
    ['signing out', signOut],
  ])('stops on %s', async (_name, createThunk) => {
    const { store, services } = await startPhone();

    await store.dispatch(createThunk());

    expect(services.foregroundService.notice).toBeNull();
  });

  it('waits for the foreground, where Android allows it to start', async () => {
    const services = createFakeServices();
    services.appState.setForeground(false);
    await startPhone({ services });
    expect(services.foregroundService.notice).toBeNull();

    services.appState.setForeground(true);

    expect(services.foregroundService.notice).not.toBeNull();
  });
});
