import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/features/shell/QueryContent';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { EmptyState } from '@/ui/EmptyState';

import { NewMemberForm } from './NewMemberForm';
import { useGetTeamQuery, type MemberAccess } from './teamApi';
import { TemporaryPasswordCard } from './TemporaryPasswordCard';

export function NewMemberScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const goBack = useGoBack();
  const query = useGetTeamQuery();
  const [access, setAccess] = useState<MemberAccess | null>(null);

  if (!access) {
    return (
      <Screen key="form" title={t('team.add')} hasBack>
        <QueryContent query={query}>
          {(team) => <NewMemberForm isMailConfigured={team.isMailConfigured} onAdded={setAccess} />}
        </QueryContent>
      </Screen>
    );
  }

  const { member, temporaryPassword } = access;
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('team.addAnother')} onPress={() => setAccess(null)} />
      <Button label={t('common:done')} onPress={goBack} />
    </ButtonRow>
  );
  return (
    <Screen key="result" title={t('team.add')} hasBack footer={footer}>
      {temporaryPassword ? (
        <TemporaryPasswordCard member={member} password={temporaryPassword} />
      ) : (
        <EmptyState
          icon={member.hasMailFailed ? MailX : MailCheck}
          title={t('team.added', { name: member.displayName })}
          message={t(member.hasMailFailed ? 'team.mailFailedMessage' : 'team.invitationSent', {
            email: member.email,
          })}
        />
      )}
    </Screen>
  );
}
