import { CircleDot, ImageDown } from 'lucide-react';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanDetail } from '@/api/types';
import { getVideoAvailability, isPlayable } from '@/core/videoAvailability';
import { formatDuration } from '@/i18n/formatDuration';

import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { UserText } from '../../ui/UserText';
import { VideoPlaceholder, VideoPlayer } from '../../ui/VideoPlayer';
import { useStartExport } from '../exports/ExportsProvider';
import { useAccountDates } from '../useAccountDates';
import { VIDEO_APPEARANCES } from '../videos/videoAppearances';
import styles from './ScanDetailView.module.css';

interface ScanVideoProps {
  scan: ScanDetail;
  autoPlay?: boolean;
  /** Whether it is one of two videos side by side. */
  isCompared: boolean;
  /** Whether it is the video that the actions below apply to. */
  isSelected?: boolean;
}

export function ScanVideo(props: ScanVideoProps): ReactElement {
  const { scan, autoPlay, isCompared, isSelected } = props;
  const { t } = useTranslation(['search', 'domain']);
  const { formatDayTime } = useAccountDates();
  const startExport = useStartExport();
  const videoRef = useRef<HTMLVideoElement>(null);

  const caption = (
    <div>
      <p className={styles.captionTitle}>
        {isCompared && isSelected && <CircleDot size={16} />}
        {t(`domain:commandTypes.${scan.commandType}`)} · {formatDayTime(scan.createdAt)}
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
