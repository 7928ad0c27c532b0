import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Pairing, Workstation } from '@/api/types';
import { pickLatest } from '@/core/merge';
import { sessionReceived, signedIn, signedOut } from '@/features/auth/actions';
import { stateRestored } from '@/store/actions';

interface PairingState {
  current: Pairing | null;
}

const initialState: PairingState = { current: null };

function setPairing(state: PairingState, pairing: Pairing | null): void {
  const known = state.current?.id === pairing?.id ? state.current?.workstation : undefined;
  state.current = pairing && { ...pairing, workstation: pickLatest(known, pairing.workstation) };
}

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState,
  reducers: {
    pairingReceived(state, { payload: pairing }: PayloadAction<Pairing | null>) {
      setPairing(state, pairing);
    },
    /** While Orders is open, this is dispatched for every workstation of the account. */
    workstationReceived({ current }, { payload: workstation }: PayloadAction<Workstation>) {
      if (current?.workstationId !== workstation.id) return;
      current.workstation = pickLatest(current.workstation, workstation);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRestored, (state, { payload }) =>
        setPairing(state, payload.session?.pairing ?? null),
      )
      .addCase(signedOut, () => initialState)
      .addMatcher(isAnyOf(signedIn, sessionReceived), (state, { payload }) =>
        setPairing(state, payload.session.pairing),
      );
  },
  selectors: {
    selectPairing: (state) => state.current,
    selectIsPaired: (state) => state.current !== null,
    selectWorkstation: (state) => state.current?.workstation ?? null,
    selectWorkstationId: (state) => state.current?.workstationId ?? null,
  },
});

export const { pairingReceived, workstationReceived } = pairingSlice.actions;

export const { selectPairing, selectIsPaired, selectWorkstation, selectWorkstationId } =
  pairingSlice.selectors;
