import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { floatingShadow, radius, sizes, spacing } from './tokens';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that scrolls and stays above the keyboard. `children` mount when it opens. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay isVisible={isVisible} onClose={onClose} position="bottom">
      <View style={styles.sheet}>
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: floatingShadow,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.screenPadding,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenPadding },
}));
