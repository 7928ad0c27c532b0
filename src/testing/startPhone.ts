import { type AppStore, createStore } from '@/store';

import { createFakeServices, type FakeServices } from '../../dev/services/createFakeServices';
import { FakeServer } from './FakeServer';

export interface Phone {
  store: AppStore;
  server: FakeServer;
  services: FakeServices;
  /** Kills the app and starts it again on the same storage. */
  restart(): Promise<Phone>;
}

const runningStores = new Set<AppStore>();

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T02:41:00Z') }));

afterEach(() => {
  runningStores.forEach((store) => store.dispose());
  runningStores.clear();
});

/** Advances the fake clock, and runs every promise callback that becomes ready. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function launch(server: FakeServer, services: FakeServices): Promise<Phone> {
  const store = createStore(services, server.transport);
  runningStores.add(store);
  await advanceTime();
  return {
    store,
    server,
    services,
    restart() {
      store.dispose();
      const { storage, tokenStorage } = services;
      return launch(server, createFakeServices({ storage, tokenStorage }));
    },
  };
}

/** Starts the real store without a UI, on fake timers. It is signed in and paired by default. */
export async function startPhone({
  server = new FakeServer(),
  services = createFakeServices(),
  isSignedIn = true,
} = {}): Promise<Phone> {
  if (isSignedIn) await server.persistSession(services);
  return launch(server, services);
}
