import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { sizes, spacing } from './tokens';

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  trailing?: ReactNode;
}

/** A tab's large title, or a Back button with a smaller one. */
export function Header({ title, onBack, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}
      <View style={styles.title}>
        {title ? (
          <Text variant={onBack ? 'heading' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.settingsRow,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.xs,
  },
  // Icon buttons carry their own padding.
  withBack: { paddingHorizontal: spacing.xxs },
  title: { flex: 1 },
});
