import { Play } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanEvent } from '@/api/types';
import { getVideoAvailability } from '@/core/videoAvailability';
import { formatDuration } from '@/i18n/formatDuration';

import { CodeLabel } from '../../ui/CodeLabel';
import { UserText } from '../../ui/UserText';
import { useAccountDates } from '../useAccountDates';
import { ScanBadges } from './ScanBadges';
import styles from './ScanRow.module.css';
import { VIDEO_APPEARANCES } from './videoAppearances';

interface ScanRowProps {
  scan: ScanEvent;
  isSelected?: boolean;
  onSelect: (scanId: string) => void;
}

export function ScanRow({ scan, isSelected, onSelect }: ScanRowProps): ReactElement {
  const { t } = useTranslation('domain');
  const { formatDayTime } = useAccountDates();
  return (
    <li className={styles.item}>
      <button
        type="button"
        className={styles.row}
        aria-current={isSelected}
        onClick={() => onSelect(scan.id)}
      >
        <Thumbnail scan={scan} />
        <span className={styles.text}>
          <CodeLabel code={scan.code} />
          <span className={styles.detail}>
            {t(`commandTypes.${scan.commandType}`)} · {formatDayTime(scan.createdAt)}
          </span>
          <span className={styles.lastLine}>
            <span className={styles.detail}>
              <UserText>{scan.userName ?? scan.workstationName}</UserText>
            </span>
            <ScanBadges scan={scan} />
          </span>
        </span>
      </button>
    </li>
  );
}

function Thumbnail({ scan }: { scan: ScanEvent }): ReactElement {
  const { thumbnailUrl, videoDurationSec } = scan;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const availability = getVideoAvailability(scan);
  const Icon = availability === 'available' ? Play : VIDEO_APPEARANCES[availability].icon;
  return (
    <span className={styles.thumbnail}>
      {thumbnailUrl && thumbnailUrl !== failedUrl ? (
        <img src={thumbnailUrl} alt="" loading="lazy" onError={() => setFailedUrl(thumbnailUrl)} />
      ) : (
        <Icon size={20} />
      )}
      {availability === 'available' && videoDurationSec !== null && (
        <span className={styles.duration}>{formatDuration(videoDurationSec)}</span>
      )}
    </span>
  );
}
