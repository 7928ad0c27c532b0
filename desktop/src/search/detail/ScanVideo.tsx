import { ImageDown, Lock } from 'lucide-react';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanDetail } from '@/api/types';
import { getVideoAvailability, isPlayable } from '@/core/videoAvailability';
import { formatDuration } from '@/i18n/formatDuration';

import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { UserText } from '../../ui/UserText';
import { VideoPlaceholder, VideoPlayer } from '../../ui/VideoPlayer';
import { useStartExport } from '../exports/ExportsProvider';
import { useAccountDates } from '../useAccountDates';
import { VIDEO_APPEARANCES } from '../videos/videoAppearances';
import styles from './ScanDetailView.module.css';
import { VideoActions } from './VideoActions';
import { VideoFacts } from './VideoFacts';

interface ScanVideoProps {
  scan: ScanDetail;
  autoPlay?: boolean;
  /** Whether it is one of two videos side by side. */
  isCompared: boolean;
  /** False for the video that is only shown for comparison. */
  isSelected?: boolean;
}

/** One scan's video, with its own actions, so that nobody saves the wrong one of a pair. */
export function ScanVideo(props: ScanVideoProps): ReactElement {
  const { scan, autoPlay, isCompared, isSelected = false } = props;
  const { t } = useTranslation(['search', 'domain', 'claims', 'orders']);
  const { formatDayTime } = useAccountDates();
  const startExport = useStartExport();
  const videoRef = useRef<HTMLVideoElement>(null);

  const commandType = t(`domain:commandTypes.${scan.commandType}`);
  const caption = (
    <div>
      <p className={styles.captionTitle}>
        {commandType} · {formatDayTime(scan.createdAt)}
        {scan.video?.hold && !isCompared && (
          <Badge tone="neutral" icon={Lock}>
            {t('claims:hold.active')}
          </Badge>
        )}
      </p>
      <p className={styles.captionDetail}>
        <UserText>{[scan.workstationName, scan.userName].filter(Boolean).join(' · ')}</UserText>
      </p>
    </div>
  );

  if (!isPlayable(scan)) {
    return (
      <div className={styles.missingVideo}>
        <VideoPlaceholder>
          <MissingVideo scan={scan} />
        </VideoPlaceholder>
        {caption}
      </div>
    );
  }

  function saveFrame(): void {
    videoRef.current?.pause();
    const startSec = videoRef.current?.currentTime;
    startExport(`${t('detail.saveFrame')} · ${scan.code}`, {
      scanId: scan.id,
      kind: 'frame',
      startSec,
    });
  }

  return (
    <div role="group" aria-label={commandType} className={styles.scanVideo}>
      <VideoPlayer
        videoRef={videoRef}
        url={scan.video.url}
        code={scan.code}
        autoPlay={autoPlay}
        caption={caption}
      >
        {isCompared ? (
          <IconButton icon={ImageDown} label={t('detail.saveFrame')} onClick={saveFrame} />
        ) : (
          <Button icon={ImageDown} onClick={saveFrame}>
            {t('detail.saveFrame')}
          </Button>
        )}
      </VideoPlayer>
      {scan.isPartial && <Banner tone="warning">{t('orders:video.partial')}</Banner>}
      <VideoActions scan={scan} isPrimary={isSelected} />
      <VideoFacts video={scan.video} />
    </div>
  );
}

function MissingVideo({ scan }: { scan: ScanDetail }): ReactElement | null {
  const { t } = useTranslation(['orders', 'domain']);
  const { formatDate } = useAccountDates();
  const availability = getVideoAvailability(scan);
  if (availability === 'available') return null;

  const message =
    availability === 'failed'
      ? t(`domain:failureReasons.${scan.failureReason ?? 'recorder_error'}`)
      : t(`video.${availability}.message`, {
          workstationName: scan.workstationName,
          duration: formatDuration(scan.videoDurationSec ?? 0),
          date: formatDate(scan.video?.deletedAt ?? scan.updatedAt),
        });
  return (
    <EmptyState
      icon={VIDEO_APPEARANCES[availability].icon}
      title={t(`video.${availability}.title`)}
      message={message}
    />
  );
}
