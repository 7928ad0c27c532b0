import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/features/shell/QueryContent';
import { Screen } from '@/features/shell/Screen';
import { useRefreshControl } from '@/features/shell/useRefreshControl';
import { Button } from '@/ui/Button';

import { MemberList } from './MemberList';
import { useGetTeamQuery } from './teamApi';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'settings']);
  const router = useRouter();
  const query = useGetTeamQuery(undefined, {
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <Screen
      title={t('settings:warehouse.team')}
      hasBack
      isScrollable={!query.data}
      footer={
        query.data && (
          <Button
            icon={UserPlus}
            label={t('team.add')}
            onPress={() => router.push('/admin/team/new')}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(team) => <MemberList members={team.items} refreshControl={refreshControl} />}
      </QueryContent>
    </Screen>
  );
}
