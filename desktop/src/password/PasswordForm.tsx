import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import { createNewPasswordRules, isNewPasswordError } from '@/api/newPassword';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Form } from '../ui/FormPage';
import { PasswordField, TextField } from '../ui/TextField';
import { useTranslatedForm } from '../ui/useTranslatedForm';
import { redeemToken } from './passwordApi';

interface PasswordFormProps {
  token: string;
  email: string;
  onSaved: () => void;
  onExpired: () => void;
}

export function PasswordForm({
  token,
  email,
  onSaved,
  onExpired,
}: PasswordFormProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { register, handleSubmit, setError, formState } = useTranslatedForm<{
    newPassword: string;
  }>();
  const { errors, isSubmitting } = formState;

  const submit = handleSubmit(async ({ newPassword }) => {
    try {
      await redeemToken({ token, newPassword });
      onSaved();
    } catch (error) {
      if (toApiError(error).code === 'link_expired') return onExpired();
      const field = isNewPasswordError(error) ? 'newPassword' : 'root';
      setError(field, { message: getErrorMessage(error, i18n) });
    }
  });

  return (
    <Form onSubmit={submit}>
      <TextField label={t('email')} type="email" autoComplete="username" value={email} readOnly />
      <PasswordField
        label={t('newPassword.label')}
        hint={t('newPassword.hint')}
        autoComplete="new-password"
        autoFocus
        error={errors.newPassword?.message}
        {...register('newPassword', createNewPasswordRules(i18n))}
      />
      {errors.root && <Banner tone="error">{errors.root.message}</Banner>}
      <Button type="submit" variant="primary" size="large" isBusy={isSubmitting}>
        {t('newPassword.save')}
      </Button>
    </Form>
  );
}
