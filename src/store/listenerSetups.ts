import { startAuthListeners } from '@/features/auth/authListeners';
import { startActivityListeners } from '@/features/commands/activityListeners';
import { startOutboxSender } from '@/features/commands/outboxSender';
import { startConnectionListeners } from '@/features/connection/connectionListeners';
import { startSynchronization } from '@/features/connection/synchronization';
import { startPairingListeners } from '@/features/pairing/pairingListeners';
import { startSettingsListeners } from '@/features/settings/settingsListeners';

import { startPersistence } from './persistence';
import type { ListenerSetup } from './types';

export const listenerSetups: ListenerSetup[] = [
  startPersistence,
  startActivityListeners,
  startAuthListeners,
  startConnectionListeners,
  startOutboxSender,
  startPairingListeners,
  startSettingsListeners,
  startSynchronization,
];
