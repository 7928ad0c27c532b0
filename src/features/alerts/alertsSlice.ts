import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '@/features/auth/actions';
import type { NotificationPermission } from '@/services/push/types';

interface AlertsState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** The scan of a tapped notification, until its detail has been opened. */
  tappedScanId: string | null;
  /** How many scans the phone has caught up on and not yet told the user about. */
  missedScanCount: number;
}

const initialState: AlertsState = { permission: null, tappedScanId: null, missedScanCount: 0 };

/** The user has asked, in Settings, to turn notifications on. */
export const notificationsRequested = createAction('alerts/notificationsRequested');

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    permissionChanged(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
    notificationTapped(state, { payload: scanId }: PayloadAction<string>) {
      state.tappedScanId = scanId;
    },
    tappedScanOpened(state) {
      state.tappedScanId = null;
    },
    missedScansCounted(state, { payload: count }: PayloadAction<number>) {
      state.missedScanCount += count;
    },
    missedScansShown(state) {
      state.missedScanCount = 0;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, ({ permission }) => ({ ...initialState, permission }));
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectTappedScanId: (state) => state.tappedScanId,
    selectMissedScanCount: (state) => state.missedScanCount,
  },
});

export const {
  permissionChanged,
  notificationTapped,
  tappedScanOpened,
  missedScansCounted,
  missedScansShown,
} = alertsSlice.actions;

export const { selectNotificationPermission, selectTappedScanId, selectMissedScanCount } =
  alertsSlice.selectors;
