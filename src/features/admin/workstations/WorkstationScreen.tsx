import { useLocalSearchParams } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workstation } from '@/api/types';
import { QueryContent } from '@/features/shell/QueryContent';
import { Screen } from '@/features/shell/Screen';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { useUpdateWorkstationMutation } from '@/features/workstations/workstationsApi';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';

import { MissingItem } from '../MissingItem';
import { NameRow } from '../NameRow';
import { useLiveWorkstations } from './useLiveWorkstations';
import { WorkstationActions } from './WorkstationActions';
import { WorkstationBadges } from './WorkstationBadges';

export function WorkstationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLiveWorkstations();
  const workstation = query.data?.find((candidate) => candidate.id === id);

  return (
    <Screen title={workstation?.name} hasBack>
      <QueryContent query={query}>
        {() => (workstation ? <WorkstationDetail workstation={workstation} /> : <MissingItem />)}
      </QueryContent>
    </Screen>
  );
}

function WorkstationDetail({ workstation }: { workstation: Workstation }): ReactElement {
  const { t } = useTranslation('admin');
  const { formatDayTimeInline } = useDateFormatter();
  const [updateWorkstation] = useUpdateWorkstationMutation();
  const { id, online, lastSeenAt, checkedInUsers } = workstation;

  return (
    <>
      <RowGroup>
        <Row
          icon={Activity}
          title={t('workstations.status')}
          subtitle={
            !online && lastSeenAt
              ? t('workstations.lastSeen', { time: formatDayTimeInline(lastSeenAt) })
              : undefined
          }
        >
          <WorkstationBadges workstation={workstation} />
        </Row>
        <Row
          icon={Users}
          title={t('workstations.checkedIn')}
          subtitle={
            checkedInUsers.map((user) => user.displayName).join(', ') || t('workstations.nobody')
          }
        />
        <NameRow
          name={workstation.name}
          hint={t('workstations.nameHint')}
          onSave={(name) => updateWorkstation({ id, name }).unwrap()}
        />
      </RowGroup>
      <WorkstationActions workstation={workstation} />
    </>
  );
}
