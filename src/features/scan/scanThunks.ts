import type { CommandType } from '@/api/types';
import { normalizeCode } from '@/core/code';
import type { ScanRefusal } from '@/features/commands/actions';
import { submitScan } from '@/features/commands/commandThunks';
import { selectOpenScan } from '@/features/commands/selectors';
import type { Barcode } from '@/features/scanner/barcode';
import { selectCommandType } from '@/features/settings/settingsSlice';
import type { AppThunk } from '@/store/types';

import { codeOffered } from './scanSlice';

/** Handles one camera read. An ignored read dispatches no action, so nothing renders. */
export function readBarcode(barcode: Barcode): AppThunk<ScanRefusal | null> {
  return (dispatch, getState, { labelReader }) => {
    const commandType = selectCommandType(getState());
    const openScanCode = selectOpenScan(getState())?.code ?? null;
    const decision = labelReader.read(barcode, { now: Date.now(), commandType, openScanCode });
    if (decision.type === 'ignore') return null;
    if (decision.type === 'offer') {
      dispatch(codeOffered(decision.code));
      return null;
    }
    return dispatch(submitScan(decision.code, commandType));
  };
}

/** Scans a code that the packer typed or confirmed, which the camera then doesn't scan again. */
export function enterCode(input: string, commandType: CommandType): AppThunk<ScanRefusal | null> {
  return (dispatch, _getState, { labelReader }) => {
    const refusal = dispatch(submitScan(input, commandType));
    if (!refusal) labelReader.accept(normalizeCode(input), { now: Date.now(), commandType });
    return refusal;
  };
}

export function setReadingPaused(isPaused: boolean): AppThunk {
  return (_dispatch, _getState, { labelReader }) =>
    isPaused ? labelReader.pause(Date.now()) : labelReader.resume(Date.now());
}

export function recordReadingHeartbeat(): AppThunk {
  return (_dispatch, _getState, { labelReader }) => labelReader.recordHeartbeat(Date.now());
}
