import Boxes from 'lucide-react-native/icons/boxes';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommandType } from '@/api/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

import { COUNTED_COMMAND_TYPES, parcelCountReset, selectParcelCount } from './scanSlice';

/** The number of distinct parcels in the current handover. */
export function ParcelCounter({ commandType }: { commandType: CommandType }): ReactElement | null {
  const { t } = useTranslation('scan');
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => selectParcelCount(state, commandType));
  const [isConfirming, setIsConfirming] = useState(false);
  if (!COUNTED_COMMAND_TYPES.includes(commandType)) return null;

  return (
    <>
      <Banner
        icon={Boxes}
        title={t('counter.parcels', { count })}
        tone="neutral"
        isOnCamera
        action={
          count > 0
            ? { label: t('counter.reset'), onPress: () => setIsConfirming(true) }
            : undefined
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('counter.resetTitle')}
        message={t('counter.resetMessage')}
        confirmLabel={t('counter.reset')}
        onConfirm={() => {
          setIsConfirming(false);
          dispatch(parcelCountReset(commandType));
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
