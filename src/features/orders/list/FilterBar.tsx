import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { COMMAND_TYPES } from '@/core/commandTypes';
import { selectIsSupervisor } from '@/features/auth/authSlice';
import { COMMAND_TYPE_ICONS } from '@/features/commands/commandTypeIcons';
import { useGetWorkstationsQuery } from '@/features/workstations/workstationsApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Chip } from '@/ui/Chip';
import { sizes, spacing } from '@/ui/tokens';

import type { OrderFilter } from '../orderFilter';
import { filterChanged } from '../ordersSlice';
import { FilterMenu } from './FilterMenu';

export function FilterBar({ filter }: { filter: OrderFilter }): ReactElement {
  const { t } = useTranslation(['orders', 'domain']);
  const dispatch = useAppDispatch();
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const { data: workstations = [] } = useGetWorkstationsQuery(undefined, {
    skip: !isSupervisor,
    refetchOnReconnect: true,
  });
  const changeFilter = (change: OrderFilter): void => void dispatch(filterChanged(change));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {/* A search covers all dates. */}
      {!filter.q && (
        <FilterMenu<OrderFilter['range']>
          title={t('filters.dates')}
          placeholder={t('filters.allDates')}
          value={filter.range}
          onChange={(range) => changeFilter({ range })}
          choices={[
            { value: 'today', label: t('filters.ranges.today') },
            { value: '7d', label: t('filters.ranges.7d') },
            { value: undefined, label: t('filters.allDates') },
          ]}
        />
      )}
      <FilterMenu
        title={t('filters.type')}
        value={filter.type}
        onChange={(type) => changeFilter({ type })}
        choices={[
          { value: undefined, label: t('filters.allTypes'), icon: Layers },
          ...COMMAND_TYPES.map((type) => ({
            value: type,
            label: t(`domain:commandTypes.${type}`),
            icon: COMMAND_TYPE_ICONS[type],
          })),
        ]}
      />
      <Chip
        label={t('filters.duplicates')}
        isSelected={filter.dup}
        onPress={() => changeFilter({ dup: filter.dup ? undefined : true })}
      />
      <Chip
        label={t('filters.noVideo')}
        isSelected={filter.noVideo}
        onPress={() => changeFilter({ noVideo: filter.noVideo ? undefined : true })}
      />
      {isSupervisor && (
        <FilterMenu
          title={t('filters.workstation')}
          value={filter.workstationId}
          onChange={(workstationId) => changeFilter({ workstationId })}
          choices={[
            { value: undefined, label: t('filters.allWorkstations') },
            ...workstations.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenPadding },
  chips: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding },
});
