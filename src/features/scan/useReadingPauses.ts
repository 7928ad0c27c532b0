import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services';
import { useAppDispatch } from '@/store/hooks';

import { HEARTBEAT_INTERVAL_MS } from './LabelReader';
import { offerDismissed } from './scanSlice';
import { recordReadingHeartbeat, setReadingPaused } from './scanThunks';

/** Tells the label reader when it gets no reads, so that it doesn't take a label to have left. */
export function useReadingPauses(): void {
  const dispatch = useAppDispatch();
  const { appState } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const unsubscribe = appState.subscribe((isForeground) =>
      dispatch(setReadingPaused(!isForeground)),
    );
    const timer = setInterval(() => dispatch(recordReadingHeartbeat()), HEARTBEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
      dispatch(setReadingPaused(true));
      dispatch(offerDismissed());
    };
  }, [appState, dispatch, isFocused]);
}
