import {
  Check,
  CircleAlert,
  Clock,
  CloudUpload,
  Copy,
  Download,
  Ellipsis,
  TriangleAlert,
} from 'lucide-react';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import type { DateFormatter } from '@/i18n/dateFormatter';
import { formatDuration } from '@/i18n/formatDuration';

import { downloadFile } from '../../downloadFile';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { CodeLabel } from '../../ui/CodeLabel';
import { isAwaitingUpload, type Clip } from '../clips/clip';
import { readVideoFile } from '../clips/clipFiles';
import styles from './ClipRow.module.css';
import { useRecorder } from './RecorderContext';

interface ClipRowProps {
  clip: Clip;
  /** Recorded while this PC was another workstation, whose token it no longer has. */
  isForeign: boolean;
  uploadPercent: number | null;
  dateFormatter: DateFormatter;
}

export const ClipRow = memo(function ClipRow({
  clip,
  isForeign,
  uploadPercent,
  dateFormatter,
}: ClipRowProps): ReactElement {
  const { t } = useTranslation('domain');
  const isBlocked = isAwaitingUpload(clip) && (isForeign || clip.rejection !== null);
  const details = [
    dateFormatter.formatTime(clip.createdAt),
    clip.video && formatDuration(clip.video.durationSec),
    clip.failureReason && t(`failureReasons.${clip.failureReason}`),
  ];
  return (
    <li className={styles.row}>
      <div className={styles.summary}>
        <CodeLabel code={clip.code} />
        <StatusBadge clip={clip} isBlocked={isBlocked} uploadPercent={uploadPercent} />
      </div>
      <div className={styles.details}>
        {details.filter(Boolean).join(' · ')}
        {clip.isDuplicate && (
          <Badge tone="warning" icon={Copy}>
            {t('duplicate')}
          </Badge>
        )}
        {clip.video?.isPartial && (
          <Badge tone="warning" icon={TriangleAlert}>
            {t('partialVideo')}
          </Badge>
        )}
      </div>
      {isBlocked && <BlockedUpload clip={clip} dayKey={dateFormatter.getDayKey(clip.createdAt)} />}
    </li>
  );
});

interface StatusBadgeProps extends Pick<ClipRowProps, 'clip' | 'uploadPercent'> {
  isBlocked: boolean;
}

function StatusBadge({ clip, isBlocked, uploadPercent }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation(['recorder', 'domain']);
  const getAppearance = () => {
    if (clip.status === 'failed')
      return ['error', CircleAlert, t('domain:statuses.failed')] as const;
    if (clip.status !== 'saved') return ['neutral', Ellipsis, t('clips.saving')] as const;
    if (clip.isUploaded) return ['success', Check, t('domain:statuses.saved')] as const;
    if (isBlocked) return ['error', CircleAlert, t('clips.notUploaded')] as const;
    if (uploadPercent === null) return ['neutral', Clock, t('clips.waiting')] as const;
    return ['neutral', CloudUpload, t('clips.uploading', { percent: uploadPercent })] as const;
  };
  const [tone, icon, label] = getAppearance();
  return (
    <Badge tone={tone} icon={icon}>
      {label}
    </Badge>
  );
}

function BlockedUpload({ clip, dayKey }: { clip: Clip; dayKey: string }): ReactElement {
  const { t, i18n } = useTranslation(['recorder', 'common']);
  const { index } = useRecorder();
  const { eventId, code, rejection } = clip;
  return (
    <div className={styles.blocked}>
      <p>
        {rejection
          ? getErrorMessage({ code: rejection, message: '' }, i18n)
          : t('clips.otherWorkstation')}
      </p>
      <Button icon={Download} onClick={() => void downloadVideo(eventId, `${code}_${dayKey}.mp4`)}>
        {t('clips.saveFile')}
      </Button>
      {rejection && (
        <Button variant="plain" onClick={() => void index.update(eventId, { rejection: null })}>
          {t('common:retry')}
        </Button>
      )}
    </div>
  );
}

async function downloadVideo(eventId: string, fileName: string): Promise<void> {
  const url = URL.createObjectURL(await readVideoFile(eventId));
  downloadFile(url, fileName);
  URL.revokeObjectURL(url);
}
