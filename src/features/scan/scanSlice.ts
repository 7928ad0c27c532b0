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
  /** A code that the camera read but that needs the packer's confirmation. */
  offeredCode: string | null;
  /** The scans of each counted command type since its last reset: code keys by scan id. */
  batches: Partial<Record<CommandType, Record<string, string>>>;
}

const initialState: ScanState = { offeredCode: null, batches: {} };

function removeFromBatches({ batches }: ScanState, eventId: string): void {
  for (const batch of Object.values(batches)) delete batch[eventId];
}

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    codeOffered(state, { payload: code }: PayloadAction<string>) {
      state.offeredCode = code;
    },
    offerDismissed(state) {
      state.offeredCode = null;
    },
    parcelCountReset(state, { payload: commandType }: PayloadAction<CommandType>) {
      delete state.batches[commandType];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(commandAdded, (state, { payload: entry }) => {
        if (entry.type !== 'scan') return;
        state.offeredCode = null;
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
    selectOfferedCode: (state) => state.offeredCode,
    selectParcelCount: (state, commandType: CommandType) =>
      new Set(Object.values(state.batches[commandType] ?? {})).size,
  },
});

export const { codeOffered, offerDismissed, parcelCountReset } = scanSlice.actions;

export const { selectOfferedCode, selectParcelCount } = scanSlice.selectors;
