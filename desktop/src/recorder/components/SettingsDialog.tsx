import { Barcode, MonitorCog, Search } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LinkButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Select } from '../../ui/Select';
import { QUALITY_PRESETS, type Quality } from '../capture/quality';
import { SEARCH_URL, SETUP_URL } from '../urls';
import { useObservable } from '../useObservable';
import { useRecorder } from './RecorderContext';
import styles from './SettingsDialog.module.css';

const QUALITIES = Object.keys(QUALITY_PRESETS) as Quality[];

interface SettingsDialogProps {
  isRecording: boolean;
  onShowBarcodes: () => void;
  onClose: () => void;
}

export function SettingsDialog({
  isRecording,
  onShowBarcodes,
  onClose,
}: SettingsDialogProps): ReactElement {
  const { t } = useTranslation('recorder');
  const { settings } = useRecorder();
  const cameraSettings = useObservable(settings.camera);
  const isSoundOn = useObservable(settings.isSoundOn);

  return (
    <Dialog title={t('settings.title')} onClose={onClose}>
      <Select
        label={t('settings.quality')}
        hint={t(isRecording ? 'settings.qualityLocked' : 'settings.qualityHint')}
        disabled={isRecording}
        value={cameraSettings.quality}
        options={QUALITIES.map((value) => ({ value, label: t(`settings.qualities.${value}`) }))}
        onChange={(quality) => settings.camera.set({ ...cameraSettings, quality })}
      />
      <label className={styles.checkbox}>
        <input
          type="checkbox"
          checked={isSoundOn}
          onChange={(event) => settings.isSoundOn.set(event.target.checked)}
        />
        {t('settings.sound')}
      </label>
      <div className={styles.links}>
        <Button variant="plain" icon={Barcode} onClick={onShowBarcodes}>
          {t('barcodes.title')}
        </Button>
        {/* Another tab, so that this one keeps recording. */}
        <LinkButton variant="plain" icon={Search} href={SEARCH_URL} target="_blank">
          {t('searchVideos')}
        </LinkButton>
        <LinkButton variant="plain" icon={MonitorCog} href={SETUP_URL}>
          {t('settings.changeWorkstation')}
        </LinkButton>
      </div>
    </Dialog>
  );
}
