import { parseCheckInUrl } from '@/core/checkIn';
import { getCodeKey, parseCode, type CodeRejection } from '@/core/code';

import { parseCommandBarcode, type BarcodeCommand } from './commandBarcodes';

const REPEAT_WINDOW_MS = 1500;

type ScanAction =
  | { type: 'record'; code: string }
  | { type: 'command'; command: BarcodeCommand }
  | { type: 'reject'; reason: CodeRejection }
  | { type: 'ignore' };

/** Decides what a scanned or typed text means. */
export class ScanInterpreter {
  private lastRead = { codeKey: '', at: -Infinity };

  interpret(input: string, now: number): ScanAction {
    const parsed = parseCode(input);
    if (!parsed.isValid) return { type: 'reject', reason: parsed.reason };
    const { code } = parsed;

    // The window slides, so a label left under a hands-free scanner is one scan.
    const codeKey = getCodeKey(code);
    const isRepeat = codeKey === this.lastRead.codeKey && now - this.lastRead.at < REPEAT_WINDOW_MS;
    this.lastRead = { codeKey, at: now };
    if (isRepeat || parseCheckInUrl(code) !== null) return { type: 'ignore' };

    const command = parseCommandBarcode(code);
    return command ? { type: 'command', command } : { type: 'record', code };
  }
}
