import type { BarcodeScanningResult, CameraViewProps } from 'expo-camera';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

const PERMISSIONS = {
  granted: { granted: true, status: 'granted', canAskAgain: true },
  askable: { granted: false, status: 'undetermined', canAskAgain: true },
  denied: { granted: false, status: 'denied', canAskAgain: true },
  blocked: { granted: false, status: 'denied', canAskAgain: false },
};

type PermissionName = keyof typeof PERMISSIONS;

/** Controls this module, which replaces expo-camera in screen tests. Reset before each test. */
export const fakeCamera = {
  permission: 'granted' as PermissionName,
  /** The user's answer to the system's prompt. */
  promptResult: 'granted' as PermissionName,
  /** The props of the mounted camera view, or null if none is mounted. */
  props: null as CameraViewProps | null,

  /** Reports one read. Call it inside `runInApp`. */
  read(data: string, type = 'code128'): void {
    if (!this.props) throw new Error('no camera view is mounted');
    this.props.onBarcodeScanned?.({ data, type } as BarcodeScanningResult);
  },

  reset(): void {
    this.permission = 'granted';
    this.promptResult = 'granted';
  },
};

export function CameraView(props: CameraViewProps): ReactElement {
  const [onCameraReady] = useState(() => props.onCameraReady);
  useEffect(() => {
    fakeCamera.props = props;
    return () => {
      fakeCamera.props = null;
    };
  }, [props]);
  useEffect(() => void onCameraReady?.(), [onCameraReady]);
  return <View testID="camera" />;
}

export function useCameraPermissions(): [object, () => Promise<object>, () => Promise<object>] {
  const [name, setName] = useState(fakeCamera.permission);
  const getPermission = useCallback(async () => {
    setName(fakeCamera.permission);
    return PERMISSIONS[fakeCamera.permission];
  }, []);
  const requestPermission = useCallback(() => {
    fakeCamera.permission = fakeCamera.promptResult;
    return getPermission();
  }, [getPermission]);
  return [PERMISSIONS[name], requestPermission, getPermission];
}
