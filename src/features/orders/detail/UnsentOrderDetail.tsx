import type { ReactElement } from 'react';

import { outboxScanDiscarded } from '@/features/commands/actions';
import { Screen } from '@/features/shell/Screen';
import { useAppDispatch } from '@/store/hooks';

import type { Order } from '../order';
import { CopyCodeButton } from './CopyCodeButton';
import { DeleteScanButton } from './DeleteScanButton';
import { OrderHeading } from './OrderHeading';
import { VideoPlaceholder } from './VideoPlaceholder';

/** A scan that only this phone knows. */
export function UnsentOrderDetail({ order }: { order: Order }): ReactElement {
  const dispatch = useAppDispatch();
  const isBeingSent = order.status === 'pending';

  return (
    <Screen hasBack headerTrailing={<CopyCodeButton code={order.code} />}>
      <OrderHeading order={order} />
      <VideoPlaceholder order={order} />
      <DeleteScanButton
        code={order.code}
        canDelete={!isBeingSent}
        deleteScan={async () => void dispatch(outboxScanDiscarded({ eventId: order.id }))}
      />
    </Screen>
  );
}
