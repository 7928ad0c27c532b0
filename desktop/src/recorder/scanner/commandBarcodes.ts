import type { CommandType } from '@/api/types';
import { getCodeKey } from '@/core/code';

export type BarcodeCommand = CommandType | 'stop' | 'continue';

/** The text of each printable barcode. Sheets stay on walls for years, so never change a value. */
export const COMMAND_BARCODES: Record<BarcodeCommand, string> = {
  new_packing: 'PACKREEL-PACK',
  return_goods: 'PACKREEL-RETURN',
  refund: 'PACKREEL-REFUND',
  ship_out: 'PACKREEL-SHIP',
  receive_in: 'PACKREEL-RECEIVE',
  handoff_shipping: 'PACKREEL-HANDOFF',
  stop: 'PACKREEL-STOP',
  continue: 'PACKREEL-CONTINUE',
};

export const BARCODE_COMMANDS = Object.keys(COMMAND_BARCODES) as BarcodeCommand[];

export function parseCommandBarcode(code: string): BarcodeCommand | undefined {
  return BARCODE_COMMANDS.find((command) => COMMAND_BARCODES[command] === getCodeKey(code));
}
