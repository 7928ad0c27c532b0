import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/services';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import { radius, spacing } from '@/ui/tokens';

/** Explains how a PC becomes a workstation. The server's own address opens the recorder. */
export function SetupSteps(): ReactElement {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const { apiUrl, clipboard, sharing } = useServices();
  const showToast = useToast();

  async function copyAddress(): Promise<void> {
    await clipboard.copyText(apiUrl);
    showToast({ message: t('copied') });
  }

  return (
    <Card style={styles.card}>
      <Step number={1}>{t('setup.openAddress')}</Step>
      <View style={styles.address}>
        <Text variant="rowTitle" selectable>
          {apiUrl}
        </Text>
      </View>
      <ButtonRow>
        <Button variant="secondary" icon={Copy} label={t('copy')} onPress={copyAddress} />
        <Button
          variant="secondary"
          icon={Share2}
          label={t('setup.share')}
          onPress={() => sharing.shareLink(apiUrl)}
        />
      </ButtonRow>
      <Step number={2}>{t('setup.signIn')}</Step>
      <Step number={3}>{t('setup.checkIn')}</Step>
    </Card>
  );
}

function Step({ number, children }: { number: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.number}>
        <Text variant="label" color="textOnPrimary">
          {number}
        </Text>
      </View>
      <Text style={styles.instruction}>{children}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.textPrimary,
    borderRadius: radius.pill,
  },
  instruction: { flex: 1 },
  address: {
    padding: spacing.md,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.control,
  },
}));
