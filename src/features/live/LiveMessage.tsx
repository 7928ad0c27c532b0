import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { selectWorkstation } from '@/features/pairing/pairingSlice';
import { useServices } from '@/services';
import { useAppSelector } from '@/store/hooks';
import { useAnnouncement } from '@/ui/accessibility';
import { Banner } from '@/ui/Banner';
import { Text } from '@/ui/Text';

import type { LiveFailure, LiveStatus } from './liveSlice';

function FailureBanner({ failure }: { failure: LiveFailure }): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const { systemSettings } = useServices();
  const message = t(`failures.${failure}.message`);
  // iOS doesn't reveal that local network access is denied; the peer is just unreachable.
  const mayBeDenied = failure === 'peer_unreachable' && Platform.OS === 'ios';
  const settingsAction = { label: t('common:openSettings'), onPress: () => systemSettings.open() };

  return (
    <Banner
      tone="error"
      icon={CircleAlert}
      title={t(`failures.${failure}.title`)}
      message={mayBeDenied ? `${message} ${t('localNetworkHint')}` : message}
      action={mayBeDenied ? settingsAction : undefined}
    />
  );
}

function Hint({ status }: { status: Exclude<LiveStatus, { state: 'failed' }> }): ReactElement {
  const { t } = useTranslation('live');
  const workstation = useAppSelector(selectWorkstation);
  const hint =
    status.state === 'off' && status.endCause
      ? t(`endCauses.${status.endCause}`)
      : t(`hints.${status.state}`, { workstation: workstation?.name });
  useAnnouncement(status.state === 'off' ? null : hint);

  return (
    <Text variant="secondary" color="textSecondary" align="center">
      {hint}
    </Text>
  );
}

/** Says what Live is doing, or why it has ended. */
export function LiveMessage({ status }: { status: LiveStatus }): ReactElement {
  if (status.state === 'failed') return <FailureBanner failure={status.failure} />;
  return <Hint status={status} />;
}
