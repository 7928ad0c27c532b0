import JsBarcode from 'jsbarcode';
import { Printer } from 'lucide-react';
import { useEffect, useRef, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import {
  BARCODE_COMMANDS,
  COMMAND_BARCODES,
  type BarcodeCommand,
} from '../scanner/commandBarcodes';
import styles from './CommandBarcodesDialog.module.css';

export function CommandBarcodesDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('recorder');
  const printButton = (
    <Button variant="primary" icon={Printer} onClick={() => window.print()}>
      {t('barcodes.print')}
    </Button>
  );
  return (
    <Dialog title={t('barcodes.title')} onClose={onClose} actions={printButton}>
      <p className={styles.hint}>{t('barcodes.hint')}</p>
      <BarcodeSheet />
      {createPortal(
        <div className={styles.printout}>
          <h1>{t('barcodes.title')}</h1>
          <BarcodeSheet />
        </div>,
        document.body,
      )}
    </Dialog>
  );
}

function BarcodeSheet(): ReactElement {
  const { t } = useTranslation(['recorder', 'domain']);
  const getLabel = (command: BarcodeCommand): string => {
    if (command === 'stop') return t('domain:stopRecording');
    if (command === 'continue') return t('limit.continue');
    return t(`domain:commandTypes.${command}`);
  };
  return (
    <div className={styles.sheet}>
      {BARCODE_COMMANDS.map((command) => (
        <figure key={command}>
          <Barcode text={COMMAND_BARCODES[command]} />
          <figcaption>{getLabel(command)}</figcaption>
        </figure>
      ))}
    </div>
  );
}

function Barcode({ text }: { text: string }): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  useEffect(() => {
    const options = { format: 'CODE128', width: 2, height: 44, margin: 0, displayValue: false };
    JsBarcode(imageRef.current, text, options);
  }, [text]);
  return <img ref={imageRef} alt={text} />;
}
