import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, sizes, spacing } from '@/ui/tokens';

import { NoticeCard } from './NoticeCard';

/** Home and Scan lay the card out themselves, so that it covers none of their controls. */
const PATHS_WITH_INLINE_NOTICES = ['/', '/scan'];

/** Floats the user's notices above whichever screen is open. */
export function FailureAnnouncer(): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (PATHS_WITH_INLINE_NOTICES.includes(usePathname())) return null;

  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <NoticeCard style={styles.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.screenPadding,
    right: sizes.screenPadding,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: sizes.maxContentWidth, boxShadow: floatingShadow },
});
