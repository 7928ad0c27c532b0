import { Camera, Settings } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/Button';
import { LanguagePicker } from '../../ui/LanguagePicker';
import { PageHeader } from '../../ui/PageHeader';
import { Select } from '../../ui/Select';
import { UserText } from '../../ui/UserText';
import { useObservable } from '../useObservable';
import { CommandBarcodesDialog } from './CommandBarcodesDialog';
import { useRecorder } from './RecorderContext';
import styles from './RecorderHeader.module.css';
import { SettingsDialog } from './SettingsDialog';

export function RecorderHeader({ isRecording }: { isRecording: boolean }): ReactElement {
  const { t } = useTranslation(['recorder', 'common']);
  const { installation, connection } = useRecorder();
  const { workstation } = useObservable(installation);
  const isConnected = useObservable(connection.isConnected);
  const [dialog, setDialog] = useState<'settings' | 'barcodes' | null>(null);
  const closeDialog = (): void => setDialog(null);

  return (
    <>
      <PageHeader
        title={<UserText>{workstation.name}</UserText>}
        status={
          <p role="status" className={styles.connection} data-connected={isConnected}>
            {isConnected ? t('connected') : t('common:noConnection')}
          </p>
        }
      >
        <CameraPicker disabled={isRecording} />
        <LanguagePicker />
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onClick={() => setDialog('settings')}
        />
      </PageHeader>
      {dialog === 'settings' && (
        <SettingsDialog
          isRecording={isRecording}
          onShowBarcodes={() => setDialog('barcodes')}
          onClose={closeDialog}
        />
      )}
      {dialog === 'barcodes' && <CommandBarcodesDialog onClose={closeDialog} />}
    </>
  );
}

/** Disabled while recording, since a clip can't continue on another camera. */
function CameraPicker({ disabled }: { disabled: boolean }): ReactElement | null {
  const { t } = useTranslation('recorder');
  const { camera, settings } = useRecorder();
  const devices = useObservable(camera.devices);
  const { stream } = useObservable(camera.state);
  const cameraSettings = useObservable(settings.camera);
  if (devices.length === 0) return null;

  const selectedId = cameraSettings.deviceId ?? stream?.getVideoTracks()[0]?.getSettings().deviceId;
  const options = devices.map(({ deviceId, label }) => ({ value: deviceId, label }));
  const selected = options.find(({ value }) => value === selectedId);
  return (
    <Select
      label={t('camera.label')}
      isLabelHidden
      icon={Camera}
      className={styles.cameraPicker}
      disabled={disabled}
      value={selected?.value ?? ''}
      options={selected ? options : [{ value: '', label: t('camera.choose') }, ...options]}
      onChange={(deviceId) => settings.camera.set({ ...cameraSettings, deviceId })}
    />
  );
}
