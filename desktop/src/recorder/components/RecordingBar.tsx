import { clsx } from 'clsx';
import { CircleAlert, CircleStop, Copy, ScanBarcode, TimerReset } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/i18n/formatDuration';

import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CodeLabel } from '../../ui/CodeLabel';
import { UserText } from '../../ui/UserText';
import type { Clip } from '../clips/clip';
import type { Span } from '../clips/timeline';
import { useObservable } from '../useObservable';
import { useRecorder } from './RecorderContext';
import styles from './RecordingBar.module.css';
import { useLocalTime } from './useLocalTime';
import { useOpenClip } from './useOpenClip';

const LIMIT_WARNING_MS = 30_000;

export function RecordingBar(): ReactElement {
  const openClip = useOpenClip();
  return openClip ? <ActiveBar {...openClip} /> : <IdleBar />;
}

function ActiveBar({ clip, span }: { clip: Clip; span: Span }): ReactElement {
  const { t } = useTranslation(['recorder', 'domain']);
  const { clipRecorder, installation } = useRecorder();
  const maxLengthMs = useObservable(installation).account.maxClipLengthSec * 1000;
  const now = useLocalTime();
  const remainingMs = span.limitAt - now;
  const isNearLimit = remainingMs <= Math.min(LIMIT_WARNING_MS, maxLengthMs / 2);

  return (
    <>
      {isNearLimit && <LimitWarning remainingMs={remainingMs} />}
      <Card aria-label={t('domain:statuses.recording')} className={styles.bar}>
        <span className={styles.dot} />
        <span role="timer" className={styles.elapsed}>
          {formatDuration((now - span.scannedAt) / 1000)}
        </span>
        <div className={styles.details}>
          <CodeLabel code={clip.code} isHighlighted />
          {clip.isDuplicate && (
            <Badge tone="warning" icon={Copy}>
              {t('domain:duplicate')}
            </Badge>
          )}
          <span className={styles.secondary}>
            {t(`domain:commandTypes.${clip.commandType}`)}
            {clip.userName && <UserText>{` · ${clip.userName}`}</UserText>}
          </span>
        </div>
        <Button
          variant="primary"
          size="large"
          icon={CircleStop}
          onClick={() => clipRecorder.stopOpenClip()}
        >
          {t('domain:stopRecording')}
        </Button>
      </Card>
    </>
  );
}

function LimitWarning({ remainingMs }: { remainingMs: number }): ReactElement {
  const { t } = useTranslation('recorder');
  const { clipRecorder, playTone } = useRecorder();
  useEffect(() => playTone('error'), [playTone]);
  return (
    <Banner
      tone="warning"
      title={t('limit.title', { time: formatDuration(Math.ceil(remainingMs / 1000)) })}
      action={
        <Button icon={TimerReset} onClick={() => clipRecorder.extendOpenClip()}>
          {t('limit.continue')}
        </Button>
      }
    >
      {t('limit.message')}
    </Banner>
  );
}

/** Until the next scan, it says so if the last parcel's video is missing or incomplete. */
function IdleBar(): ReactElement {
  const { t } = useTranslation(['recorder', 'domain']);
  const { index, camera } = useRecorder();
  const lastClip = useObservable(index.clips).at(-1);
  const canRecord = useObservable(camera.state).stream !== null;

  if (lastClip?.failureReason || lastClip?.video?.isPartial) {
    const { code, failureReason } = lastClip;
    return (
      <Card role="alert" className={clsx(styles.bar, styles.failed)}>
        <CircleAlert size={28} />
        <div className={styles.message}>
          <h2>{t(failureReason ? 'idle.noVideo' : 'idle.partialVideo', { code })}</h2>
          <p>{t('idle.scanAgain')}</p>
        </div>
      </Card>
    );
  }
  return (
    <Card className={styles.bar}>
      <ScanBarcode size={28} />
      <div className={styles.message}>
        <h2>{t(canRecord ? 'idle.ready' : 'idle.notReady')}</h2>
        <p className={styles.secondary}>{t(canRecord ? 'idle.readyHint' : 'idle.notReadyHint')}</p>
      </div>
    </Card>
  );
}
