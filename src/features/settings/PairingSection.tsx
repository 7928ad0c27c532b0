import { useRouter } from 'expo-router';
import Monitor from 'lucide-react-native/icons/monitor';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pairing } from '@/api/types';
import { selectQueuedScans } from '@/features/commands/selectors';
import { selectPairing } from '@/features/pairing/pairingSlice';
import { unpair } from '@/features/pairing/pairingThunks';
import { ActionDialog } from '@/features/shell/ActionDialog';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

export function PairingSection(): ReactElement {
  const { t } = useTranslation(['settings', 'pairing']);
  const router = useRouter();
  const pairing = useAppSelector(selectPairing);

  return (
    <Section title={t('pairing:thisPhone')}>
      {pairing ? (
        <RowGroup>
          <PairingRow pairing={pairing} />
          <Row
            icon={QrCode}
            title={t('switchWorkstation')}
            onPress={() => router.push('/check-in')}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <Row
            icon={QrCode}
            title={t('pairing:checkIn.title')}
            subtitle={t('notPaired')}
            onPress={() => router.dismissTo('/check-in')}
          />
        </RowGroup>
      )}
    </Section>
  );
}

function PairingRow({ pairing }: { pairing: Pairing }): ReactElement {
  const { t } = useTranslation(['settings', 'pairing']);
  const dispatch = useAppDispatch();
  const { formatDayTimeInline } = useDateFormatter();
  const queuedCount = useAppSelector(selectQueuedScans).length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Row
        icon={Monitor}
        title={pairing.workstation.name}
        subtitle={t('pairing:pairedAt', { time: formatDayTimeInline(pairing.createdAt) })}
        destructiveAction={{ label: t('pairing:unpair'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ActionDialog
          title={t('unpair.title', { workstation: pairing.workstation.name })}
          message={
            queuedCount > 0 ? t('unpair.queued', { count: queuedCount }) : t('unpair.message')
          }
          confirmLabel={t('pairing:unpair')}
          action={() => dispatch(unpair())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
