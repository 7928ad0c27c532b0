import { BellOff, VideoOff } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkstationFault } from '@/api/types';

import { Button } from '../../ui/Button';
import styles from './CameraFaultAlarm.module.css';
import { useRecorder } from './RecorderContext';

const ALARM_INTERVAL_MS = 5000;

/** Replaces the preview, and repeats the error tone until someone silences it. */
export function CameraFaultAlarm({ fault }: { fault: WorkstationFault }): ReactElement {
  const { t } = useTranslation('recorder');
  const { playTone } = useRecorder();
  const [isSilenced, setIsSilenced] = useState(false);

  useEffect(() => {
    if (isSilenced) return;
    playTone('error');
    const timer = setInterval(() => playTone('error'), ALARM_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSilenced, playTone]);

  return (
    <div role="alert" className={styles.alarm}>
      <VideoOff size={56} />
      <h2 className={styles.title}>{t(`faults.${fault}.title`)}</h2>
      <p className={styles.message}>{t(`faults.${fault}.message`)}</p>
      {!isSilenced && (
        <Button icon={BellOff} onClick={() => setIsSilenced(true)}>
          {t('silenceAlarm')}
        </Button>
      )}
    </div>
  );
}
