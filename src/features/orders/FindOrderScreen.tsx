import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseCode } from '@/core/code';
import { isStrayBarcode } from '@/features/scan/strayBarcodes';
import type { Barcode } from '@/features/scanner/barcode';
import { Scanner } from '@/features/scanner/Scanner';
import { useAppDispatch } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

import { searchChanged } from './ordersSlice';

/** Reads one label into the search field of Orders. It sends no command. */
export function FindOrderScreen(): ReactElement {
  const { t } = useTranslation(['orders', 'scan']);
  const router = useRouter();
  const dispatch = useAppDispatch();
  const hasRead = useRef(false);

  const returnToOrders = (): void => router.dismissTo('/orders');

  function handleBarcode(barcode: Barcode): void {
    const parsed = parseCode(barcode.text);
    if (hasRead.current || !parsed.isValid) return;
    if (isStrayBarcode({ ...barcode, text: parsed.code }, null)) return;
    hasRead.current = true;
    dispatch(searchChanged(parsed.code));
    returnToOrders();
  }

  return (
    <Scanner
      target="label"
      hasBack
      onBarcode={handleBarcode}
      fallback={{
        purpose: t('scan:camera.labelPurpose'),
        actions: (
          <Button label={t('search.typeInstead')} variant="secondary" onPress={returnToOrders} />
        ),
      }}
    >
      <Banner
        icon={Search}
        tone="neutral"
        title={t('search.scanTitle')}
        message={t('search.scanMessage')}
        isOnCamera
      />
    </Scanner>
  );
}
