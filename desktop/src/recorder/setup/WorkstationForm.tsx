import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import type { Workstation } from '@/api/types';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/FormPage';
import { Select } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import { useTranslatedForm } from '../../ui/useTranslatedForm';
import type { WorkstationChoice } from './setupApi';

const NEW_WORKSTATION = '';
const MAX_NAME_LENGTH = 80;

interface WorkstationFormProps {
  workstations: Workstation[];
  /** The workstation that this PC was before, if any. */
  previousId: string | undefined;
  onSubmit: (choice: WorkstationChoice) => Promise<void>;
}

export function WorkstationForm({
  workstations,
  previousId,
  onSubmit,
}: WorkstationFormProps): ReactElement {
  const { t, i18n } = useTranslation('recorder');
  const initialId = workstations.find(({ id }) => id === previousId)?.id ?? NEW_WORKSTATION;
  const { control, register, handleSubmit, setError, formState } = useTranslatedForm({
    defaultValues: { workstationId: initialId, name: '' },
  });
  const { field } = useController({ control, name: 'workstationId' });
  const selected = workstations.find(({ id }) => id === field.value);

  const validateName = (input: string): string | undefined => {
    const name = input.trim().toLowerCase();
    if (name === '') return t('setup.nameRequired');
    const isTaken = workstations.some((workstation) => workstation.name.toLowerCase() === name);
    return isTaken ? t('setup.nameTaken') : undefined;
  };

  const submit = handleSubmit(({ workstationId, name }) =>
    onSubmit(selected ? { workstationId } : { name: name.trim() }).catch((error: unknown) =>
      setError('root', { message: getErrorMessage(error, i18n) }),
    ),
  );

  return (
    <Form onSubmit={submit}>
      {workstations.length > 0 && (
        <Select
          label={t('setup.workstation')}
          value={field.value}
          onChange={field.onChange}
          options={[
            { value: NEW_WORKSTATION, label: t('setup.newWorkstation') },
            ...workstations.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      {!selected && (
        <TextField
          label={t('setup.name')}
          hint={t('setup.nameHint')}
          placeholder={t('setup.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          autoComplete="off"
          autoFocus
          error={formState.errors.name?.message}
          {...register('name', { validate: validateName, shouldUnregister: true })}
        />
      )}
      {selected && (
        <Banner tone={selected.online ? 'warning' : 'neutral'}>
          {t(selected.online ? 'setup.takeOverOnline' : 'setup.takeOver', { name: selected.name })}
        </Banner>
      )}
      {formState.errors.root && <Banner tone="error">{formState.errors.root.message}</Banner>}
      <Button type="submit" variant="primary" size="large" isBusy={formState.isSubmitting}>
        {t('setup.submit')}
      </Button>
    </Form>
  );
}
