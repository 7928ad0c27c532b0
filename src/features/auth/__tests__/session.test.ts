import { selectIsPaired } from '@/features/pairing/pairingSlice';
import { FakeServer, VALID_PASSWORD } from '@/testing/FakeServer';
import { advanceTime, startPhone } from '@/testing/startPhone';

import { createFakeServices } from '../../../../dev/services/createFakeServices';
import {
  selectDeviceId,
  selectIsRestored,
  selectIsSignedIn,
  selectSignOutReason,
} from '../authSlice';
import { signIn, signOut } from '../authThunks';

const CREDENTIALS = { email: 'linh@example.com', password: VALID_PASSWORD };

it('opens signed in and paired without the server', async () => {
  const phone = await startPhone({ isSignedIn: false });
  await phone.store.dispatch(signIn(CREDENTIALS));
  await advanceTime();
  phone.server.setReachable(false);

  const state = (await phone.restart()).store.getState();

  expect([selectIsSignedIn(state), selectIsPaired(state)]).toEqual([true, true]);
});

it('keeps the token out of the key-value storage', async () => {
  const { store, services } = await startPhone({ isSignedIn: false });
  const setItem = jest.spyOn(services.storage, 'setItem');

  await store.dispatch(signIn(CREDENTIALS));
  await advanceTime();

  expect(await services.tokenStorage.getToken()).toBe('token-user-1');
  expect(JSON.stringify(setItem.mock.calls)).not.toContain('token-user-1');
});

it('keeps its device id across restarts', async () => {
  const phone = await startPhone({
    services: createFakeServices({ generateId: () => 'device-7' }),
  });

  expect(selectDeviceId((await phone.restart()).store.getState())).toBe('device-7');
});

it('opens signed out when the token cannot be read', async () => {
  const services = createFakeServices();
  jest.spyOn(services.tokenStorage, 'getToken').mockRejectedValue(new Error('keystore error'));

  const state = (await startPhone({ services })).store.getState();

  expect([selectIsRestored(state), selectIsSignedIn(state)]).toEqual([true, false]);
});

it('does not treat a wrong password as a sign-out', async () => {
  const { store } = await startPhone({ isSignedIn: false });

  await expect(store.dispatch(signIn({ ...CREDENTIALS, password: 'wrong' }))).rejects.toMatchObject(
    {
      code: 'invalid_credentials',
    },
  );

  expect(selectSignOutReason(store.getState())).toBeNull();
});

it('signs out on a 401 without ending the pairing', async () => {
  const server = new FakeServer();
  server.http.onGet('/session').reply(401, { code: 'unauthorized', message: 'token is revoked' });

  const { store, services } = await startPhone({ server });

  expect(selectSignOutReason(store.getState())).toBe('unauthorized');
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect([server.socket.isConnected, server.pairing?.id]).toEqual([false, 'pairing-1']);
});

describe('an offline sign-out', () => {
  async function signOutOffline() {
    const phone = await startPhone();
    phone.server.setReachable(false);
    phone.store.dispatch(signOut());
    await advanceTime();
    return phone;
  }

  it('reaches the server once it is reachable', async () => {
    const { server } = await signOutOffline();

    server.setReachable(true);
    await advanceTime(5000);

    expect(server.http.history.post).toMatchObject([
      { url: '/auth/logout', headers: { Authorization: 'Bearer token-user-1' } },
    ]);
  });

  it('leaves the app signed out after a restart', async () => {
    const phone = await signOutOffline();

    const { store } = await phone.restart();

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('reaches the server after a restart', async () => {
    const phone = await signOutOffline();
    phone.server.setReachable(true);

    const { server } = await phone.restart();

    expect(server.http.history.post).toMatchObject([
      { url: '/auth/logout', headers: { Authorization: 'Bearer token-user-1' } },
    ]);
  });

  it('deletes the token once the server has revoked it', async () => {
    const { server, services } = await signOutOffline();

    server.setReachable(true);
    await advanceTime(5000);

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('leaves the pairing and the token of the next sign-in alone', async () => {
    const { store, server, services } = await signOutOffline();

    server.setReachable(true);
    await store.dispatch(signIn(CREDENTIALS));
    await advanceTime(20_000);

    expect(server.pairing?.id).toBe('pairing-1');
    expect(await services.tokenStorage.getToken()).toBe('token-user-1');
  });
});
