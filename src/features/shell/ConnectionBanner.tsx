import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectIsSignedIn } from '@/features/auth/authSlice';
import { selectConnectionStatus } from '@/features/connection/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { sizes, spacing } from '@/ui/tokens';

/** Stays hidden while reconnecting, so that a brief drop doesn't shift the screen. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(
    (state) => selectIsSignedIn(state) && selectConnectionStatus(state) === 'offline',
  );

  if (!isOffline) return null;
  return (
    <View style={styles.container}>
      <Banner icon={WifiOff} message={t('noConnection')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.md },
});
