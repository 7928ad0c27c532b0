import { Download, Link, Lock, Scissors } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayableScan } from '@/core/videoAvailability';
import { formatBytes } from '@/i18n/formatBytes';

import { Button, LinkButton } from '../../ui/Button';
import { useStartExport } from '../exports/ExportsProvider';
import { HoldDialog } from './HoldDialog';
import { MarketplaceDialog } from './MarketplaceDialog';
import styles from './ScanDetailView.module.css';
import { ShareLinksDialog } from './ShareLinksDialog';

interface VideoActionsProps {
  scan: PlayableScan;
  /** Whether Save video is the page's main action. */
  isPrimary: boolean;
}

export function VideoActions({ scan, isPrimary }: VideoActionsProps): ReactElement {
  const { t } = useTranslation(['claims', 'search']);
  const startExport = useStartExport();
  const [dialog, setDialog] = useState<'marketplace' | 'links' | 'hold' | null>(null);
  const dialogProps = { scan, onClose: () => setDialog(null) };
  const { original, hold } = scan.video;

  return (
    <div className={styles.actions}>
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon={Download}
        title={t('save.labeledMessage')}
        onClick={() =>
          startExport(`${t('save.title')} · ${scan.code}`, { scanId: scan.id, kind: 'labeled' })
        }
      >
        {t('save.title')}
      </Button>
      <Button icon={Scissors} onClick={() => setDialog('marketplace')}>
        {t('marketplace.title')}
      </Button>
      <Button icon={Link} onClick={() => setDialog('links')}>
        {t('links.title')}
      </Button>
      <Button icon={Lock} onClick={() => setDialog('hold')}>
        {t(hold ? 'search:detail.editHold' : 'hold.submit')}
      </Button>
      <LinkButton href={original.url} download title={t('save.originalMessage')}>
        {t('search:detail.original', { size: formatBytes(original.sizeBytes) })}
      </LinkButton>
      {dialog === 'marketplace' && <MarketplaceDialog {...dialogProps} />}
      {dialog === 'links' && <ShareLinksDialog {...dialogProps} />}
      {dialog === 'hold' && <HoldDialog {...dialogProps} />}
    </div>
  );
}
