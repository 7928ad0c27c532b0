import { missedScansReceived } from '@/features/commands/actions';
import { selectWorkstation } from '@/features/pairing/pairingSlice';
import { selectSettings } from '@/features/settings/settingsSlice';
import { i18n } from '@/i18n';
import type { ListenerSetup } from '@/store/types';

import { missedScansCounted } from './alertsSlice';
import { createErrorAlert, getAlert, getMissedScansAlert, type Alert } from './getAlert';
import { createPushBackend, startPushListeners } from './pushListeners';

/** Failures closer together than this sound once, as when an expired outbox drains. */
const FAILURE_BURST_GAP_MS = 1000;

export const startAlertListeners: ListenerSetup = (context) => {
  const { startListening, dispatch, getState, services } = context;
  const push = services.createPushService(createPushBackend(context));
  let lastFailureAt = -Infinity;

  function continuesFailureBurst({ tone, notification }: Alert): boolean {
    if (tone !== 'error' || !notification) return false;
    const gapMs = Math.abs(Date.now() - lastFailureAt);
    lastFailureAt = Date.now();
    return gapMs < FAILURE_BURST_GAP_MS;
  }

  async function raiseAlert(alert: Alert): Promise<void> {
    const { tone, notification } = alert;
    const { soundOn, vibrateOn } = selectSettings(getState());
    const isMuted = continuesFailureBurst(alert);
    const hasSound = soundOn && !isMuted;
    const isForeground = services.appState.isForeground();

    await Promise.all([
      isForeground && hasSound && services.sounds.play(tone),
      !isForeground && notification && push.present({ ...notification, tone, hasSound }),
      vibrateOn && !isMuted && services.vibrator.vibrate(tone),
    ]);
  }

  startListening({
    predicate: () => true,
    effect: async (action) => {
      const alert = getAlert(action);
      if (alert) await raiseAlert(alert);
    },
  });

  startListening({
    actionCreator: missedScansReceived,
    effect: async ({ payload: scans }) => {
      // On screen, a late tone would seem to be about the parcel in hand.
      if (services.appState.isForeground()) dispatch(missedScansCounted(scans.length));
      else await raiseAlert(getMissedScansAlert(scans));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectWorkstation(state)?.fault !== selectWorkstation(previousState)?.fault,
    effect: async (_action, listener) => {
      const workstation = selectWorkstation(getState());
      // A fault found at launch or check-in is already on screen as a banner.
      const isSameWorkstation =
        workstation?.id === selectWorkstation(listener.getOriginalState())?.id;
      if (!isSameWorkstation || !workstation?.fault || workstation.fault === 'storage_low') return;
      const title = i18n.t(`domain:workstationFaults.${workstation.fault}`);
      await raiseAlert(createErrorAlert(null, title, workstation.name));
    },
  });

  return startPushListeners(context, push);
};
