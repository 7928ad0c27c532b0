import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ordersApi } from '@/api/endpoints/ordersApi';
import type { ScanEvent } from '@/api/types';
import { pickLatest } from '@/core/merge';
import { signedOut } from '@/features/auth/actions';
import { scansReceived } from '@/features/commands/actions';

import { DEFAULT_FILTER, type OrderFilter } from './orderFilter';

interface OrdersState {
  /** Every filter but the search. */
  filter: OrderFilter;
  /** As typed or scanned. */
  searchText: string;
  /** The number of focused screens that show scans of the whole account. */
  watcherCount: number;
  /** The copies, by id, that arrived after the list was last requested. */
  liveScans: Record<string, ScanEvent>;
  /** The copies that arrived before that request. Its response replaces them. */
  earlierScans: Record<string, ScanEvent>;
}

const initialState: OrdersState = {
  filter: DEFAULT_FILTER,
  searchText: '',
  watcherCount: 0,
  liveScans: {},
  earlierScans: {},
};

/** Tells whether a request loads the list from its start, rather than one more page. */
function isListRefresh({ meta }: { meta: { arg: object } }): boolean {
  return !('direction' in meta.arg && meta.arg.direction);
}

export const ordersSlice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    filterChanged(state, { payload }: PayloadAction<OrderFilter>) {
      Object.assign(state.filter, payload);
    },
    /** Replaces every filter, and clears the search. */
    filterReplaced(state, { payload }: PayloadAction<OrderFilter>) {
      state.filter = payload;
      state.searchText = '';
    },
    searchChanged(state, { payload }: PayloadAction<string>) {
      state.searchText = payload;
    },
    watcherAdded(state) {
      state.watcherCount += 1;
    },
    watcherRemoved(state) {
      state.watcherCount -= 1;
    },
  },
  extraReducers: (builder) => {
    const { matchPending, matchFulfilled } = ordersApi.endpoints.getScanPages;
    builder
      .addCase(signedOut, ({ watcherCount }) => ({ ...initialState, watcherCount }))
      .addCase(scansReceived, (state, { payload: scans }) => {
        if (state.watcherCount === 0) return;
        for (const scan of scans) {
          state.liveScans[scan.id] = pickLatest(state.liveScans[scan.id], scan);
        }
      })
      .addMatcher(matchPending, (state, action) => {
        if (!isListRefresh(action)) return;
        for (const scan of Object.values(state.liveScans)) {
          state.earlierScans[scan.id] = pickLatest(state.earlierScans[scan.id], scan);
        }
        state.liveScans = {};
      })
      .addMatcher(matchFulfilled, (state, action) => {
        if (isListRefresh(action)) state.earlierScans = {};
      });
  },
  selectors: {
    selectFilter: (state) => state.filter,
    selectSearchText: (state) => state.searchText,
    selectIsWatching: (state) => state.watcherCount > 0,
  },
});

export const { filterChanged, filterReplaced, searchChanged, watcherAdded, watcherRemoved } =
  ordersSlice.actions;

export const { selectFilter, selectSearchText, selectIsWatching } = ordersSlice.selectors;
