import { useLocalSearchParams } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { selectUserId } from '@/features/auth/authSlice';
import { ActionRow } from '@/features/shell/ActionRow';
import { QueryContent } from '@/features/shell/QueryContent';
import { Screen } from '@/features/shell/Screen';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';

import { MissingItem } from '../MissingItem';
import { NameRow } from '../NameRow';
import { PasswordSection } from './PasswordSection';
import { useGetTeamQuery, useUpdateMemberMutation, type Member } from './teamApi';

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetTeamQuery(undefined, { refetchOnMountOrArgChange: true });
  const member = query.data?.items.find((candidate) => candidate.id === id);

  return (
    <Screen title={member?.displayName} hasBack>
      <QueryContent query={query}>
        {({ isMailConfigured }) =>
          member ? (
            <MemberDetail member={member} isMailConfigured={isMailConfigured} />
          ) : (
            <MissingItem />
          )
        }
      </QueryContent>
    </Screen>
  );
}

interface MemberDetailProps {
  member: Member;
  isMailConfigured: boolean;
}

function MemberDetail({ member, isMailConfigured }: MemberDetailProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const isSelf = useAppSelector(selectUserId) === member.id;
  const [updateMember] = useUpdateMemberMutation();
  const { id, displayName: name, role, isActive } = member;
  const otherRole = role === 'packer' ? 'supervisor' : 'packer';
  const activation = isActive ? 'deactivate' : 'reactivate';
  const saveChange = (change: Schemas['MemberUpdate']): Promise<Member> =>
    updateMember({ id, ...change }).unwrap();

  return (
    <>
      {!isActive && <Banner icon={UserRoundX} message={t('team.deactivatedMessage')} />}
      <RowGroup>
        <NameRow name={name} onSave={(displayName) => saveChange({ displayName })} />
        <Row icon={AtSign} title={t('common:email')} subtitle={member.email} />
        <ActionRow
          icon={ShieldCheck}
          title={t('team.role')}
          subtitle={t(`common:roles.${role}`)}
          hasChevron
          dialog={{
            title: t(`team.changeRole.${otherRole}`, { name }),
            message: t(`team.roleDescriptions.${otherRole}`),
            confirmLabel: t('team.changeRole.confirm'),
          }}
          action={() => saveChange({ role: otherRole })}
        />
      </RowGroup>
      {isActive && !isSelf && (
        <PasswordSection member={member} isMailConfigured={isMailConfigured} />
      )}
      {!isSelf && (
        <RowGroup>
          <ActionRow
            icon={isActive ? UserRoundX : UserRoundCheck}
            title={t(`team.${activation}.label`)}
            isDestructive={isActive}
            dialog={{
              title: t(`team.${activation}.title`, { name }),
              message: t(`team.${activation}.message`),
              confirmLabel: t(`team.${activation}.label`),
            }}
            action={() => saveChange({ isActive: !isActive })}
          />
        </RowGroup>
      )}
    </>
  );
}
