import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { useColors } from './theme';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

export interface RadioListProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A card of radio rows. */
export function RadioList<Value>({
  choices,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup">
      <RowGroup>
        {choices.map((choice) => {
          const isChecked = choice.value === value;
          return (
            <Row
              key={String(choice.value)}
              role="radio"
              aria-checked={isChecked}
              title={choice.label}
              subtitle={choice.description}
              icon={choice.icon}
              isSelected={isChecked}
              hasChevron={false}
              trailing={isChecked && <Icon icon={Check} color={colors.textPrimary} />}
              onPress={() => onChange(choice.value)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}
