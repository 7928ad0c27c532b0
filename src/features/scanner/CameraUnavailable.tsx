import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

interface CameraUnavailableProps {
  cause: 'askable' | 'denied' | 'blocked' | 'failed';
  /** One sentence on what this screen needs the camera for. */
  purpose: string;
  /** Asks for the permission, or starts a camera that failed. */
  onRetry: () => void;
  /** Ways to go on without the camera. */
  children?: ReactNode;
}

export function CameraUnavailable({
  cause,
  purpose,
  onRetry,
  children,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { systemSettings } = useServices();

  if (cause === 'failed') {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('camera.failedTitle')}
        message={t('camera.failedMessage')}
      >
        <Button label={t('common:retry')} onPress={onRetry} />
        {children}
      </EmptyState>
    );
  }
  if (cause === 'askable') {
    return (
      <EmptyState icon={Camera} title={t('camera.askTitle')} message={purpose}>
        <Button label={t('camera.allow')} onPress={onRetry} />
        {children}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CameraOff}
      title={t('camera.deniedTitle')}
      message={t('camera.deniedMessage', { purpose })}
    >
      <Button label={t('common:openSettings')} onPress={() => void systemSettings.open()} />
      {children}
      {cause === 'denied' && (
        <Button label={t('camera.askAgain')} variant="text" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
