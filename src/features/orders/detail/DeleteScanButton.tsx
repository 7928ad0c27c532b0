import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from '@/features/shell/ActionDialog';
import { useGoBack } from '@/features/shell/useGoBack';
import { Button } from '@/ui/Button';
import { useToast } from '@/ui/Toast';

interface DeleteScanButtonProps {
  code: string;
  deleteScan: () => Promise<void>;
}

export function DeleteScanButton({ code, deleteScan }: DeleteScanButtonProps): ReactElement {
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
      <Button
        label={t('delete.action')}
        icon={Trash}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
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
