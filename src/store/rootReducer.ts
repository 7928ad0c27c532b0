import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { alertsSlice } from '@/features/alerts/alertsSlice';
import { authSlice } from '@/features/auth/authSlice';
import { activitySlice } from '@/features/commands/activitySlice';
import { noticesSlice } from '@/features/commands/noticesSlice';
import { outboxSlice } from '@/features/commands/outboxSlice';
import { connectionSlice } from '@/features/connection/connectionSlice';
import { liveSlice } from '@/features/live/liveSlice';
import { ordersSlice } from '@/features/orders/ordersSlice';
import { pairingSlice } from '@/features/pairing/pairingSlice';
import { scanSlice } from '@/features/scan/scanSlice';
import { settingsSlice } from '@/features/settings/settingsSlice';

export const rootReducer = combineSlices(
  baseApi,
  activitySlice,
  alertsSlice,
  authSlice,
  connectionSlice,
  liveSlice,
  noticesSlice,
  ordersSlice,
  outboxSlice,
  pairingSlice,
  scanSlice,
  settingsSlice,
);
