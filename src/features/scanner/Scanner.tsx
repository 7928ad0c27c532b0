import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useEndLiveForScanner } from '@/features/live/useEndLiveForScanner';
import { CameraScreen } from '@/features/shell/CameraScreen';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { IconButton } from '@/ui/IconButton';
import { cameraColors, sizes, spacing } from '@/ui/tokens';

import type { Barcode } from './barcode';
import { BarcodeCamera, type ScanTarget } from './BarcodeCamera';
import { CameraUnavailable } from './CameraUnavailable';
import { ScannerFrame } from './ScannerFrame';
import { useCameraAccess } from './useCameraAccess';

interface ScannerProps {
  target: ScanTarget;
  /** Called for every read, several times a second. Leave it out to pause. */
  onBarcode?: (barcode: Barcode) => void;
  onCameraReady?: () => void;
  hasBack?: boolean;
  frameColor?: string;
  /** Between Back and the torch. */
  header?: ReactNode;
  /** Between the header and the frame. */
  aboveFrame?: ReactNode;
  /** Results and messages below the frame, which scroll if they don't fit. */
  children?: ReactNode;
  /** Buttons at the bottom edge. */
  footer?: ReactNode;
  /** What is shown instead when the camera can't be used. */
  fallback: {
    purpose: string;
    title?: string;
    content?: ReactNode;
    actions?: ReactNode;
    hasConnectionBanner?: boolean;
  };
}

/** A full-screen barcode camera that runs only while its screen is focused. */
export function Scanner({
  target,
  onBarcode,
  onCameraReady,
  hasBack = false,
  frameColor = cameraColors.text,
  header,
  aboveFrame,
  children,
  footer,
  fallback,
}: ScannerProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const isCameraFree = useEndLiveForScanner(isFocused);
  const { access, requestAccess } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (access !== 'unknown' && (access !== 'granted' || hasFailed)) {
    return (
      <Screen
        title={fallback.title}
        hasBack={hasBack}
        hasConnectionBanner={fallback.hasConnectionBanner}
      >
        {fallback.content}
        <CameraUnavailable
          cause={access === 'granted' ? 'failed' : access}
          purpose={fallback.purpose}
          onRetry={access === 'granted' ? () => setHasFailed(false) : requestAccess}
        >
          {fallback.actions}
        </CameraUnavailable>
      </Screen>
    );
  }

  const camera = isFocused && isCameraFree && access === 'granted' && (
    <BarcodeCamera
      target={target}
      isTorchOn={isTorchOn}
      onBarcode={onBarcode}
      onReady={onCameraReady}
      onError={() => setHasFailed(true)}
    />
  );

  return (
    <CameraScreen background={camera}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          {hasBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('common:back')}
              variant="camera"
              onPress={goBack}
            />
          )}
        </View>
        <View style={styles.headerCenter}>{header}</View>
        <IconButton
          icon={Flashlight}
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          variant={isTorchOn ? 'cameraPrimary' : 'camera'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      {aboveFrame}
      <ScannerFrame target={target} color={frameColor} />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.results}
        contentContainerStyle={styles.resultsContent}
      >
        {children}
      </ScrollView>
      {footer}
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerSide: { width: sizes.cameraTouchTarget },
  headerCenter: { flex: 1, alignItems: 'center' },
  results: { flexGrow: 0, flexShrink: 1 },
  resultsContent: { gap: spacing.sm },
});
