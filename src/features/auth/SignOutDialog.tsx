import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectQueuedScans } from '@/features/commands/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

import { signOut } from './authThunks';

interface SignOutDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutDialog({ isVisible, onClose }: SignOutDialogProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const queuedCount = useAppSelector(selectQueuedScans).length;

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('signOut.title')}
      message={queuedCount > 0 ? t('signOut.queued', { count: queuedCount }) : t('signOut.message')}
      confirmLabel={t('common:signOut')}
      onConfirm={() => dispatch(signOut())}
      onCancel={onClose}
    />
  );
}
