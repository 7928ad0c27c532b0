import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a destructive request. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, action, onClose } = props;
  const { t, i18n } = useTranslation();
  const [isPending, startTransition] = useTransition();
  const [error, setError] = useState<unknown>(null);
  const confirm = (): void => startTransition(() => action().then(onClose, setError));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button onClick={onClose}>{t('cancel')}</Button>
          <Button variant="danger" isBusy={isPending} onClick={confirm}>
            {confirmLabel}
          </Button>
        </>
      }
    >
      <p>{message}</p>
      {error !== null && <Banner tone="error">{getErrorMessage(error, i18n)}</Banner>}
    </Dialog>
  );
}
