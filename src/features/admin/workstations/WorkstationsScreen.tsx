import { useRouter } from 'expo-router';
import Monitor from 'lucide-react-native/icons/monitor';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workstation } from '@/api/types';
import { QueryContent } from '@/features/shell/QueryContent';
import { Screen } from '@/features/shell/Screen';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconTile } from '@/ui/IconTile';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

import { useLiveWorkstations } from './useLiveWorkstations';
import { WorkstationBadges } from './WorkstationBadges';

export function WorkstationsScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'settings']);
  const router = useRouter();
  const query = useLiveWorkstations();

  return (
    <Screen
      title={t('settings:warehouse.workstations')}
      hasBack
      footer={
        query.data && (
          <Button
            icon={Plus}
            label={t('workstations.add')}
            onPress={() => router.push('/admin/workstations/new')}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(workstations) => <WorkstationSections workstations={workstations} />}
      </QueryContent>
    </Screen>
  );
}

function WorkstationSections({ workstations }: { workstations: Workstation[] }): ReactElement {
  const { t } = useTranslation('admin');
  const archived = workstations.filter(({ isArchived }) => isArchived);
  const inUse = workstations.filter(({ isArchived }) => !isArchived);

  return (
    <>
      {inUse.length > 0 ? (
        <WorkstationRows workstations={inUse} />
      ) : (
        <EmptyState
          icon={Monitor}
          title={t('workstations.emptyTitle')}
          message={t('setup.introduction')}
        />
      )}
      {archived.length > 0 && (
        <Section title={t('workstations.states.archived')}>
          <WorkstationRows workstations={archived} />
        </Section>
      )}
    </>
  );
}

function WorkstationRows({ workstations }: { workstations: Workstation[] }): ReactElement {
  const router = useRouter();
  const sortedWorkstations = [...workstations].sort((first, second) =>
    first.name.localeCompare(second.name, undefined, { numeric: true }),
  );
  return (
    <RowGroup>
      {sortedWorkstations.map((workstation) => (
        <Row
          key={workstation.id}
          leading={<IconTile icon={Monitor} />}
          title={workstation.name}
          subtitle={workstation.checkedInUsers.map((user) => user.displayName).join(', ')}
          onPress={() => router.push(`/admin/workstations/${workstation.id}`)}
        >
          {!workstation.isArchived && <WorkstationBadges workstation={workstation} />}
        </Row>
      ))}
    </RowGroup>
  );
}
