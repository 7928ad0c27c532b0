import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/ui/Header';
import { KeyboardAvoider } from '@/ui/KeyboardAvoider';
import { createThemedStyles } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

import { ConnectionBanner } from './ConnectionBanner';
import { useGoBack } from './useGoBack';

interface ScreenProps {
  title?: string;
  hasBack?: boolean;
  headerTrailing?: ReactNode;
  /** Turn off for a screen whose list or layout handles its own overflow. */
  isScrollable?: boolean;
  /** Turn off for a screen that shows the connection state itself. */
  hasConnectionBanner?: boolean;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** The frame of every screen but the camera's: safe areas, width, header and connection banner. */
export function Screen({
  title,
  hasBack = false,
  headerTrailing,
  isScrollable = true,
  hasConnectionBanner = true,
  footer,
  scrollRef,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const hasHeader = Boolean(title || hasBack || headerTrailing);

  return (
    <KeyboardAvoider style={styles.background}>
      <View
        style={[
          styles.safeArea,
          {
            paddingTop: insets.top,
            paddingBottom: isAboveTabBar ? 0 : insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.column}>
          {hasHeader && (
            <Header title={title} onBack={hasBack ? goBack : undefined} trailing={headerTrailing} />
          )}
          {hasConnectionBanner && <ConnectionBanner />}
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                styles.scrollContent,
                !hasHeader && styles.withoutHeader,
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fixedContent, !hasHeader && styles.withoutHeader]}>
              {children}
            </View>
          )}
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </View>
    </KeyboardAvoider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenPadding },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  fixedContent: { flex: 1 },
  withoutHeader: { paddingTop: spacing.md },
  footer: { paddingVertical: spacing.md },
}));
