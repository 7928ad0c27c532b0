import { Check, Copy, Link } from 'lucide-react';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCreateShareLinkMutation,
  useGetShareLinksQuery,
  useRevokeShareLinkMutation,
} from '@/api/endpoints/claimsApi';
import { getErrorMessage } from '@/api/getErrorMessage';
import type { ShareLink } from '@/api/types';
import { DEFAULT_SHARE_LIFETIME_DAYS, SHARE_LIFETIMES_DAYS } from '@/core/claimLimits';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Select } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import { QueryContent } from '../QueryContent';
import { useAccountDates } from '../useAccountDates';
import { ConfirmDialog } from './ConfirmDialog';
import type { VideoDialogProps } from './dialogProps';
import styles from './dialogs.module.css';

export function ShareLinksDialog({ scan, onClose }: VideoDialogProps): ReactElement {
  const { t, i18n } = useTranslation(['claims', 'search']);
  const linksQuery = useGetShareLinksQuery({ scan }, { refetchOnMountOrArgChange: true });
  const [createLink, { isLoading, error }] = useCreateShareLinkMutation();
  const [revokeLink] = useRevokeShareLinkMutation();
  const [lifetimeDays, setLifetimeDays] = useState(DEFAULT_SHARE_LIFETIME_DAYS);
  const [linkToRevoke, setLinkToRevoke] = useState<ShareLink | null>(null);

  if (linkToRevoke) {
    return (
      <ConfirmDialog
        title={t('links.revokeTitle')}
        message={t('links.revokeMessage')}
        confirmLabel={t('links.revoke')}
        action={() => revokeLink({ scan, linkId: linkToRevoke.id }).unwrap()}
        onClose={() => setLinkToRevoke(null)}
      />
    );
  }

  return (
    <Dialog title={t('links.title')} onClose={onClose}>
      <p className={styles.message}>{t('links.message')}</p>
      <div className={styles.row}>
        <Select
          label={t('links.lifetime')}
          value={String(lifetimeDays)}
          options={SHARE_LIFETIMES_DAYS.map((count) => ({
            value: String(count),
            label: t('links.days', { count }),
          }))}
          onChange={(value) => setLifetimeDays(Number(value))}
        />
        <Button
          variant="primary"
          icon={Link}
          isBusy={isLoading}
          onClick={() => createLink({ scan, lifetimeDays })}
        >
          {t('search:links.create')}
        </Button>
      </div>
      {error && <Banner tone="error">{getErrorMessage(error, i18n)}</Banner>}
      <QueryContent query={linksQuery}>
        {(links) =>
          links.length > 0 && (
            <section className={styles.links}>
              <h3>{t('links.activeTitle')}</h3>
              {links.map((link) => (
                <LinkRow key={link.id} link={link} onRevoke={() => setLinkToRevoke(link)} />
              ))}
            </section>
          )
        }
      </QueryContent>
    </Dialog>
  );
}

function LinkRow({ link, onRevoke }: { link: ShareLink; onRevoke: () => void }): ReactElement {
  const { t } = useTranslation(['claims', 'search']);
  const { formatDate } = useAccountDates();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isCopied, setIsCopied] = useState(false);

  async function copyLink(): Promise<void> {
    // If the browser refuses the clipboard, the address is at least ready for Ctrl+C.
    inputRef.current?.select();
    await navigator.clipboard.writeText(link.url);
    setIsCopied(true);
  }

  return (
    <div>
      <div className={styles.row}>
        <TextField
          ref={inputRef}
          label={t('search:links.address')}
          isLabelHidden
          readOnly
          value={link.url}
        />
        <Button icon={isCopied ? Check : Copy} onClick={copyLink}>
          {t(isCopied ? 'links.copied' : 'links.copy')}
        </Button>
      </div>
      <div className={styles.linkDetail}>
        <p className={styles.message}>
          {t('links.expiry', { date: formatDate(link.expiresAt) })} · {link.userName}
        </p>
        <Button variant="danger" onClick={onRevoke}>
          {t('links.revoke')}
        </Button>
      </div>
    </div>
  );
}
