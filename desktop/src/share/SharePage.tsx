import { Clock, CloudOff, Link2Off, Unlink } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, isRetryableError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';

import { BrandHeader } from '../ui/BrandHeader';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';
import { SharedVideoView } from './SharedVideoView';
import styles from './SharePage.module.css';
import { useSharedVideo } from './useSharedVideo';

const REASON_ICONS = { share_link_expired: Clock, share_link_revoked: Link2Off, not_found: Unlink };

export function SharePage({ token }: { token: string }): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const { video, error, refresh } = useSharedVideo(token);
  return (
    <div className={styles.page}>
      <title>{`${video?.code ?? t('title')} · ${t('common:appName')}`}</title>
      <BrandHeader />
      {video ? (
        <SharedVideoView video={video} onPlaybackError={refresh} />
      ) : (
        <main className={styles.status} aria-busy={!error}>
          {error ? (
            <Card className={styles.statusCard}>
              <LinkError error={error} onRetry={refresh} />
            </Card>
          ) : (
            <Spinner size={32} />
          )}
        </main>
      )}
    </div>
  );
}

function LinkError({ error, onRetry }: { error: ApiError; onRetry: () => void }): ReactElement {
  const { t, i18n } = useTranslation(['share', 'common']);
  if (isRetryableError(error)) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('common:loadFailed')}
        message={getErrorMessage(error, i18n)}
        action={<Button onClick={onRetry}>{t('common:retry')}</Button>}
      />
    );
  }
  const { code } = error;
  const reason =
    code === 'share_link_expired' || code === 'share_link_revoked' ? code : 'not_found';
  return (
    <EmptyState
      icon={REASON_ICONS[reason]}
      title={t(`unavailable.${reason}.title`)}
      message={t(`unavailable.${reason}.message`)}
    />
  );
}
