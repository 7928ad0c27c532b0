import { usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/ui/ConfirmDialog';

/** Asks before the user leaves a screen that has unsaved input. */
export function DiscardDialog({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
  const { t } = useTranslation('admin');
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(hasUnsavedInput && !isDiscarded, setBlockedNavigation);

  return (
    <ConfirmDialog
      isVisible={blockedNavigation !== null && !isDiscarded}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={() => {
        setIsDiscarded(true);
        blockedNavigation?.repeat();
      }}
      onCancel={() => setBlockedNavigation(null)}
    />
  );
}
