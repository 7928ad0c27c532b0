import { selectAccount } from '@/features/auth/authSlice';
import { selectPairing, selectWorkstation } from '@/features/pairing/pairingSlice';
import { checkIn } from '@/features/pairing/pairingThunks';
import { FakeServer, VALID_CHECK_IN_CODE } from '@/testing/FakeServer';
import { buildAccount, buildWorkstation } from '@/testing/fixtures';
import { advanceTime, startPhone } from '@/testing/startPhone';

import { selectClockOffsetMs, selectConnectionStatus } from '../connectionSlice';

describe('connection status', () => {
  it('is reconnecting for 10 s after the socket drops, then offline', async () => {
    const { store, server } = await startPhone();
    const statuses = [selectConnectionStatus(store.getState())];

    server.setReachable(false);
    await advanceTime(9999);
    statuses.push(selectConnectionStatus(store.getState()));
    await advanceTime(1);
    statuses.push(selectConnectionStatus(store.getState()));

    expect(statuses).toEqual(['connected', 'reconnecting', 'offline']);
  });

  it('is offline at once without a network', async () => {
    const { store, server, services } = await startPhone();

    server.setReachable(false);
    services.network.setConnected(false);

    expect(selectConnectionStatus(store.getState())).toBe('offline');
  });

  it('is connected when the system wrongly reports no network', async () => {
    const { store, services } = await startPhone();

    services.network.setConnected(false);
    await advanceTime();

    expect(selectConnectionStatus(store.getState())).toBe('connected');
  });
});

describe('synchronization', () => {
  it('learns after a reconnection that a supervisor unpaired the phone', async () => {
    const { store, server } = await startPhone();
    server.setReachable(false);
    server.pairing = null;

    server.setReachable(true);
    await advanceTime();

    expect(selectPairing(store.getState())).toBeNull();
  });

  it('runs when the app returns to the foreground', async () => {
    const { store, server, services } = await startPhone();
    services.appState.setForeground(false);
    server.account = buildAccount({ timeZone: 'Asia/Jakarta' });

    services.appState.setForeground(true);
    await advanceTime();

    expect(selectAccount(store.getState())?.timeZone).toBe('Asia/Jakarta');
  });

  it('is repeated after a server error', async () => {
    const server = new FakeServer();
    server.http.onGet('/session').reply(503);
    await startPhone({ server });

    await advanceTime(2000);

    expect(server.http.history.get.filter(({ url }) => url === '/session')).toHaveLength(2);
  });

  it("measures the server's clock", async () => {
    const server = new FakeServer();
    server.clockOffsetMs = 360_000;

    const { store } = await startPhone({ server });

    expect(selectClockOffsetMs(store.getState())).toBe(360_000);
  });

  it('ignores a slow response from before a check-in', async () => {
    const server = new FakeServer();
    server.pairing = null;
    server.http.onGet('/session').reply(async () => {
      const { user, account, pairing } = server;
      await new Promise((resolve) => setTimeout(resolve, pairing ? 0 : 1000));
      return [200, { user, account, pairing, serverTime: new Date().toISOString() }];
    });
    const { store } = await startPhone({ server });

    await store.dispatch(checkIn(VALID_CHECK_IN_CODE));
    await advanceTime(1000);

    expect(selectPairing(store.getState())?.id).toBe('pairing-1');
  });

  it('ignores a workstation event that is older than the stored copy', async () => {
    const { store, server } = await startPhone();
    server.updateWorkstation({ online: false });

    server.socket.emit('workstation', buildWorkstation({ online: true }));

    expect(selectWorkstation(store.getState())?.online).toBe(false);
  });
});
