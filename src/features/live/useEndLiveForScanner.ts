import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useToast } from '@/ui/Toast';

import { liveEnded, selectIsLiveActive } from './liveSlice';

/** Ends Live, and says so, while a scanner needs the camera. Returns whether the camera is free. */
export function useEndLiveForScanner(isScanning: boolean): boolean {
  const { t } = useTranslation('live');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isLiveActive = useAppSelector(selectIsLiveActive);

  useEffect(() => {
    if (!isScanning || !isLiveActive) return;
    dispatch(liveEnded('scanner'));
    showToast({ tone: 'neutral', message: t('endCauses.scanner') });
  }, [isScanning, isLiveActive, dispatch, showToast, t]);

  return !isLiveActive;
}
