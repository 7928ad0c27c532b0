import { CloudOff } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';
import styles from './QueryContent.module.css';

interface QueryContentProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** False if another part of the page already says when the server is unreachable. */
  hasStaleNotice?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. Old data stays, under a notice. */
export function QueryContent<Data>(props: QueryContentProps<Data>): ReactElement {
  const { query, hasStaleNotice = true, children } = props;
  const { t, i18n } = useTranslation(['common', 'search']);
  const { currentData, error, isFetching, refetch } = query;
  const retryButton = (
    <Button isBusy={isFetching} onClick={() => refetch()}>
      {t('retry')}
    </Button>
  );

  if (currentData !== undefined) {
    return (
      <>
        {hasStaleNotice && error !== undefined && (
          <Banner tone="warning" icon={CloudOff} action={retryButton}>
            {t('search:list.stale')}
          </Banner>
        )}
        {children(currentData)}
      </>
    );
  }
  if (error !== undefined) {
    const message = getErrorMessage(error, i18n);
    return (
      <EmptyState icon={CloudOff} title={t('loadFailed')} message={message} action={retryButton} />
    );
  }
  return (
    <div role="progressbar" aria-label={t('loading')} className={styles.loading}>
      <Spinner size={28} />
    </div>
  );
}
