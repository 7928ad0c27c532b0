import { clsx } from 'clsx';
import { Maximize2, Minimize2, Radio, X } from 'lucide-react';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import type { LiveFeed } from './LiveReceiver';
import styles from './LiveViewer.module.css';

interface LiveTileProps {
  feed: LiveFeed;
  onEnd: () => void;
}

export function LiveTile({ feed: { stream, userName }, onEnd }: LiveTileProps): ReactElement {
  const { t } = useTranslation('live');
  const videoRef = useRef<HTMLVideoElement>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isEnlarged, setIsEnlarged] = useState(false);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <section
      aria-label={t('viewer.label', { name: userName })}
      className={clsx(styles.tile, isEnlarged && styles.enlarged)}
    >
      <header className={styles.header}>
        {isPlaying ? <Radio size={18} className={styles.liveIcon} /> : <Spinner />}
        <span role="status" className={styles.title}>
          {t(isPlaying ? 'viewer.live' : 'viewer.connecting', { name: userName })}
        </span>
        <IconButton
          variant="plain"
          icon={isEnlarged ? Minimize2 : Maximize2}
          label={t(isEnlarged ? 'viewer.shrink' : 'viewer.enlarge')}
          onClick={() => setIsEnlarged(!isEnlarged)}
        />
        <IconButton variant="plain" icon={X} label={t('viewer.end')} onClick={onEnd} />
      </header>
      <video
        ref={videoRef}
        className={styles.video}
        autoPlay
        muted
        playsInline
        onPlaying={() => setIsPlaying(true)}
      />
    </section>
  );
}
