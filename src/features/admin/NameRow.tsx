import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/ui/Row';

import { NameSheet } from './NameSheet';

/** Shows a name, and edits it when pressed. */
export function NameRow(props: Omit<ComponentProps<typeof NameSheet>, 'onClose'>): ReactElement {
  const { t } = useTranslation('admin');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon={PenLine}
        title={t('name.label')}
        subtitle={props.name}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NameSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
