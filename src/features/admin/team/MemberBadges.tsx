import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/ui/Badge';

import { BadgeRow } from '../BadgeRow';
import type { Member } from './teamApi';

/** Renders nothing for an ordinary packer. */
export function MemberBadges({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation(['admin', 'common']);
  const { role, hasMailFailed, isInvited, mustChangePassword } = member;
  if (role === 'packer' && !hasMailFailed && !isInvited && !mustChangePassword) return null;

  return (
    <BadgeRow>
      {role === 'supervisor' && <Badge icon={ShieldCheck} label={t('common:roles.supervisor')} />}
      {hasMailFailed && <Badge icon={MailX} tone="error" label={t('team.mailFailed')} />}
      {isInvited && !hasMailFailed && (
        <Badge icon={Mail} tone="warning" label={t('team.invited')} />
      )}
      {mustChangePassword && (
        <Badge icon={KeyRound} tone="warning" label={t('team.temporaryPassword')} />
      )}
    </BadgeRow>
  );
}
