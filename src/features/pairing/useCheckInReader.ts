import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRetryableError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import { parseCheckInUrl } from '@/core/checkIn';
import type { Barcode } from '@/features/scanner/barcode';
import { useAppDispatch } from '@/store/hooks';

import { checkIn } from './pairingThunks';

const RETRY_DELAY_MS = 3000;

interface CheckInReader {
  isPending: boolean;
  errorMessage: string | null;
  readBarcode: (barcode: Barcode) => Promise<void>;
}

/** Turns the camera's repeated reads into one request per code, repeated only if it may succeed. */
export function useCheckInReader(): CheckInReader {
  const { t, i18n } = useTranslation('pairing');
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Refs, because several reads can arrive before the next render.
  const isRequestRunning = useRef(false);
  const retryTimes = useRef(new Map<string, number>());

  async function readBarcode({ text }: Barcode): Promise<void> {
    if (isRequestRunning.current) return;
    const code = parseCheckInUrl(text);
    if (!code) return setErrorMessage(t('checkIn.otherCode'));
    if (Date.now() < (retryTimes.current.get(code) ?? 0)) return;

    isRequestRunning.current = true;
    retryTimes.current.set(code, Infinity);
    setIsPending(true);
    setErrorMessage(null);
    try {
      await dispatch(checkIn(code));
    } catch (error) {
      if (isRetryableError(error)) retryTimes.current.set(code, Date.now() + RETRY_DELAY_MS);
      setErrorMessage(getErrorMessage(error, i18n));
    }
    isRequestRunning.current = false;
    setIsPending(false);
  }

  return { isPending, errorMessage, readBarcode };
}
