import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsSignedIn } from '@/features/auth/authSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useToast } from '@/ui/Toast';

import {
  missedScansShown,
  selectMissedScanCount,
  selectTappedScanId,
  tappedScanOpened,
} from './alertsSlice';

/** Opens a tapped notification's order, and tells of missed scans. */
export function AlertEffects(): null {
  const { t } = useTranslation('alerts');
  const router = useRouter();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const tappedScanId = useAppSelector(selectTappedScanId);
  const missedScanCount = useAppSelector(selectMissedScanCount);

  useEffect(() => {
    if (!tappedScanId || !isSignedIn) return;
    router.push(`/order/${tappedScanId}`);
    dispatch(tappedScanOpened());
  }, [tappedScanId, isSignedIn, router, dispatch]);

  useEffect(() => {
    if (missedScanCount === 0) return;
    showToast({
      tone: 'neutral',
      message: t('missedScans', { count: missedScanCount }),
      action: { label: t('viewOrders'), onPress: () => router.dismissTo('/orders') },
    });
    dispatch(missedScansShown());
  }, [missedScanCount, showToast, t, router, dispatch]);

  return null;
}
