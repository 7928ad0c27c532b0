import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import { createNewPasswordRules, isNewPasswordError } from '@/api/newPassword';
import { selectUser } from '@/features/auth/authSlice';
import { signOut } from '@/features/auth/authThunks';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { FormField } from '@/ui/FormField';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

import { changePassword } from './passwordThunks';

function getErrorField(error: unknown): 'currentPassword' | 'newPassword' | 'root' {
  if (toApiError(error).code === 'wrong_password') return 'currentPassword';
  return isNewPasswordError(error) ? 'newPassword' : 'root';
}

/** A user with a temporary password can't leave this screen, except by signing out. */
export function ChangePasswordScreen(): ReactElement {
  const { t, i18n } = useTranslation(['password', 'common', 'settings']);
  const dispatch = useAppDispatch();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  // Kept from the first render, so that the form doesn't change while the screen closes.
  const [isRequired] = useState(useAppSelector(selectUser)?.mustChangePassword === true);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { errors, isSubmitting } = formState;

  const submit = handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await dispatch(
        changePassword(isRequired ? { newPassword } : { currentPassword, newPassword }),
      );
      showToast({ message: t('change.saved') });
      if (isRequired) router.dismissTo('/');
      else goBack();
    } catch (error) {
      setError(getErrorField(error), { message: getErrorMessage(error, i18n) });
    }
  });

  return (
    <Screen
      title={t(isRequired ? 'change.requiredTitle' : 'settings:changePassword')}
      hasBack={!isRequired}
      hasConnectionBanner={!isRequired}
    >
      <Text color="textSecondary">
        {t(isRequired ? 'change.requiredIntroduction' : 'change.introduction')}
      </Text>
      {!isRequired && (
        <FormField
          control={control}
          name="currentPassword"
          rules={{ required: t('change.currentRequired') }}
          label={t('change.current')}
          isPassword
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <FormField
        control={control}
        name="newPassword"
        rules={createNewPasswordRules(i18n)}
        label={t('common:newPassword.label')}
        hint={t('common:newPassword.hint')}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => !isSubmitting && void submit()}
      />
      {errors.root?.message ? <ErrorText message={errors.root.message} /> : null}
      <Button
        label={t('common:newPassword.save')}
        isLoading={isSubmitting}
        onPress={() => void submit()}
      />
      {isRequired && (
        <Button variant="text" label={t('common:signOut')} onPress={() => dispatch(signOut())} />
      )}
    </Screen>
  );
}
