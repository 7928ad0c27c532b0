import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { createEmailRules, EMAIL_INPUT_PROPS } from '@/features/auth/emailField';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useAppDispatch } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorText } from '@/ui/ErrorText';
import { FormField } from '@/ui/FormField';
import { Text } from '@/ui/Text';

import { requestPasswordReset } from './passwordThunks';

export function ForgotPasswordScreen(): ReactElement {
  const { t, i18n } = useTranslation(['password', 'common']);
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { email } });
  const { errors, isSubmitting } = formState;
  const [recipient, setRecipient] = useState<string | null>(null);

  const submit = handleSubmit(async (values) => {
    try {
      await dispatch(requestPasswordReset(values.email));
      setRecipient(values.email.trim());
    } catch (error) {
      setError('root', { message: getErrorMessage(error, i18n) });
    }
  });

  return (
    <Screen title={t('forgot.title')} hasBack hasConnectionBanner={false}>
      {recipient ? (
        <EmptyState
          icon={MailCheck}
          title={t('forgot.sentTitle')}
          message={t('forgot.sentMessage', { email: recipient })}
        >
          <Button label={t('forgot.backToSignIn')} onPress={goBack} />
          <Button variant="text" label={t('common:retry')} onPress={() => setRecipient(null)} />
        </EmptyState>
      ) : (
        <>
          <Text color="textSecondary">{t('forgot.introduction')}</Text>
          <FormField
            {...EMAIL_INPUT_PROPS}
            control={control}
            name="email"
            rules={createEmailRules(i18n)}
            label={t('common:email')}
            autoComplete="username"
            enterKeyHint="send"
            onSubmitEditing={() => !isSubmitting && void submit()}
          />
          {errors.root?.message ? <ErrorText message={errors.root.message} /> : null}
          <Button label={t('forgot.send')} isLoading={isSubmitting} onPress={() => void submit()} />
          <Banner icon={Info} tone="neutral" message={t('forgot.noMailbox')} />
        </>
      )}
    </Screen>
  );
}
