import type { ListenerSetup } from '@/store/types';

import { selectUserId } from './authSlice';

/** Labels crash reports with the user's id, and with nothing else about them. */
export const startCrashUserListeners: ListenerSetup = ({ startListening, getState, services }) => {
  startListening({
    predicate: (_action, state, previousState) =>
      selectUserId(state) !== selectUserId(previousState),
    effect: () => services.crashReporter.setUserId(selectUserId(getState())),
  });
};
