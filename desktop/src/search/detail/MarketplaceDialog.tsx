import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDefaultTrim,
  getMaxTrimEnd,
  moveTrimEnd,
  moveTrimStart,
  type TrimRange,
} from '@/core/trim';
import { formatDuration } from '@/i18n/formatDuration';

import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useStartExport } from '../exports/ExportsProvider';
import type { VideoDialogProps } from './dialogProps';
import styles from './dialogs.module.css';

const HANDLES = [
  { name: 'start', field: 'startSec', move: moveTrimStart },
  { name: 'end', field: 'endSec', move: moveTrimEnd },
] as const;

export function MarketplaceDialog({ scan, onClose }: VideoDialogProps): ReactElement {
  const { t } = useTranslation(['claims', 'common', 'desktop']);
  const startExport = useStartExport();
  const videoRef = useRef<HTMLVideoElement>(null);
  const { url, durationSec } = scan.video;
  const maxSec = getMaxTrimEnd(durationSec);
  const [range, setRange] = useState(() => getDefaultTrim(durationSec));
  const toPercentage = (seconds: number): string => `${(seconds / maxSec) * 100}%`;

  function changeRange(newRange: TrimRange, previewSec: number): void {
    setRange(newRange);
    if (videoRef.current) videoRef.current.currentTime = previewSec;
  }

  function submit(): void {
    const title = `${t('marketplace.title')} · ${scan.code}`;
    startExport(title, { scanId: scan.id, kind: 'marketplace', ...range });
    onClose();
  }

  const duration = formatDuration(range.endSec - range.startSec);
  return (
    <Dialog
      title={t('marketplace.title')}
      isWide
      onClose={onClose}
      actions={
        <>
          <Button onClick={onClose}>{t('common:cancel')}</Button>
          <Button variant="primary" onClick={submit}>
            {t('marketplace.submit', { duration })}
          </Button>
        </>
      }
    >
      <p className={styles.message}>{t('marketplace.message')}</p>
      <video
        ref={videoRef}
        className={styles.preview}
        src={url}
        aria-label={t('desktop:player.label', { code: scan.code })}
        muted
      />
      <div className={styles.trim}>
        <div className={styles.track}>
          <div
            className={styles.selection}
            style={{
              left: toPercentage(range.startSec),
              right: toPercentage(maxSec - range.endSec),
            }}
          />
        </div>
        {HANDLES.map(({ name, field, move }) => (
          <input
            key={name}
            type="range"
            aria-label={t(`marketplace.${name}`)}
            aria-valuetext={formatDuration(range[field])}
            max={maxSec}
            value={range[field]}
            onChange={({ target }) => {
              const newRange = move(range, target.valueAsNumber, durationSec);
              changeRange(newRange, newRange[field]);
            }}
          />
        ))}
      </div>
      <p aria-hidden className={styles.trimTimes}>
        {HANDLES.map(({ name, field }) => (
          <span key={name}>
            {t(`marketplace.${name}`)} {formatDuration(range[field])}
          </span>
        ))}
      </p>
    </Dialog>
  );
}
