import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useServices } from '@/services';

/** `denied` can be asked again; `blocked` can be changed only in the system settings. */
type CameraAccess = 'unknown' | 'askable' | 'denied' | 'blocked' | 'granted';

/** Returns the camera permission, which is read again when the user returns from the settings. */
export function useCameraAccess(): { access: CameraAccess; requestAccess: () => void } {
  const { appState } = useServices();
  const [permission, requestPermission, getPermission] = useCameraPermissions();

  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (isForeground) void getPermission();
      }),
    [appState, getPermission],
  );

  const getAccess = (): CameraAccess => {
    if (!permission) return 'unknown';
    if (permission.granted) return 'granted';
    if (!permission.canAskAgain) return 'blocked';
    return permission.status === 'denied' ? 'denied' : 'askable';
  };
  return { access: getAccess(), requestAccess: () => void requestPermission() };
}
