import { startAlertListeners } from '@/features/alerts/alertListeners';
import { startForegroundServiceListeners } from '@/features/alerts/foregroundServiceListeners';
import { startAuthListeners } from '@/features/auth/authListeners';
import { startCrashUserListeners } from '@/features/auth/crashUserListeners';
import { startActivityListeners } from '@/features/commands/activityListeners';
import { startOutboxSender } from '@/features/commands/outboxSender';
import { startConnectionListeners } from '@/features/connection/connectionListeners';
import { startSynchronization } from '@/features/connection/synchronization';
import { startLiveListeners } from '@/features/live/liveListeners';
import { startOrdersListeners } from '@/features/orders/ordersListeners';
import { startPairingListeners } from '@/features/pairing/pairingListeners';
import { startLanguageListener } from '@/features/settings/languageListener';
import { startSettingsListeners } from '@/features/settings/settingsListeners';

import { startPersistence } from './persistence';
import type { ListenerSetup } from './types';

export const listenerSetups: ListenerSetup[] = [
  startLanguageListener,
  startPersistence,
  startActivityListeners,
  startAlertListeners,
  startAuthListeners,
  startConnectionListeners,
  startCrashUserListeners,
  startForegroundServiceListeners,
  startLiveListeners,
  startOrdersListeners,
  startOutboxSender,
  startPairingListeners,
  startSettingsListeners,
  startSynchronization,
];
