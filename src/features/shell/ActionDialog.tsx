import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

interface ActionDialogProps extends Pick<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'confirmLabel' | 'isDestructive'
> {
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a request. It is open while mounted, and stays open to show a failure. */
export function ActionDialog({ action, onClose, ...props }: ActionDialogProps): ReactElement {
  const { i18n } = useTranslation();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(): Promise<void> {
    setIsLoading(true);
    setErrorMessage(undefined);
    try {
      await action();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, i18n));
    }
    setIsLoading(false);
  }

  return (
    <ConfirmDialog
      {...props}
      isVisible
      isLoading={isLoading}
      error={errorMessage}
      onConfirm={runAction}
      onCancel={onClose}
    />
  );
}
