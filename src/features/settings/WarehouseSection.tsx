import { useIsFocused, useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetTeamQuery } from '@/features/admin/team/teamApi';
import { selectAccount } from '@/features/auth/authSlice';
import { useGetPairingsQuery } from '@/features/pairing/pairingsApi';
import { useGetWorkstationsQuery } from '@/features/workstations/workstationsApi';
import { useAppSelector } from '@/store/hooks';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

/** A count that can't be fetched is left out; the row's own screen explains the failure. */
export function WarehouseSection(): ReactElement {
  const { t } = useTranslation(['settings', 'pairing']);
  const router = useRouter();
  const account = useAppSelector(selectAccount);
  // A tab stays mounted, so the queries restart each time that it gains focus.
  const queryOptions = {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  };
  const pairings = useGetPairingsQuery(undefined, queryOptions).data;
  const members = useGetTeamQuery(undefined, queryOptions).data?.items;
  const workstations = useGetWorkstationsQuery(undefined, queryOptions).data?.filter(
    (workstation) => !workstation.isArchived,
  );

  return (
    <Section title={t('warehouse.title')}>
      <RowGroup>
        <Row
          icon={ChartColumn}
          title={t('warehouse.summary')}
          onPress={() => router.push('/summary')}
        />
        <Row
          icon={Smartphone}
          title={t('pairing:devices.title')}
          value={pairings && t('warehouse.pairedCount', { total: pairings.length })}
          onPress={() => router.push('/devices')}
        />
        <Row
          icon={Monitor}
          title={t('warehouse.workstations')}
          value={
            workstations &&
            t('warehouse.onlineCount', {
              online: workstations.filter((workstation) => workstation.online).length,
              total: workstations.length,
            })
          }
          onPress={() => router.push('/admin/workstations')}
        />
        <Row
          icon={Users}
          title={t('warehouse.team')}
          value={members?.filter((member) => member.isActive).length.toString()}
          onPress={() => router.push('/admin/team')}
        />
        <Row
          icon={Warehouse}
          title={t('warehouse.account')}
          subtitle={account?.name}
          onPress={() => router.push('/admin/account')}
        />
      </RowGroup>
    </Section>
  );
}
