import { ScanBarcode, Tag } from 'lucide-react';
import { useRef, useState, type ReactElement, type SubmitEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMAND_TYPES } from '@/core/commandTypes';

import { Select } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import type { ScanRefusal } from '../scanner/DesktopScanner';
import { useUsbScanner } from '../../usbScanner/useUsbScanner';
import { useObservable } from '../useObservable';
import { useRecorder } from './RecorderContext';
import styles from './ScanForm.module.css';

export function ScanForm(): ReactElement {
  const { t } = useTranslation(['recorder', 'domain']);
  const { scanner, settings } = useRecorder();
  const commandType = useObservable(settings.commandType);
  const inputRef = useRef<HTMLInputElement>(null);
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<ScanRefusal | null>(null);

  /** Leaves the field, since an input method rewrites a scanner's keys while it has the focus. */
  const resetField = (): void => {
    inputRef.current?.blur();
    setText('');
  };

  useUsbScanner((scannedText) => {
    setRefusal(scanner.submit(scannedText));
    resetField();
  });

  const submitTypedCode = (event: SubmitEvent): void => {
    event.preventDefault();
    const result = scanner.submit(text);
    setRefusal(result);
    if (!result) resetField();
  };

  const describeRefusal = (reason: ScanRefusal): string =>
    reason === 'not_recording' ? t('scan.notRecording') : t(`domain:codeRejections.${reason}`);

  return (
    <form className={styles.form} onSubmit={submitTypedCode}>
      <Select
        label={t('scan.commandType')}
        isLabelHidden
        icon={Tag}
        value={commandType}
        options={COMMAND_TYPES.map((value) => ({
          value,
          label: t(`domain:commandTypes.${value}`),
        }))}
        onChange={(value) => settings.commandType.set(value)}
      />
      <TextField
        ref={inputRef}
        label={t('scan.code')}
        isLabelHidden
        placeholder={t('scan.code')}
        icon={ScanBarcode}
        autoComplete="off"
        spellCheck={false}
        value={text}
        error={refusal ? describeRefusal(refusal) : undefined}
        onChange={(event) => {
          setText(event.target.value);
          setRefusal(null);
        }}
      />
    </form>
  );
}
