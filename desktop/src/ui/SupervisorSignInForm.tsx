import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import type { Schemas } from '@/api/types';

import { signIn, signOut } from '../auth';
import { Banner } from './Banner';
import { Button } from './Button';
import { Form } from './FormPage';
import { PasswordField, TextField } from './TextField';
import { useTranslatedForm } from './useTranslatedForm';

interface SupervisorSignInFormProps {
  /** The form stays busy until this settles, and shows its error. The caller owns the session. */
  onSignedIn: (login: Schemas['LoginResponse']) => void | Promise<void>;
}

export function SupervisorSignInForm({ onSignedIn }: SupervisorSignInFormProps): ReactElement {
  const { t, i18n } = useTranslation(['desktop', 'common']);
  const { register, handleSubmit, setError, formState } =
    useTranslatedForm<Schemas['LoginRequest']>();
  const { errors, isSubmitting } = formState;

  const submit = handleSubmit(async (credentials) => {
    try {
      const login = await signIn(credentials);
      const { role, mustChangePassword } = login.user;
      if (role === 'supervisor' && !mustChangePassword) return await onSignedIn(login);
      await signOut(login.token);
      const reason = role === 'supervisor' ? 'passwordChangeRequired' : 'supervisorRequired';
      setError('root', { message: t(`signIn.${reason}`) });
    } catch (error) {
      setError('root', { message: getErrorMessage(error, i18n) });
    }
  });

  return (
    <Form onSubmit={submit}>
      <TextField
        label={t('common:email')}
        type="email"
        autoComplete="username"
        autoFocus
        error={errors.email?.message}
        {...register('email', { required: t('signIn.emailRequired') })}
      />
      <PasswordField
        label={t('common:password')}
        autoComplete="current-password"
        error={errors.password?.message}
        {...register('password', { required: t('signIn.passwordRequired') })}
      />
      {errors.root && <Banner tone="error">{errors.root.message}</Banner>}
      <Button type="submit" variant="primary" size="large" isBusy={isSubmitting}>
        {t('common:signIn')}
      </Button>
    </Form>
  );
}
