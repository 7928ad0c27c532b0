import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { type Barcode, toBarcode } from './barcode';

const SCANNER_SETTINGS = {
  // Android and browsers report an EAN-13 that starts with 0 only as a UPC-A.
  label: { barcodeTypes: ['qr', 'code128', 'code39', 'ean13', 'upc_a', 'datamatrix'] },
  qr: { barcodeTypes: ['qr'] },
} satisfies Record<string, BarcodeSettings>;

export type ScanTarget = keyof typeof SCANNER_SETTINGS;

interface BarcodeCameraProps {
  target: ScanTarget;
  isTorchOn: boolean;
  onBarcode?: (barcode: Barcode) => void;
  onReady?: () => void;
  onError: () => void;
}

export function BarcodeCamera({
  target,
  isTorchOn,
  onBarcode,
  onReady,
  onError,
}: BarcodeCameraProps): ReactElement {
  // The view keeps one handler, because removing it reconfigures the camera.
  const onBarcodeRef = useRef(onBarcode);
  useLayoutEffect(() => {
    onBarcodeRef.current = onBarcode;
  });
  const handleResult = useCallback((result: BarcodeScanningResult) => {
    onBarcodeRef.current?.(toBarcode(result));
  }, []);

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS[target]}
      onBarcodeScanned={handleResult}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
