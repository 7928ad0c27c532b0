import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getCodeKey } from '@/core/code';
import { stateRestored } from '@/store/actions';

import { commandAdded, noticeAdded, outboxScanDiscarded } from './actions';
import { scansTracked } from './activitySlice';
import type { Notice } from './types';

/** Tells whether `notice` says that a scan has no video. */
export function isFailureNotice({ cause }: Notice): boolean {
  return cause.type === 'failed' || cause.type === 'rejected';
}

function removeNotices(notices: Notice[], predicate: (notice: Notice) => boolean): Notice[] {
  return notices.some(predicate) ? notices.filter((notice) => !predicate(notice)) : notices;
}

/** The notices of every user of this device, newest first, at most one per scan. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticesDismissed: (notices, { payload: eventIds }: PayloadAction<string[]>) =>
      removeNotices(notices, ({ eventId }) => eventIds.includes(eventId)),
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRestored, (_notices, { payload }) => payload.outbox?.notices ?? [])
      .addCase(noticeAdded, (notices, { payload: notice }) => [
        notice,
        ...removeNotices(notices, ({ eventId }) => eventId === notice.eventId),
      ])
      .addCase(outboxScanDiscarded, (notices, { payload }) =>
        removeNotices(notices, ({ eventId }) => eventId === payload.eventId),
      )
      // The recorder can disprove a failure that was inferred from its silence.
      .addCase(scansTracked, (notices, { payload: scans }) =>
        removeNotices(
          notices,
          ({ eventId, cause }) =>
            cause.type === 'failed' &&
            scans.some(
              (scan) => scan.id === eventId && (scan.status !== 'failed' || scan.isDeleted),
            ),
        ),
      )
      // Scanning the label again is the remedy that a notice asks for.
      .addCase(commandAdded, (notices, { payload: entry }) =>
        removeNotices(
          notices,
          ({ code, commandType }) =>
            entry.type === 'scan' &&
            commandType === entry.commandType &&
            getCodeKey(code) === getCodeKey(entry.code),
        ),
      );
  },
});

export const { noticesDismissed } = noticesSlice.actions;
