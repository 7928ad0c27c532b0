import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Banknote from 'lucide-react-native/icons/banknote';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { CommandType } from '@/api/types';

export const COMMAND_TYPE_ICONS: Record<CommandType, LucideIcon> = {
  new_packing: PackageOpen,
  return_goods: Undo2,
  refund: Banknote,
  ship_out: ArrowUpFromLine,
  receive_in: ArrowDownToLine,
  handoff_shipping: Truck,
};
