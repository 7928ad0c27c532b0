import type { Account, Pairing, ScanEvent, User } from '@/api/types';
import type { Notice, OutboxEntry } from '@/features/commands/types';
import type { LocalSettings } from '@/features/settings/settingsSlice';
import type { Services } from '@/services/types';

import { PersistedDocument } from './PersistedDocument';

/** What a signed-in app needs to open without the server. The token is stored separately. */
export interface SessionDocument {
  user: User;
  account: Account;
  pairing: Pairing | null;
  clockOffsetMs: number;
}

/**
 * A scan moves from `entries` to `unresolvedScans` to, if it fails, `notices`. They share one
 * document so that the app can't be killed between leaving one list and entering the next.
 */
export interface OutboxDocument {
  entries: OutboxEntry[];
  unresolvedScans: ScanEvent[];
  notices: Notice[];
}

export interface Documents {
  device: PersistedDocument<{ id: string }>;
  outbox: PersistedDocument<OutboxDocument>;
  session: PersistedDocument<SessionDocument | null>;
  settings: PersistedDocument<LocalSettings>;
}

export function createDocuments(services: Services): Documents {
  return {
    device: new PersistedDocument(services, 'packreel.device', 1),
    outbox: new PersistedDocument(services, 'packreel.outbox', 1),
    session: new PersistedDocument(services, 'packreel.session', 1),
    settings: new PersistedDocument(services, 'packreel.settings', 1),
  };
}
