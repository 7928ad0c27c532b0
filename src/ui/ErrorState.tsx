import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from './accessibility';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState icon={CloudAlert} title={title ?? t('loadFailed')} message={message}>
      <Button label={t('retry')} icon={RotateCw} isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
