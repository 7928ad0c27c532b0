import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable } from '../useObservable';
import { CameraPreview } from './CameraPreview';
import { CheckInCard } from './CheckInCard';
import { ClipList } from './ClipList';
import { Notices } from './Notices';
import { useRecorder } from './RecorderContext';
import { RecorderHeader } from './RecorderHeader';
import styles from './RecorderPage.module.css';
import { RecordingBar } from './RecordingBar';
import { ScanForm } from './ScanForm';
import { useOpenClip } from './useOpenClip';

export function RecorderPage(): ReactElement {
  const { t } = useTranslation();
  const { workstation } = useObservable(useRecorder().installation);
  const isRecording = useOpenClip() !== null;

  useEffect(() => {
    if (!isRecording) return;
    const confirmUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [isRecording]);

  return (
    <div className={styles.page}>
      <title>{`${workstation.name} · ${t('appName')}`}</title>
      <RecorderHeader isRecording={isRecording} />
      <div className={styles.columns}>
        <main className={styles.column}>
          <Notices />
          <CameraPreview isRecording={isRecording} />
          <RecordingBar />
        </main>
        <aside className={styles.column}>
          <CheckInCard />
          <ScanForm />
          <ClipList />
        </aside>
      </div>
    </div>
  );
}
