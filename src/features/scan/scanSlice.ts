import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CommandType } from '@/api/types';
import { getCodeKey } from '@/core/code';
import { signedOut } from '@/features/auth/actions';
import {
  commandAdded,
  commandRejected,
  outboxScanDiscarded,
  scansReceived,
} from '@/features/commands/actions';

/** The command types for which the packer counts parcels against a carrier's manifest. */
export const COUNTED_COMMAND_TYPES: readonly CommandType[] = ['ship_out', 'handoff_shipping'];

interface ScanState {
  /** The latest scan made on this phone. */
  lastEventId: string | null;
  /** The scans of each counted command type since its last reset: code keys by scan id. */
  batches: Partial<Record<CommandType, Record<string, string>>>;
}

const initialState: ScanState = { lastEventId: null, batches: {} };

function removeFromBatches({ batches }: ScanState, eventId: string): void {
  for (const batch of Object.values(batches)) delete batch[eventId];
}

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    parcelCountReset(state, { payload: commandType }: PayloadAction<CommandType>) {
      delete state.batches[commandType];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(commandAdded, (state, { payload: entry }) => {
        if (entry.type !== 'scan') return;
        state.lastEventId = entry.eventId;
        if (!COUNTED_COMMAND_TYPES.includes(entry.commandType)) return;
        (state.batches[entry.commandType] ??= {})[entry.eventId] = getCodeKey(entry.code);
      })
      .addCase(commandRejected, (state, { payload: { entry } }) => {
        if (entry.type === 'scan') removeFromBatches(state, entry.eventId);
      })
      .addCase(outboxScanDiscarded, (state, { payload }) =>
        removeFromBatches(state, payload.eventId),
      )
      .addCase(scansReceived, (state, { payload: scans }) => {
        for (const scan of scans) if (scan.isDeleted) removeFromBatches(state, scan.id);
      })
      .addCase(signedOut, () => initialState);
  },
  selectors: {
    selectLastEventId: (state) => state.lastEventId,
    selectParcelCount: (state, commandType: CommandType) =>
      new Set(Object.values(state.batches[commandType] ?? {})).size,
  },
});

export const { parcelCountReset } = scanSlice.actions;

export const { selectLastEventId, selectParcelCount } = scanSlice.selectors;
