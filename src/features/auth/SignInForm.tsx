import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import type { Schemas } from '@/api/types';
import { selectIsNetworkConnected } from '@/features/connection/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { FormField } from '@/ui/FormField';
import { spacing } from '@/ui/tokens';

import { selectSignOutReason } from './authSlice';
import { signIn } from './authThunks';
import { createEmailRules, EMAIL_INPUT_PROPS } from './emailField';

export function SignInForm(): ReactElement {
  const { t, i18n } = useTranslation(['auth', 'common', 'errors']);
  const dispatch = useAppDispatch();
  const router = useRouter();
  const isOnline = useAppSelector(selectIsNetworkConnected);
  const wasSignedOut = useAppSelector(selectSignOutReason) === 'unauthorized';
  const { control, handleSubmit, setError, clearErrors, setFocus, getValues, formState } = useForm<
    Schemas['LoginRequest']
  >({ defaultValues: { email: '', password: '' } });
  const { errors, isSubmitting, isSubmitted } = formState;
  const canSubmit = isOnline && !isSubmitting;

  // Errors are stored as translated text, and this screen has a language picker.
  useEffect(() => clearErrors(), [clearErrors, i18n.language]);

  const submit = handleSubmit(async ({ email, password }) => {
    try {
      await dispatch(signIn({ email: email.trim(), password }));
    } catch (error) {
      const field = toApiError(error).code === 'invalid_credentials' ? 'password' : 'root';
      setError(field, { message: getErrorMessage(error, i18n) });
    }
  });

  return (
    <View style={styles.form}>
      {!isOnline && (
        <Banner icon={WifiOff} title={t('common:noConnection')} message={t('offlineMessage')} />
      )}
      {isOnline && wasSignedOut && !isSubmitted && (
        <Banner icon={LogOut} message={t('errors:unauthorized')} />
      )}
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        rules={createEmailRules(i18n)}
        label={t('common:email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        rules={{ required: t('passwordRequired') }}
        label={t('common:password')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => canSubmit && void submit()}
      />
      {isOnline && errors.root?.message ? <ErrorText message={errors.root.message} /> : null}
      <View style={styles.actions}>
        <Button
          label={t('common:signIn')}
          isDisabled={!isOnline}
          isLoading={isSubmitting}
          onPress={() => void submit()}
        />
        <Button
          variant="text"
          label={t('forgotPassword')}
          onPress={() =>
            router.push({ pathname: '/forgot-password', params: { email: getValues('email') } })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  actions: { gap: spacing.sm },
});
