import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ListVideo from 'lucide-react-native/icons/list-video';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsAccountEmpty } from '@/features/admin/useIsAccountEmpty';
import { WelcomeScreen } from '@/features/admin/WelcomeScreen';
import { selectConnectionStatus } from '@/features/connection/connectionSlice';
import { Scanner } from '@/features/scanner/Scanner';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Text } from '@/ui/Text';
import { cameraColors, radius, sizes, spacing } from '@/ui/tokens';

import { CheckInCodeSheet } from './CheckInCodeSheet';
import { selectIsPaired } from './pairingSlice';
import { useCheckInReader } from './useCheckInReader';
import { useOpenHomeWhenPaired } from './useOpenHomeWhenPaired';

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation(['pairing', 'shell', 'common']);
  const router = useRouter();
  const isPaired = useAppSelector(selectIsPaired);
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';
  const { isPending, errorMessage, readBarcode } = useCheckInReader();
  const [isTyping, setIsTyping] = useState(false);
  const isAccountEmpty = useIsAccountEmpty();
  useOpenHomeWhenPaired();

  if (isAccountEmpty) return <WelcomeScreen />;

  function renderActions(variant: 'camera' | 'secondary'): ReactElement {
    return (
      <>
        <Button
          variant={variant}
          icon={Keyboard}
          label={t('checkIn.typeCode')}
          onPress={() => setIsTyping(true)}
        />
        {!isPaired && (
          <ButtonRow>
            <Button
              variant={variant}
              icon={ListVideo}
              label={t('shell:tabs.orders')}
              onPress={() => router.push('/orders')}
            />
            <Button
              variant={variant}
              icon={Settings}
              label={t('shell:tabs.settings')}
              onPress={() => router.push('/settings')}
            />
          </ButtonRow>
        )}
      </>
    );
  }

  function getStatus(): Pick<ComponentProps<typeof Banner>, 'tone' | 'icon' | 'title'> {
    if (isPending) return { tone: 'neutral', icon: Hourglass, title: t('checkIn.pending') };
    if (isOffline) return { tone: 'warning', icon: WifiOff, title: t('common:noConnection') };
    if (errorMessage) return { tone: 'error', icon: CircleAlert, title: errorMessage };
    return { tone: 'neutral', icon: QrCode, title: t('checkIn.instructions') };
  }

  return (
    <>
      <Scanner
        target="qr"
        hasBack={isPaired}
        onBarcode={isTyping ? undefined : readBarcode}
        header={
          <View style={styles.titlePill}>
            <Text variant="heading" role="heading" align="center" style={styles.title}>
              {t('checkIn.title')}
            </Text>
          </View>
        }
        footer={renderActions('camera')}
        fallback={{
          title: t('checkIn.title'),
          purpose: t('checkIn.cameraPurpose'),
          actions: renderActions('secondary'),
        }}
      >
        <Banner isOnCamera {...getStatus()} />
      </Scanner>
      <CheckInCodeSheet isVisible={isTyping} onClose={() => setIsTyping(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The camera points at a bright monitor, on which bare white text would disappear.
  titlePill: {
    justifyContent: 'center',
    minHeight: sizes.cameraTouchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: cameraColors.control,
    borderRadius: radius.pill,
  },
  title: { color: cameraColors.text },
});
