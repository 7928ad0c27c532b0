import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CommandType } from '@/api/types';
import { COMMAND_TYPE_ICONS } from '@/features/commands/commandTypeIcons';
import { useIsLargeText, useIsNarrowWindow } from '@/ui/accessibility';
import { Button } from '@/ui/Button';
import { spacing } from '@/ui/tokens';

/** A longer name needs the icon's room to stay on one line. */
const MAX_NAME_LENGTH_WITH_ICON = 14;

interface CommandTypeButtonProps {
  commandType: CommandType;
  onPress: () => void;
}

export function CommandTypeButton({ commandType, onPress }: CommandTypeButtonProps): ReactElement {
  const { t } = useTranslation(['scan', 'domain']);
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const name = t(`domain:commandTypes.${commandType}`);
  const hasIcon = !isNarrow && !isLargeText && name.length <= MAX_NAME_LENGTH_WITH_ICON;

  return (
    <Button
      label={name}
      accessibilityLabel={t('changeCommandType', { commandType: name })}
      icon={hasIcon ? COMMAND_TYPE_ICONS[commandType] : undefined}
      trailingIcon={ChevronDown}
      variant="camera"
      isPill
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '100%', paddingVertical: spacing.xs } });
