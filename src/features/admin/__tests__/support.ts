import type { Schemas } from '@/api/types';
import { FakeServer } from '@/testing/FakeServer';
import { buildUser } from '@/testing/fixtures';

export const SERVER_ERROR = [500, { code: 'internal_error', message: 'unhandled exception' }];

export function buildMember(overrides: Partial<Schemas['Member']> = {}): Schemas['Member'] {
  return {
    ...buildUser({ id: 'budi', displayName: 'Budi', email: 'budi@example.com' }),
    isInvited: false,
    hasMailbox: true,
    hasMailFailed: false,
    ...overrides,
  };
}

export function createSupervisorServer(): FakeServer {
  const server = new FakeServer();
  server.user = buildUser({ id: 'mai', displayName: 'Mai', role: 'supervisor' });
  return server;
}

/** Returns the JSON bodies that the app has sent with `method`. */
export function getRequestBodies(server: FakeServer, method: 'post' | 'patch'): unknown[] {
  return server.http.history[method].map(({ data }) => JSON.parse(data));
}
