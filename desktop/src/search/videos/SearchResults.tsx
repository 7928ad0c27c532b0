import { Clapperboard, FileSpreadsheet } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetScanPagesInfiniteQuery } from '@/api/endpoints/ordersApi';
import type { ScanFilter } from '@/api/types';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ScanDetailView } from '../detail/ScanDetailView';
import { useStartExport } from '../exports/ExportsProvider';
import { QueryContent } from '../QueryContent';
import { NoResults } from './NoResults';
import { ScanRow } from './ScanRow';
import styles from './SearchResults.module.css';

const POLLING_INTERVAL_MS = 15_000;

interface SearchResultsProps {
  filter: ScanFilter;
  onFilterChange: (filter: ScanFilter) => void;
}

/** The scans of one filter beside the selected scan. Mount it anew for another filter. */
export function SearchResults({ filter, onFilterChange }: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['search', 'claims']);
  const startExport = useStartExport();
  const query = useGetScanPagesInfiniteQuery(filter, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
    refetchOnMountOrArgChange: true,
  });
  const scans = query.currentData?.pages.flatMap(({ items }) => items) ?? [];
  const [selection, setSelection] = useState<{ scanId: string; autoPlay: boolean }>();
  // Selected once, so that a scan that arrives later doesn't replace the video being watched.
  if (!selection && scans[0] && !query.isFetching) {
    setSelection({ scanId: scans[0].id, autoPlay: Boolean(filter.q) });
  }
  const selectScan = (scanId: string): void => setSelection({ scanId, autoPlay: true });

  const list = (
    <>
      <header className={styles.listHeader}>
        <h2>{t(query.hasNextPage ? 'list.newest' : 'list.count', { count: scans.length })}</h2>
        <Button
          variant="plain"
          icon={FileSpreadsheet}
          title={t('claims:spreadsheet.message')}
          onClick={() => startExport(t('claims:spreadsheet.title'), { filter })}
        >
          {t('claims:spreadsheet.submit')}
        </Button>
      </header>
      <div className={styles.rows}>
        <ul>
          {scans.map((scan) => (
            <ScanRow
              key={scan.id}
              scan={scan}
              isSelected={scan.id === selection?.scanId}
              onSelect={selectScan}
            />
          ))}
        </ul>
        {query.hasNextPage && (
          <Button
            className={styles.loadMore}
            isBusy={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}
          >
            {t('list.loadMore')}
          </Button>
        )}
      </div>
    </>
  );

  return (
    <div className={styles.columns}>
      <Card aria-label={t('list.label')} className={styles.list}>
        <QueryContent query={query}>
          {() =>
            scans.length > 0 ? list : <NoResults filter={filter} onFilterChange={onFilterChange} />
          }
        </QueryContent>
      </Card>
      <Card key={selection?.scanId} aria-label={t('detail.label')} className={styles.detail}>
        {selection && <ScanDetailView {...selection} onSelect={selectScan} />}
        {!selection && !query.isFetching && (
          <EmptyState icon={Clapperboard} title={t('detail.none')} />
        )}
      </Card>
    </div>
  );
}
