import { CloudOff, HardDrive, KeyRound } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/Banner';
import { LinkButton } from '../../ui/Button';
import { SETUP_URL } from '../urls';
import { useObservable } from '../useObservable';
import { useRecorder } from './RecorderContext';
import { useDelayedFlag } from './useDelayedFlag';

/** Covers the first connection and a quick reconnect, which need no notice. */
const OFFLINE_NOTICE_DELAY_MS = 2000;

/** The problems that leave the camera working. */
export function Notices(): ReactElement {
  const { t } = useTranslation('recorder');
  const { connection, fault, uploader, playTone } = useRecorder();
  const isRevoked = useObservable(connection.isRevoked);
  const isOffline = useDelayedFlag(!useObservable(connection.isConnected), OFFLINE_NOTICE_DELAY_MS);
  const isStorageLow = useObservable(fault) === 'storage_low';
  const isServerFull = useObservable(uploader.isServerFull);

  useEffect(() => {
    if (isRevoked || isStorageLow) playTone('error');
  }, [isRevoked, isStorageLow, playTone]);

  return (
    <>
      {isRevoked && (
        <Banner
          tone="error"
          icon={KeyRound}
          title={t('faults.revoked.title')}
          action={<LinkButton href={SETUP_URL}>{t('setUpAgain')}</LinkButton>}
        >
          {t('faults.revoked.message')}
        </Banner>
      )}
      {isOffline && !isRevoked && (
        <Banner tone="warning" icon={CloudOff} title={t('faults.offline.title')}>
          {t('faults.offline.message')}
        </Banner>
      )}
      {isStorageLow && (
        <Banner tone="error" icon={HardDrive} title={t('faults.storage_low.title')}>
          {t('faults.storage_low.message')}
        </Banner>
      )}
      {isServerFull && (
        <Banner tone="warning" icon={HardDrive} title={t('faults.server_full.title')}>
          {t('faults.server_full.message')}
        </Banner>
      )}
    </>
  );
}
