import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { selectIsPaired } from '@/features/pairing/pairingSlice';
import { useAppSelector } from '@/store/hooks';

/** Renders `children` while the device is paired, and otherwise opens Check-in on focus. */
export function RequirePairing({ children }: { children: ReactNode }): ReactNode {
  const router = useRouter();
  const isPaired = useAppSelector(selectIsPaired);

  useFocusEffect(
    useCallback(() => {
      if (!isPaired) router.dismissTo('/check-in');
    }, [isPaired, router]),
  );

  return isPaired ? children : null;
}
