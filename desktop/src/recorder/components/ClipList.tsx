import { Clapperboard } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useDateFormatter } from '../../useDateFormatter';
import { isAwaitingUpload } from '../clips/clip';
import { useObservable } from '../useObservable';
import styles from './ClipList.module.css';
import { ClipRow } from './ClipRow';
import { useRecorder } from './RecorderContext';
import { useOpenClip } from './useOpenClip';

const RECENT_CLIP_COUNT = 30;

export function ClipList(): ReactElement {
  const { t } = useTranslation('recorder');
  const { index, installation, uploader } = useRecorder();
  const { workstation, account } = useObservable(installation);
  const progress = useObservable(uploader.progress);
  const dateFormatter = useDateFormatter(account.timeZone);
  const openClip = useOpenClip()?.clip;
  const clips = useObservable(index.clips).filter((clip) => clip !== openClip);
  const waitingCount = clips.filter(isAwaitingUpload).length;

  // A video that won't upload stays listed, since it can be saved only from here.
  const rows = clips
    .toReversed()
    .map((clip) => ({ clip, isForeign: clip.workstationId !== workstation.id }))
    .filter(
      ({ clip, isForeign }, rowIndex) =>
        rowIndex < RECENT_CLIP_COUNT || (isAwaitingUpload(clip) && (isForeign || clip.rejection)),
    );

  return (
    <Card aria-label={t('clips.title')} className={styles.card}>
      {rows.length === 0 ? (
        <EmptyState icon={Clapperboard} title={t('clips.empty')} />
      ) : (
        <ul className={styles.list}>
          {rows.map(({ clip, isForeign }) => (
            <ClipRow
              key={clip.eventId}
              clip={clip}
              isForeign={isForeign}
              uploadPercent={progress?.eventId === clip.eventId ? progress.percent : null}
              dateFormatter={dateFormatter}
            />
          ))}
        </ul>
      )}
      {waitingCount > 1 && (
        <p className={styles.footer}>{t('clips.waitingCount', { count: waitingCount })}</p>
      )}
    </Card>
  );
}
