import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/features/shell/ActionRow';
import { Banner } from '@/ui/Banner';
import { RowGroup } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { useToast } from '@/ui/Toast';

import { useResetMemberPasswordMutation, type Member } from './teamApi';
import { TemporaryPasswordCard } from './TemporaryPasswordCard';

interface PasswordSectionProps {
  member: Member;
  isMailConfigured: boolean;
}

export function PasswordSection({ member, isMailConfigured }: PasswordSectionProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const showToast = useToast();
  const [resetPassword] = useResetMemberPasswordMutation();
  const [temporaryPassword, setTemporaryPassword] = useState<string | null>(null);
  const { id, displayName: name, email, isInvited, hasMailbox, hasMailFailed } = member;
  const emailKind = isInvited ? 'resendInvitation' : 'emailReset';

  async function sendEmail(): Promise<void> {
    const access = await resetPassword({ id, method: 'email' }).unwrap();
    if (!access.member.hasMailFailed) showToast({ message: t('team.emailSent', { email }) });
  }

  async function issueTemporaryPassword(): Promise<void> {
    const access = await resetPassword({ id, method: 'temporary_password' }).unwrap();
    setTemporaryPassword(access.temporaryPassword);
  }

  return (
    <Section title={t('common:password')}>
      {hasMailFailed && (
        <Banner icon={MailX} tone="error" message={t('team.mailFailedMessage', { email })} />
      )}
      {temporaryPassword && <TemporaryPasswordCard member={member} password={temporaryPassword} />}
      <RowGroup>
        {isMailConfigured && (
          <ActionRow
            icon={Mail}
            title={t(`team.${emailKind}.label`)}
            dialog={{
              title: t('team.sendEmailTitle', { email }),
              message: t(hasMailbox ? `team.${emailKind}.message` : 'team.confirmMailbox', {
                name,
              }),
              confirmLabel: t('team.send'),
            }}
            action={sendEmail}
          />
        )}
        <ActionRow
          icon={KeyRound}
          title={t('team.resetTemporary.label')}
          dialog={{
            title: t('team.resetTemporary.title', { name }),
            message: t('team.resetTemporary.message'),
            confirmLabel: t('team.resetTemporary.confirm'),
          }}
          action={issueTemporaryPassword}
        />
      </RowGroup>
    </Section>
  );
}
