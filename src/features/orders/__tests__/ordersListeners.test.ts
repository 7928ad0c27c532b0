import { ordersApi } from '@/api/endpoints/ordersApi';
import { advanceTime, startPhone } from '@/testing/startPhone';

import { watcherAdded, watcherRemoved } from '../ordersSlice';
import { selectReceivedScans } from '../selectors';
import { createOrdersServer, getListRequests, OTHER_DESK } from './ordersServer';

const getSubscriptionRequests = (server) =>
  server.socket.requests.map(({ name }) => name).filter((name) => name.startsWith('orders:'));

async function startWatching() {
  const phone = await startPhone({ server: createOrdersServer() });
  phone.store.dispatch(watcherAdded());
  await advanceTime();
  return phone;
}

describe('the account subscription', () => {
  it('ends after the last screen has gone', async () => {
    const { store, server } = await startWatching();

    store.dispatch(watcherRemoved());
    await advanceTime(1000);

    expect(getSubscriptionRequests(server)).toEqual(['orders:subscribe', 'orders:unsubscribe']);
  });

  it('continues when one screen replaces another', async () => {
    const { store, server } = await startWatching();

    store.dispatch(watcherRemoved());
    await advanceTime(300);
    store.dispatch(watcherAdded());
    await advanceTime(1000);

    expect(getSubscriptionRequests(server)).toEqual(['orders:subscribe']);
  });

  it('pauses in the background', async () => {
    const { services, server } = await startWatching();

    services.appState.setForeground(false);
    await advanceTime();

    expect(getSubscriptionRequests(server)).toEqual(['orders:subscribe', 'orders:unsubscribe']);
  });

  it('is renewed after a reconnect', async () => {
    const { server } = await startWatching();

    server.setReachable(false);
    server.setReachable(true);
    await advanceTime();

    expect(getSubscriptionRequests(server)).toEqual(['orders:subscribe', 'orders:subscribe']);
  });

  it('is requested again after an error', async () => {
    const { store, server } = await startPhone({ server: createOrdersServer() });
    server.socket.handlers['orders:subscribe'] = jest
      .fn()
      .mockRejectedValueOnce(new Error('refused'));

    store.dispatch(watcherAdded());
    await advanceTime(10_000);

    expect(getSubscriptionRequests(server)).toEqual(['orders:subscribe', 'orders:subscribe']);
  });

  it('refetches the list once the server has acknowledged it', async () => {
    const { store, server } = await startPhone({ server: createOrdersServer() });
    let acknowledge;
    server.socket.handlers['orders:subscribe'] = () =>
      new Promise((resolve) => (acknowledge = resolve));
    store.dispatch(ordersApi.endpoints.getScanPages.initiate({}));
    store.dispatch(watcherAdded());
    await advanceTime(100);
    expect(getListRequests(server)).toHaveLength(1);

    acknowledge(null);
    await advanceTime(100);

    expect(getListRequests(server)).toHaveLength(2);
  });
});

describe('received scans', () => {
  it('are dropped by a refetch, except those that arrived during it', async () => {
    const { store, server } = await startWatching();
    server.addScan({ ...OTHER_DESK, id: 'before' });
    server.http.onGet('/scans').reply(() => {
      server.addScan({ ...OTHER_DESK, id: 'during' });
      return [200, { items: [], nextCursor: null }];
    });

    store.dispatch(ordersApi.endpoints.getScanPages.initiate({}));
    await advanceTime(100);

    expect(selectReceivedScans(store.getState()).map(({ id }) => id)).toEqual(['during']);
  });
});
