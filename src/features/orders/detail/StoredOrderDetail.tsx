import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  SIGNED_URL_REFRESH_INTERVAL_MS,
  useDeleteScanMutation,
  useGetScanDetailQuery,
} from '@/api/endpoints/ordersApi';
import { toApiError } from '@/api/errors';
import type { ScanDetail } from '@/api/types';
import { isPlayable } from '@/core/videoAvailability';
import { selectUserId } from '@/features/auth/authSlice';
import { RetentionSection } from '@/features/claims/RetentionSection';
import { receiveScans } from '@/features/commands/receiveScans';
import { QueryContent } from '@/features/shell/QueryContent';
import { Screen } from '@/features/shell/Screen';
import { useRefreshControl } from '@/features/shell/useRefreshControl';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { CopyCodeButton } from './CopyCodeButton';
import { DeleteScanButton } from './DeleteScanButton';
import { Occurrences } from './Occurrences';
import { OrderHeading } from './OrderHeading';
import { OrderVideo } from './OrderVideo';
import { Timeline } from './Timeline';
import { VideoPlaceholder } from './VideoPlaceholder';

/** A scan that the server has stored. */
export function StoredOrderDetail({ scanId }: { scanId: string }): ReactElement {
  const { t } = useTranslation('orders');
  const router = useRouter();
  const query = useGetScanDetailQuery(scanId, {
    refetchOnMountOrArgChange: true,
    pollingInterval: SIGNED_URL_REFRESH_INTERVAL_MS,
  });
  const refreshControl = useRefreshControl(query.refetch);

  if (query.error && toApiError(query.error).code === 'not_found') {
    return (
      <Screen hasBack>
        <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')}>
          <Button label={t('notFound.openOrders')} onPress={() => router.dismissTo('/orders')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      hasBack
      headerTrailing={query.data && <CopyCodeButton code={query.data.code} />}
      refreshControl={refreshControl}
    >
      <QueryContent query={query}>{(scan) => <ScanSections scan={scan} />}</QueryContent>
    </Screen>
  );
}

function ScanSections({ scan }: { scan: ScanDetail }): ReactElement {
  const { t } = useTranslation(['orders', 'domain']);
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const [requestDeletion] = useDeleteScanMutation();

  async function deleteScan(): Promise<void> {
    const deletedScan = await requestDeletion(scan.id).unwrap();
    dispatch(receiveScans([deletedScan], 'fetch'));
  }

  return (
    <>
      <OrderHeading order={scan} userName={scan.userName} />
      {scan.isPartial && scan.videoState !== 'deleted' && (
        <Banner
          icon={TriangleAlert}
          title={t('domain:partialVideo')}
          message={t('video.partial')}
        />
      )}
      {isPlayable(scan) ? (
        <OrderVideo scan={scan} />
      ) : (
        <VideoPlaceholder order={scan} deletedAt={scan.video?.deletedAt} />
      )}
      <Occurrences scan={scan} />
      <Timeline scan={scan} />
      {isPlayable(scan) && <RetentionSection scan={scan} />}
      <DeleteScanButton
        code={scan.code}
        canDelete={scan.status === 'pending' && scan.userId === userId}
        deleteScan={deleteScan}
      />
    </>
  );
}
