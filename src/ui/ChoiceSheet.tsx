import type { ReactElement } from 'react';

import { ChoiceList, type ChoiceListProps } from './ChoiceList';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that closes when one of its choices is pressed. */
export function ChoiceSheet<Value>({
  choices,
  value,
  onChange,
  ...sheetProps
}: ChoiceListProps<Value> & Omit<SheetProps, 'children'>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ChoiceList
        choices={choices}
        value={value}
        onChange={(selectedValue) => {
          sheetProps.onClose();
          onChange(selectedValue);
        }}
      />
    </Sheet>
  );
}
