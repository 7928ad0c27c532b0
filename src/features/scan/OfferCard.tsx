import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useAnnouncement } from '@/ui/accessibility';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { cameraColors, radius, spacing } from '@/ui/tokens';

import { offerDismissed, selectOfferedCode } from './scanSlice';

/** A code that the camera read but didn't scan, because it may not identify a new parcel. */
export function OfferCard({ onUse }: { onUse: (code: string) => void }): ReactElement | null {
  const { t } = useTranslation('scan');
  const dispatch = useAppDispatch();
  const code = useAppSelector(selectOfferedCode);
  useAnnouncement(code && `${t('offer.title')}. ${code}`);
  if (!code) return null;

  return (
    <View style={styles.card}>
      <View>
        <Text variant="caption" style={styles.title}>
          {t('offer.title')}
        </Text>
        <Text variant="code" style={styles.code}>
          {code}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('offer.use')}
          variant="camera"
          style={styles.use}
          onPress={() => onUse(code)}
        />
        <IconButton
          icon={X}
          label={t('offer.dismiss')}
          variant="camera"
          onPress={() => dispatch(offerDismissed())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: cameraColors.panel,
  },
  title: { color: cameraColors.textSecondary },
  code: { color: cameraColors.text },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  use: { flex: 1 },
});
