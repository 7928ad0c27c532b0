import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { CommandType, Language } from '@/api/types';
import { sessionReceived, signedIn } from '@/features/auth/actions';
import { FALLBACK_LANGUAGE } from '@/i18n/languages';
import { stateRestored } from '@/store/actions';

export interface LocalSettings {
  soundOn: boolean;
  vibrateOn: boolean;
  lastCommandType: CommandType;
  /** Null until a user chooses one. */
  language: Language | null;
  /** True while the server lacks the choice, which then takes precedence over the user's record. */
  isLanguageUnsaved: boolean;
}

interface SettingsState {
  local: LocalSettings;
  deviceLanguage: Language;
}

const initialState: SettingsState = {
  local: {
    soundOn: true,
    vibrateOn: true,
    lastCommandType: 'new_packing',
    language: null,
    isLanguageUnsaved: false,
  },
  deviceLanguage: FALLBACK_LANGUAGE,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    soundToggled({ local }, { payload: isOn }: PayloadAction<boolean>) {
      local.soundOn = isOn;
    },
    vibrationToggled({ local }, { payload: isOn }: PayloadAction<boolean>) {
      local.vibrateOn = isOn;
    },
    commandTypeSelected({ local }, { payload: commandType }: PayloadAction<CommandType>) {
      local.lastCommandType = commandType;
    },
    languageSelected({ local }, { payload: language }: PayloadAction<Language>) {
      local.language = language;
      local.isLanguageUnsaved = true;
    },
    languageSaved({ local }, { payload: language }: PayloadAction<Language>) {
      local.isLanguageUnsaved = local.language !== language;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRestored, (state, { payload: { settings, deviceLanguage } }) => ({
        local: settings ?? state.local,
        deviceLanguage,
      }))
      .addMatcher(isAnyOf(signedIn, sessionReceived), ({ local }, { payload: { session } }) => {
        if (!local.isLanguageUnsaved) local.language = session.user.language ?? local.language;
      });
  },
  selectors: {
    selectSettings: (state) => state.local,
    selectCommandType: (state) => state.local.lastCommandType,
    selectLanguage: (state) => state.local.language ?? state.deviceLanguage,
  },
});

export const {
  soundToggled,
  vibrationToggled,
  commandTypeSelected,
  languageSelected,
  languageSaved,
} = settingsSlice.actions;

export const { selectSettings, selectCommandType, selectLanguage } = settingsSlice.selectors;
