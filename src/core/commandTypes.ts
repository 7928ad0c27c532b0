import type { CommandType } from '../api/types';

/** Every command type, in the order of menus and filters. */
export const COMMAND_TYPES = [
  'new_packing',
  'return_goods',
  'refund',
  'ship_out',
  'receive_in',
  'handoff_shipping',
] as const satisfies readonly CommandType[];
