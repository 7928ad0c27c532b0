import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { useToast } from '@/ui/Toast';

import { selectPairing } from './pairingSlice';

/**
 * Opens Home when the device gets a new pairing, and says who else is at the workstation. It
 * watches the store, since the socket also delivers a pairing whose HTTP response was lost.
 */
export function useOpenHomeWhenPaired(): void {
  const { t } = useTranslation('pairing');
  const router = useRouter();
  const showToast = useToast();
  const pairing = useAppSelector(selectPairing);
  const knownPairingId = useRef(pairing?.id);

  useFocusEffect(
    useCallback(() => {
      if (!pairing || pairing.id === knownPairingId.current) return;
      knownPairingId.current = pairing.id;
      router.dismissTo('/');

      const otherNames = pairing.workstation.checkedInUsers
        .filter((user) => user.id !== pairing.userId)
        .map((user) => user.displayName);
      if (otherNames.length > 0) {
        showToast({
          tone: 'warning',
          message: t('checkIn.shared', { names: otherNames.join(', ') }),
        });
      }
    }, [pairing, router, showToast, t]),
  );
}
