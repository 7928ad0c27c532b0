import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '@/features/auth/actions';
import { stateRestored } from '@/store/actions';

import { commandAdded, commandRejected, outboxScanDiscarded, scansReceived } from './actions';
import type { OutboxEntry } from './types';

interface OutboxState {
  /** The commands of every user of this device, oldest first. */
  entries: OutboxEntry[];
  /** The last write failed, so the entries wouldn't survive a restart. */
  hasStorageError: boolean;
}

const initialState: OutboxState = { entries: [], hasStorageError: false };

function markAllQueued({ entries }: OutboxState): void {
  for (const entry of entries) {
    if (entry.status === 'sending') entry.status = 'queued';
  }
}

function removeEntry({ entries }: OutboxState, type: OutboxEntry['type'], eventId: string): void {
  const index = entries.findIndex((entry) => entry.type === type && entry.eventId === eventId);
  if (index >= 0) entries.splice(index, 1);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    deliveryFailed: markAllQueued,
    stopConfirmed(state, { payload }: PayloadAction<{ eventId: string }>) {
      removeEntry(state, 'stop', payload.eventId);
    },
    outboxWriteFinished(state, { payload }: PayloadAction<{ hasError: boolean }>) {
      state.hasStorageError = payload.hasError;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.entries = (payload.outbox?.entries ?? []).map((entry) =>
          entry.status === 'sending' ? { ...entry, status: 'queued' } : entry,
        );
      })
      .addCase(signedOut, markAllQueued)
      .addCase(commandAdded, (state, { payload: entry }) => {
        state.entries.push(entry);
      })
      .addCase(scansReceived, (state, { payload: scans }) => {
        // A copy from the server confirms a scan, also when the acknowledgement was lost.
        const scanIds = new Set(scans.map((scan) => scan.id));
        const isConfirmed = ({ type, status, eventId }: OutboxEntry): boolean =>
          type === 'scan' && status !== 'rejected' && scanIds.has(eventId);
        const entries = original(state.entries);
        if (entries.some(isConfirmed))
          state.entries = entries.filter((entry) => !isConfirmed(entry));
      })
      .addCase(commandRejected, (state, { payload: { entry, errorCode } }) => {
        removeEntry(state, 'stop', entry.eventId);
        const scanEntry = state.entries.find(({ eventId }) => eventId === entry.eventId);
        if (scanEntry?.type !== 'scan') return;
        scanEntry.status = 'rejected';
        scanEntry.errorCode = errorCode;
      })
      .addCase(outboxScanDiscarded, (state, { payload }) => {
        // Its Stop stays, in case an unconfirmed attempt did start a recording.
        removeEntry(state, 'scan', payload.eventId);
      });
  },
  selectors: {
    selectHasStorageError: (state) => state.hasStorageError,
  },
});

export const { deliveryFailed, stopConfirmed, outboxWriteFinished } = outboxSlice.actions;

export const { selectHasStorageError } = outboxSlice.selectors;
