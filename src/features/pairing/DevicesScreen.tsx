import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pairing } from '@/api/types';
import { selectDeviceId } from '@/features/auth/authSlice';
import { ActionDialog } from '@/features/shell/ActionDialog';
import { QueryContent } from '@/features/shell/QueryContent';
import { Screen } from '@/features/shell/Screen';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { useRefreshControl } from '@/features/shell/useRefreshControl';
import { useAppSelector } from '@/store/hooks';
import { RowGroup } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

import { groupByWorkstation } from './groupByWorkstation';
import { useDeletePairingMutation, useGetPairingsQuery } from './pairingsApi';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('pairing');
  const showToast = useToast();
  const query = useGetPairingsQuery(undefined, {
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });
  const refreshControl = useRefreshControl(query.refetch);
  const [deletePairing] = useDeletePairingMutation();
  const [selectedPairing, setSelectedPairing] = useState<Pairing | null>(null);

  async function unpairDevice({ id, userName }: Pairing): Promise<void> {
    await deletePairing(id).unwrap();
    showToast({ message: t('devices.unpaired', { user: userName }) });
  }

  return (
    <Screen title={t('devices.title')} hasBack refreshControl={refreshControl}>
      <QueryContent query={query}>
        {(pairings) => <DeviceList pairings={pairings} onUnpair={setSelectedPairing} />}
      </QueryContent>
      {selectedPairing && (
        <ActionDialog
          title={t('devices.confirmTitle', { user: selectedPairing.userName })}
          message={t('devices.confirmMessage', { workstation: selectedPairing.workstation.name })}
          confirmLabel={t('unpair')}
          action={() => unpairDevice(selectedPairing)}
          onClose={() => setSelectedPairing(null)}
        />
      )}
    </Screen>
  );
}

interface DeviceListProps {
  pairings: Pairing[];
  onUnpair: (pairing: Pairing) => void;
}

function DeviceList({ pairings, onUnpair }: DeviceListProps): ReactElement | ReactElement[] {
  const { t } = useTranslation('pairing');
  const { formatDayTimeInline } = useDateFormatter();
  const deviceId = useAppSelector(selectDeviceId);

  if (pairings.length === 0) {
    return (
      <EmptyState
        icon={Smartphone}
        title={t('devices.emptyTitle')}
        message={t('devices.emptyMessage')}
      />
    );
  }
  return groupByWorkstation(pairings).map(({ workstation, pairings: workstationPairings }) => (
    <Section key={workstation.id} title={workstation.name}>
      <RowGroup>
        {workstationPairings.map((pairing) => (
          <Row
            key={pairing.id}
            icon={Smartphone}
            title={pairing.userName}
            subtitle={
              pairing.deviceId === deviceId ? t('thisPhone') : (pairing.deviceName ?? undefined)
            }
            destructiveAction={{
              label: t('unpair'),
              accessibilityLabel: t('devices.unpairUser', { user: pairing.userName }),
              onPress: () => onUnpair(pairing),
            }}
          >
            <Text variant="caption" color="textSecondary">
              {t('pairedAt', { time: formatDayTimeInline(pairing.createdAt) })}
            </Text>
          </Row>
        ))}
      </RowGroup>
    </Section>
  ));
}
