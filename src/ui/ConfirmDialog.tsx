import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { floatingShadow, radius, sizes, spacing } from './tokens';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** The confirmed action is running. */
  isLoading?: boolean;
  /** Why the confirmed action failed. The dialog stays open for a retry. */
  error?: string;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = true,
  isLoading = false,
  error,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Overlay isVisible={isVisible} onClose={onCancel} position="center">
      <View role="alertdialog" aria-label={title} testID="confirm-dialog" style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {error ? <ErrorText message={error} /> : null}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructiveFilled' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: radius.sheet,
    borderWidth: sizes.border,
    boxShadow: floatingShadow,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
