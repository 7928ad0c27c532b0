import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { Row } from '@/ui/Row';

import { SettingSheet } from './SettingSheet';

type SettingRowProps<Value> = Omit<ComponentProps<typeof SettingSheet<Value>>, 'onClose'> & {
  icon: LucideIcon;
};

/** Shows a setting, and offers its choices when pressed. */
export function SettingRow<Value>({ icon, ...props }: SettingRowProps<Value>): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={props.title}
        subtitle={props.formatValue(props.value)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <SettingSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
