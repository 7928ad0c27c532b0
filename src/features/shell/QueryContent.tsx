import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { Banner } from '@/ui/Banner';
import { ErrorState } from '@/ui/ErrorState';
import { SkeletonList } from '@/ui/SkeletonList';

/** The result of an RTK Query hook. */
export interface Query<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, failed and stale states around its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  const { t, i18n } = useTranslation(['shell', 'common']);
  const { data, error, isFetching, refetch } = query;

  if (data === undefined) {
    if (!error) return <SkeletonList />;
    return (
      <ErrorState
        message={getErrorMessage(error, i18n)}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  return (
    <>
      {error ? (
        <Banner
          icon={CloudAlert}
          message={t('staleData')}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      ) : null}
      {children(data)}
    </>
  );
}
