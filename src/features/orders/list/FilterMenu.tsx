import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/ui/Chip';
import type { RadioListProps } from '@/ui/RadioList';
import { ChoiceSheet } from '@/ui/ChoiceSheet';

interface FilterMenuProps<Value> extends RadioListProps<Value | undefined> {
  title: string;
  /** The chip's text while the filter is off. Defaults to `title`. */
  placeholder?: string;
}

/** A chip that shows one filter's value and opens its choices. `undefined` turns the filter off. */
export function FilterMenu<Value>({
  title,
  placeholder = title,
  ...choiceProps
}: FilterMenuProps<Value>): ReactElement {
  const { t } = useTranslation('orders');
  const [isOpen, setIsOpen] = useState(false);
  const { choices, value } = choiceProps;
  const valueLabel = choices.find((choice) => choice.value === value)?.label ?? title;

  return (
    <>
      <Chip
        label={value === undefined ? placeholder : valueLabel}
        accessibilityLabel={t('filters.menuLabel', { filter: title, value: valueLabel })}
        isSelected={value !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        {...choiceProps}
      />
    </>
  );
}
