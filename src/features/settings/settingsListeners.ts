import { isAnyOf } from '@reduxjs/toolkit';

import type { Schemas } from '@/api/types';
import { sessionReceived } from '@/features/auth/actions';
import { selectIsSignedIn } from '@/features/auth/authSlice';
import type { ListenerSetup } from '@/store/types';

import { languageSaved, languageSelected, selectSettings } from './settingsSlice';

export const startSettingsListeners: ListenerSetup = ({
  startListening,
  dispatch,
  getState,
  http,
}) => {
  startListening({
    matcher: isAnyOf(languageSelected, sessionReceived),
    effect: async () => {
      const { language, isLanguageUnsaved } = selectSettings(getState());
      if (!language || !isLanguageUnsaved || !selectIsSignedIn(getState())) return;
      try {
        await http.patch('/me', { language } satisfies Schemas['ProfileUpdate']);
        dispatch(languageSaved(language));
      } catch {
        // The choice stays unsaved, and is sent again after the next synchronization.
      }
    },
  });
};
