import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from '@/features/shell/ActionDialog';
import { useGoBack } from '@/features/shell/useGoBack';
import { Button } from '@/ui/Button';
import { useToast } from '@/ui/Toast';

interface DeleteScanButtonProps {
  code: string;
  /** Hides the button. A dialog that is already open stays, to show the server's refusal. */
  canDelete: boolean;
  deleteScan: () => Promise<void>;
}

export function DeleteScanButton({
  code,
  canDelete,
  deleteScan,
}: DeleteScanButtonProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const goBack = useGoBack();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndLeave(): Promise<void> {
    await deleteScan();
    showToast({ message: t('delete.done') });
    goBack();
  }

  return (
    <>
      {canDelete && (
        <Button
          label={t('delete.action')}
          icon={Trash}
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ActionDialog
          title={t('delete.title')}
          message={t('delete.message', { code })}
          confirmLabel={t('common:delete')}
          action={deleteAndLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
