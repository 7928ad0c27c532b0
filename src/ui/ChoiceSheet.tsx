import type { ReactElement } from 'react';

import { RadioList, type RadioListProps } from './RadioList';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that closes when one of its choices is pressed. */
export function ChoiceSheet<Value>({
  choices,
  value,
  onChange,
  ...sheetProps
}: RadioListProps<Value> & Omit<SheetProps, 'children'>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RadioList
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
