import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import type { Language, Schemas } from '@/api/types';
import { createEmailRules, EMAIL_INPUT_PROPS } from '@/features/auth/emailField';
import { selectLanguage } from '@/features/settings/settingsSlice';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { RadioList } from '@/ui/RadioList';
import { ErrorText } from '@/ui/ErrorText';
import { FormField } from '@/ui/FormField';
import { Section } from '@/ui/Section';

import { createNameRules } from '../nameRules';
import { DiscardDialog } from './DiscardDialog';
import { InvitationLanguageRow } from './InvitationLanguageRow';
import { useAddMemberMutation, type MemberAccess } from './teamApi';

const ROLES = ['packer', 'supervisor'] as const;
const METHODS = ['email', 'temporary_password'] as const;

type Values = Schemas['NewMember'] & { language: Language };

interface NewMemberFormProps {
  isMailConfigured: boolean;
  onAdded: (access: MemberAccess) => void;
}

export function NewMemberForm({ isMailConfigured, onAdded }: NewMemberFormProps): ReactElement {
  const { t, i18n } = useTranslation(['admin', 'common']);
  const [addMember] = useAddMemberMutation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm<Values>({
    defaultValues: {
      displayName: '',
      email: '',
      role: 'packer',
      method: isMailConfigured ? 'email' : 'temporary_password',
      language: useAppSelector(selectLanguage),
    },
  });
  const { errors, isDirty, isSubmitting } = formState;
  const isInvitation = useWatch({ control, name: 'method' }) === 'email';

  const submit = handleSubmit(async ({ language, ...values }) => {
    try {
      onAdded(await addMember({ ...values, language: isInvitation ? language : null }).unwrap());
    } catch (error) {
      const isAboutEmail = ['email_in_use', 'email_undeliverable'].includes(toApiError(error).code);
      const message = getErrorMessage(error, i18n);
      setError(isAboutEmail ? 'email' : 'root', { message }, { shouldFocus: isAboutEmail });
    }
  });

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        rules={createNameRules(i18n)}
        label={t('name.label')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        rules={createEmailRules(i18n)}
        label={t('common:email')}
        hint={isInvitation ? undefined : t('team.madeUpEmailHint')}
        autoComplete="off"
      />
      <Section title={t('team.role')}>
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <RadioList
              value={field.value}
              onChange={field.onChange}
              choices={ROLES.map((role) => ({
                value: role,
                label: t(`common:roles.${role}`),
                description: t(`team.roleDescriptions.${role}`),
              }))}
            />
          )}
        />
      </Section>
      {isMailConfigured ? (
        <Section title={t('team.firstSignIn')}>
          <Controller
            control={control}
            name="method"
            render={({ field }) => (
              <RadioList
                value={field.value}
                onChange={field.onChange}
                choices={METHODS.map((method) => ({
                  value: method,
                  label: t(`team.methods.${method}.label`),
                  description: t(`team.methods.${method}.description`),
                }))}
              />
            )}
          />
        </Section>
      ) : (
        <Banner icon={Info} tone="neutral" message={t('team.mailNotConfigured')} />
      )}
      {isInvitation && (
        <Controller
          control={control}
          name="language"
          render={({ field }) => (
            <InvitationLanguageRow language={field.value} onChange={field.onChange} />
          )}
        />
      )}
      {errors.root?.message ? <ErrorText message={errors.root.message} /> : null}
      <Button
        label={t(isInvitation ? 'team.sendInvitation' : 'team.addToTeam')}
        isLoading={isSubmitting}
        onPress={() => void submit()}
      />
      <DiscardDialog hasUnsavedInput={isDirty} />
    </>
  );
}
