import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { Download } from 'lucide-react';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBytes } from '@/i18n/formatBytes';
import { formatDuration } from '@/i18n/formatDuration';
import { resolveTimeZone } from '@/i18n/resolveTimeZone';

import { Banner } from '../ui/Banner';
import { LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { CodeLabel } from '../ui/CodeLabel';
import { Fact, FactList } from '../ui/FactList';
import { VideoPlayer } from '../ui/VideoPlayer';
import { useDateFormatter } from '../useDateFormatter';
import styles from './SharePage.module.css';
import type { SharedVideo } from './useSharedVideo';

interface SharedVideoViewProps {
  video: SharedVideo;
  onPlaybackError: () => void;
}

export function SharedVideoView({ video, onPlaybackError }: SharedVideoViewProps): ReactElement {
  const { t } = useTranslation(['share', 'domain', 'orders']);
  const { formatDate } = useDateFormatter(video.timeZone);
  const videoRef = useRef<HTMLVideoElement>(null);
  const { code, download } = video;
  const scannedAt = new TZDate(video.scannedAt, resolveTimeZone(video.timeZone));
  return (
    <main className={styles.content}>
      <h1 className={styles.heading}>
        <span className={styles.subject}>{t('title')}</span>
        <CodeLabel code={code} isHighlighted />
      </h1>
      <VideoPlayer
        videoRef={videoRef}
        url={download.url}
        code={code}
        onError={onPlaybackError}
        caption={
          <p className={styles.expiry}>{t('expiry', { date: formatDate(video.expiresAt) })}</p>
        }
      />
      <Card className={styles.facts}>
        {video.isPartial && (
          <Banner tone="warning" title={t('domain:partialVideo')}>
            {t('orders:video.partial')}
          </Banner>
        )}
        <FactList>
          <Fact label={t('scanType')}>{t(`domain:commandTypes.${video.commandType}`)}</Fact>
          <Fact label={t('scannedAt')}>
            {/* In the format of the time in the picture, so that the two can be compared. */}
            {format(scannedAt, 'yyyy-MM-dd HH:mm:ss xxx')}
          </Fact>
          <Fact label={t('duration')}>{formatDuration(Math.round(video.durationSec))}</Fact>
          <Fact label={t('hash')} hint={t('hashHint')}>
            {video.sha256}
          </Fact>
        </FactList>
        <LinkButton variant="primary" size="large" icon={Download} href={download.url} download>
          {t('download', { size: formatBytes(download.sizeBytes) })}
        </LinkButton>
      </Card>
    </main>
  );
}
