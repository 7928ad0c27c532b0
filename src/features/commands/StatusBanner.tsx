import HardDrive from 'lucide-react-native/icons/hard-drive';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectConnectionStatus } from '@/features/connection/connectionSlice';
import { selectWorkstation } from '@/features/pairing/pairingSlice';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';

import { selectHasStorageError } from './outboxSlice';
import { selectQueuedScans } from './selectors';
import type { ScanEntry } from './types';
import { useCurrentTime } from './useCurrentTime';

/** The server fails a scan that is older when it arrives. */
const QUEUED_SCAN_EXPIRY_MS = 120_000;

interface BannerPlacement {
  /** Over the camera a banner has only its title, to leave room for the picture. */
  isOnCamera?: boolean;
}

function QueueBanner({
  scans,
  isOnCamera,
}: BannerPlacement & { scans: ScanEntry[] }): ReactElement {
  const { t } = useTranslation('commands');
  const now = useCurrentTime();
  const hasStorageError = useAppSelector(selectHasStorageError);
  const hasExpiredScan = scans.some(({ createdAt }) => now - createdAt > QUEUED_SCAN_EXPIRY_MS);
  const message = t(hasExpiredScan ? 'banners.queuedExpired' : 'banners.queuedMessage');
  return (
    <Banner
      icon={hasStorageError ? HardDrive : WifiOff}
      tone={hasStorageError ? 'error' : 'warning'}
      title={t('banners.queued', { count: scans.length })}
      message={hasStorageError ? t('banners.queuedUnsaved') : isOnCamera ? undefined : message}
      isOnCamera={isOnCamera}
    />
  );
}

/** The one condition that most affects the next scan, if any. */
export function StatusBanner({ isOnCamera = false }: BannerPlacement): ReactElement | null {
  const { t } = useTranslation(['commands', 'common', 'domain']);
  const queuedScans = useAppSelector(selectQueuedScans);
  const connectionStatus = useAppSelector(selectConnectionStatus);
  const workstation = useAppSelector(selectWorkstation);
  const getProps = (title: string, message: string) => ({
    title,
    message: isOnCamera ? undefined : message,
    isOnCamera,
  });

  if (queuedScans.length > 0) return <QueueBanner scans={queuedScans} isOnCamera={isOnCamera} />;
  if (connectionStatus === 'offline') {
    return (
      <Banner icon={WifiOff} {...getProps(t('common:noConnection'), t('banners.offlineMessage'))} />
    );
  }
  if (!workstation) return null;
  if (!workstation.online) {
    const props = getProps(t('banners.desktopOffline'), t('banners.desktopOfflineMessage'));
    return <Banner icon={MonitorOff} tone="error" {...props} />;
  }
  if (!workstation.fault) return null;

  const title = t(`domain:workstationFaults.${workstation.fault}`);
  return workstation.fault === 'storage_low' ? (
    <Banner icon={HardDrive} {...getProps(title, t('banners.storageLowMessage'))} />
  ) : (
    <Banner icon={VideoOff} tone="error" {...getProps(title, t('banners.faultMessage'))} />
  );
}
