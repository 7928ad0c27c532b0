import { createAction } from '@reduxjs/toolkit';

import type { Language } from '@/api/types';
import type { LocalSettings } from '@/features/settings/settingsSlice';

import type { OutboxDocument, SessionDocument } from './documents';

/** Dispatched once, when the persisted state has been read. */
export const stateRestored = createAction<{
  deviceId: string;
  deviceLanguage: Language;
  session: (SessionDocument & { token: string }) | null;
  settings: LocalSettings | null;
  outbox: OutboxDocument | null;
}>('store/stateRestored');
