import { createSelector } from '@reduxjs/toolkit';

import { selectAccount, selectIsRestored, selectUser } from '@/features/auth/authSlice';
import { selectUnresolvedScans } from '@/features/commands/activitySlice';
import { outboxWriteFinished, selectHasStorageError } from '@/features/commands/outboxSlice';
import { selectClockOffsetMs } from '@/features/connection/connectionSlice';
import { selectPairing } from '@/features/pairing/pairingSlice';
import { selectSettings } from '@/features/settings/settingsSlice';
import { resolveLanguage } from '@/i18n/languages';

import { stateRestored } from './actions';
import type { OutboxDocument, SessionDocument } from './documents';
import type { AppThunk, ListenerSetup, RootState } from './types';

const selectSessionDocument = createSelector(
  [selectUser, selectAccount, selectPairing, selectClockOffsetMs],
  (user, account, pairing, clockOffsetMs): SessionDocument | null =>
    user && account && { user, account, pairing, clockOffsetMs },
);

const selectOutboxDocument = createSelector(
  [
    (state: RootState) => state.outbox.entries,
    selectUnresolvedScans,
    (state: RootState) => state.notices,
  ],
  (entries, unresolvedScans, notices): OutboxDocument => ({ entries, unresolvedScans, notices }),
);

export function restoreState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, documents }) => {
    // The app must open even if a read fails, as Android's keystore can after a system update.
    const reportError = (error: Error): null => {
      services.crashReporter.recordError(error);
      return null;
    };
    const [device, token, session, settings, outbox] = await Promise.all([
      documents.device.load().catch(reportError),
      services.tokenStorage.getToken().catch(reportError),
      documents.session.load().catch(reportError),
      documents.settings.load().catch(reportError),
      documents.outbox.load().catch(reportError),
    ]);
    const deviceId = device?.id ?? services.generateId();
    if (!device) await documents.device.save({ id: deviceId });

    dispatch(
      stateRestored({
        deviceId,
        deviceLanguage: resolveLanguage(services.device.locales),
        session: token && session ? { ...session, token } : null,
        settings,
        outbox,
      }),
    );
  };
}

export const startPersistence: ListenerSetup = ({
  startListening,
  documents,
  dispatch,
  getState,
}) => {
  function saveOnChange<Data>(
    select: (state: RootState) => Data,
    save: (data: Data) => unknown,
  ): void {
    startListening({
      predicate: (_action, state, previousState) =>
        selectIsRestored(previousState) && select(state) !== select(previousState),
      effect: () => void save(select(getState())),
    });
  }

  saveOnChange(selectSessionDocument, (session) => documents.session.save(session));
  saveOnChange(selectSettings, (settings) => documents.settings.save(settings));
  saveOnChange(selectOutboxDocument, async (outbox) => {
    const hasError = !(await documents.outbox.save(outbox));
    if (hasError !== selectHasStorageError(getState())) dispatch(outboxWriteFinished({ hasError }));
  });
};
