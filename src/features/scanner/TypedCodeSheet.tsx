import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/ui/Button';
import { Sheet, type SheetProps } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface TypedCodeFormProps {
  label: string;
  hint?: string;
  submitLabel: string;
  /** Returns the message to show beside the field, or null to close the sheet. */
  onSubmit: (text: string) => string | null | Promise<string | null>;
  onClose: () => void;
}

function TypedCodeForm({
  label,
  hint,
  submitLabel,
  onSubmit,
  onClose,
}: TypedCodeFormProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control, name: 'code' });

  const submit = handleSubmit(async ({ code }) => {
    const message = await onSubmit(code);
    if (message === null) onClose();
    else setError('code', { message });
  });

  return (
    <>
      <TextField
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
        isCode
        autoFocus
        enterKeyHint="go"
        submitBehavior="submit"
      />
      <Button
        label={submitLabel}
        isLoading={formState.isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );
}

/** Manual entry, for a damaged label or a phone without camera access. It opens empty. */
export function TypedCodeSheet({
  isVisible,
  title,
  ...formProps
}: TypedCodeFormProps & Omit<SheetProps, 'children'>): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={formProps.onClose}>
      <TypedCodeForm {...formProps} />
    </Sheet>
  );
}
