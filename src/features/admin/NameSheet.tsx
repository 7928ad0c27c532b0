import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { Sheet } from '@/ui/Sheet';

import { createNameRules } from './nameRules';

interface NameSheetProps {
  name: string;
  hint?: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits a name. It is open while mounted, and stays open to show a failure. */
export function NameSheet({ name, hint, onSave, onClose }: NameSheetProps): ReactElement {
  const { t, i18n } = useTranslation(['admin', 'common']);
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name } });

  const submit = handleSubmit(async (values) => {
    try {
      await onSave(values.name.trim());
      onClose();
    } catch (error) {
      setError('name', { message: getErrorMessage(error, i18n) });
    }
  });

  return (
    <Sheet isVisible title={t('name.change')} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        rules={createNameRules(i18n)}
        label={t('name.label')}
        hint={hint}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={t('common:save')}
        isLoading={formState.isSubmitting}
        onPress={() => void submit()}
      />
    </Sheet>
  );
}
