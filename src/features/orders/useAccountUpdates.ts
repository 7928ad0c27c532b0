import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppDispatch } from '@/store/hooks';

import { watcherAdded, watcherRemoved } from './ordersSlice';

/** Receives the scans of every workstation while the calling screen is focused. */
export function useAccountUpdates(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(watcherAdded());
      return () => void dispatch(watcherRemoved());
    }, [dispatch]),
  );
}
