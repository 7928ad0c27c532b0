import { i18n } from '@/i18n';
import { stateRestored } from '@/store/actions';
import type { ListenerSetup } from '@/store/types';

import { selectLanguage } from './settingsSlice';

/** A listener, because Android can run the store and post notifications with no screen mounted. */
export const startLanguageListener: ListenerSetup = ({ startListening, getState }) => {
  startListening({
    predicate: (action, state, previousState) =>
      stateRestored.match(action) || selectLanguage(state) !== selectLanguage(previousState),
    effect: () => void i18n.changeLanguage(selectLanguage(getState())),
  });
};
