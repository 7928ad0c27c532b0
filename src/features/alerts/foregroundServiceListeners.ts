import { appStateChanged } from '@/features/connection/connectionSlice';
import { selectWorkstation } from '@/features/pairing/pairingSlice';
import { selectLanguage } from '@/features/settings/settingsSlice';
import { i18n } from '@/i18n';
import type { ListenerSetup } from '@/store/types';

/** Runs the foreground service while the phone is paired. */
export const startForegroundServiceListeners: ListenerSetup = (context) => {
  const { startListening, getState, services } = context;

  startListening({
    predicate: (action, state, previousState) =>
      appStateChanged.match(action) ||
      selectWorkstation(state)?.name !== selectWorkstation(previousState)?.name ||
      selectLanguage(state) !== selectLanguage(previousState),
    effect: async () => {
      const workstation = selectWorkstation(getState());
      if (!workstation) {
        await services.foregroundService.stop();
      } else if (services.appState.isForeground()) {
        const t = i18n.getFixedT(selectLanguage(getState()), 'alerts');
        await services.foregroundService.start({
          title: t('service.title', { workstation: workstation.name }),
          body: t('service.body'),
        });
      }
    },
  });
};
