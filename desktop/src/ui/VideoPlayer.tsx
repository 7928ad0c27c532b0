import { Gauge, VideoOff } from 'lucide-react';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Select } from './Select';
import styles from './VideoPlayer.module.css';

const SPEED_OPTIONS = ['0.25', '0.5', '1', '2', '4', '8'].map((value) => ({
  value,
  label: `${value}×`,
}));

interface VideoPlayerProps {
  videoRef: RefObject<HTMLVideoElement | null>;
  /** The latest signed URL. Playback moves to it only when the one in use stops working. */
  url: string;
  code: string;
  autoPlay?: boolean;
  onError?: () => void;
  /** Shown below the picture, before the speed. */
  caption?: ReactNode;
  /** Controls after the speed. */
  children?: ReactNode;
}

/** The browser's player, which seeks and goes full screen, with a speed control in reach. */
export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  const { videoRef, url, code, autoPlay, onError, caption, children } = props;
  const { t } = useTranslation(['desktop', 'common', 'orders']);
  const [sourceUrl, setSourceUrl] = useState(url);
  const [hasFailed, setHasFailed] = useState(false);
  const [speed, setSpeed] = useState('1');
  const resumeTimeSec = useRef(0);

  function handleError(video: HTMLVideoElement): void {
    resumeTimeSec.current = video.currentTime;
    setHasFailed(url === sourceUrl);
    setSourceUrl(url);
    onError?.();
  }

  function restorePlayback(video: HTMLVideoElement): void {
    video.currentTime = resumeTimeSec.current;
    video.playbackRate = Number(speed);
  }

  function changeSpeed(value: string): void {
    setSpeed(value);
    if (videoRef.current) videoRef.current.playbackRate = Number(value);
  }

  return (
    <figure className={styles.player}>
      {hasFailed ? (
        <VideoPlaceholder>
          <EmptyState
            icon={VideoOff}
            title={t('orders:video.loadFailed')}
            action={<Button onClick={() => setHasFailed(false)}>{t('common:retry')}</Button>}
          />
        </VideoPlaceholder>
      ) : (
        <video
          ref={videoRef}
          className={styles.video}
          src={sourceUrl}
          aria-label={t('player.label', { code })}
          autoPlay={autoPlay}
          controls
          // The browser's own menu would save the file unlabeled, and offer other speeds.
          controlsList="nodownload noplaybackrate"
          muted
          playsInline
          onLoadedMetadata={(event) => restorePlayback(event.currentTarget)}
          onError={(event) => handleError(event.currentTarget)}
        />
      )}
      <figcaption className={styles.toolbar}>
        <div className={styles.caption}>{caption}</div>
        <Select
          label={t('player.speed')}
          isLabelHidden
          icon={Gauge}
          value={speed}
          options={SPEED_OPTIONS}
          onChange={changeSpeed}
        />
        {children}
      </figcaption>
    </figure>
  );
}

/** Takes a video's space while there is none to play. */
export function VideoPlaceholder({ children }: { children?: ReactNode }): ReactElement {
  return <div className={styles.placeholder}>{children}</div>;
}
