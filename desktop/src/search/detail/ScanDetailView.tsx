import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetScanDetailQuery } from '@/api/endpoints/ordersApi';
import type { ScanDetail } from '@/api/types';

import { Banner } from '../../ui/Banner';
import { CodeLabel } from '../../ui/CodeLabel';
import { VideoPlaceholder } from '../../ui/VideoPlayer';
import { QueryContent } from '../QueryContent';
import { ScanBadges } from '../videos/ScanBadges';
import { ScanRow } from '../videos/ScanRow';
import { DETAIL_QUERY_OPTIONS } from './detailQueryOptions';
import { findCounterpart } from './findCounterpart';
import styles from './ScanDetailView.module.css';
import { ScanVideo } from './ScanVideo';

interface ScanDetailViewProps {
  scanId: string;
  autoPlay: boolean;
  onSelect: (scanId: string) => void;
}

export function ScanDetailView({ scanId, autoPlay, onSelect }: ScanDetailViewProps): ReactElement {
  const { t } = useTranslation('orders');
  const query = useGetScanDetailQuery(scanId, DETAIL_QUERY_OPTIONS);
  return (
    <QueryContent query={query} hasStaleNotice={false}>
      {(scan) => (
        <>
          <header className={styles.header}>
            <h2>
              <CodeLabel code={scan.code} isHighlighted />
            </h2>
            <ScanBadges scan={scan} />
          </header>
          {scan.isPackingMissing && <Banner tone="warning">{t('detail.packingMissing')}</Banner>}
          <Videos scan={scan} autoPlay={autoPlay} />
          {scan.occurrences.length > 0 && (
            <section className={styles.section}>
              <h3>{t('occurrences.otherTypes')}</h3>
              <ul className={styles.occurrences}>
                {scan.occurrences.map((occurrence) => (
                  <ScanRow key={occurrence.id} scan={occurrence} onSelect={onSelect} />
                ))}
              </ul>
            </section>
          )}
        </>
      )}
    </QueryContent>
  );
}

/** The scan's video and, for a parcel that came back, the other one: packing first, then return. */
function Videos({ scan, autoPlay }: { scan: ScanDetail; autoPlay: boolean }): ReactElement {
  const counterpart = findCounterpart(scan);
  const counterpartVideo = counterpart && (
    <CounterpartVideo key={counterpart.id} scanId={counterpart.id} />
  );
  const isPacking = scan.commandType === 'new_packing';
  return (
    <div className={styles.videos}>
      {!isPacking && counterpartVideo}
      <ScanVideo scan={scan} autoPlay={autoPlay} isCompared={Boolean(counterpart)} isSelected />
      {isPacking && counterpartVideo}
    </div>
  );
}

function CounterpartVideo({ scanId }: { scanId: string }): ReactElement {
  const query = useGetScanDetailQuery(scanId, DETAIL_QUERY_OPTIONS);
  if (query.currentData) return <ScanVideo scan={query.currentData} isCompared />;
  return (
    <VideoPlaceholder>
      <QueryContent query={query}>{() => null}</QueryContent>
    </VideoPlaceholder>
  );
}
