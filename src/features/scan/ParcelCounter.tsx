import Boxes from 'lucide-react-native/icons/boxes';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CommandType } from '@/api/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { cameraColors, radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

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
      <View style={styles.counter}>
        <Icon icon={Boxes} color={cameraColors.text} />
        <Text variant="heading" isTabular aria-live="polite" style={styles.count}>
          {t('counter.parcels', { count })}
        </Text>
        {count > 0 && (
          <Touchable onPress={() => setIsConfirming(true)} style={styles.reset}>
            <Text variant="label" style={styles.resetLabel}>
              {t('counter.reset')}
            </Text>
          </Touchable>
        )}
      </View>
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

const styles = StyleSheet.create({
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.cameraTouchTarget,
    paddingLeft: spacing.lg,
    borderRadius: radius.banner,
    backgroundColor: cameraColors.panel,
  },
  count: { flex: 1, color: cameraColors.text },
  reset: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    maxWidth: '50%',
    paddingHorizontal: spacing.lg,
  },
  resetLabel: { color: cameraColors.text, textDecorationLine: 'underline' },
});
