import { useEffect, useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import type { Order } from '../order';

/** Up to this scroll offset, the list counts as being at its top. */
export const TOP_THRESHOLD = 8;
/** FlashList picks the row to keep in place 100 ms after a scroll, and must pick the top one. */
const SCROLL_END_DELAY_MS = 200;

interface DeferredOrders {
  visibleOrders: Order[];
  deferredCount: number;
  listHandlers: Pick<ScrollViewProps, 'onScroll' | 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
}

/** Withholds new scans while the list is touched or scrolled, so that no row moves under a finger. */
export function useDeferredOrders(orders: Order[]): DeferredOrders {
  const [isTouched, setIsTouched] = useState(false);
  const [isAtTop, setIsAtTop] = useState(true);
  const [isScrolled, setIsScrolled] = useState(false);
  const [firstVisibleId, setFirstVisibleId] = useState(orders[0]?.id);

  useEffect(() => {
    if (!isAtTop) return;
    const timer = setTimeout(() => setIsScrolled(false), SCROLL_END_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAtTop]);

  const firstVisibleIndex = orders.findIndex(({ id }) => id === firstVisibleId);
  const deferredCount = isTouched || isScrolled ? Math.max(0, firstVisibleIndex) : 0;
  if (deferredCount === 0 && firstVisibleId !== orders[0]?.id) setFirstVisibleId(orders[0]?.id);

  return {
    visibleOrders: useMemo(() => orders.slice(deferredCount), [orders, deferredCount]),
    deferredCount,
    listHandlers: {
      onScroll({ nativeEvent }) {
        const isPastTop = nativeEvent.contentOffset.y > TOP_THRESHOLD;
        setIsAtTop(!isPastTop);
        if (isPastTop) setIsScrolled(true);
      },
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      onTouchCancel: () => setIsTouched(false),
    },
  };
}
