import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectAccount } from '@/features/auth/authSlice';
import { ActionDialog } from '@/features/shell/ActionDialog';
import { QueryContent } from '@/features/shell/QueryContent';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { CardSegment } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { updateAccount, useGetTimeZonesQuery } from './accountApi';
import { getCityName, searchTimeZones } from './timeZones';

export function TimeZoneScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const colors = useColors();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const query = useGetTimeZonesQuery();
  const currentName = useAppSelector(selectAccount)?.timeZone ?? '';
  const [searchText, setSearchText] = useState('');
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const matches = searchTimeZones(query.data ?? [], searchText, currentName);

  async function saveTimeZone(timeZone: string): Promise<void> {
    await dispatch(updateAccount({ timeZone }));
    goBack();
  }

  return (
    <Screen title={t('account.timeZone.label')} hasBack isScrollable={false}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('account.timeZone.search')}
      />
      <QueryContent query={query}>
        {() => (
          <FlashList
            data={matches}
            keyExtractor={(option) => option.name}
            renderItem={({ item: { name, utcOffset }, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
                <Row
                  role="radio"
                  aria-checked={name === currentName}
                  title={getCityName(name)}
                  value={`UTC${utcOffset}`}
                  isSelected={name === currentName}
                  hasChevron={false}
                  trailing={
                    name === currentName && <Icon icon={Check} color={colors.textPrimary} />
                  }
                  onPress={() => (name === currentName ? goBack() : setSelectedName(name))}
                />
              </CardSegment>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t('noMatch')}
                message={t('account.timeZone.noMatchMessage')}
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
        )}
      </QueryContent>
      {selectedName && (
        <ActionDialog
          title={t('account.timeZone.confirmTitle', { city: getCityName(selectedName) })}
          message={t('account.timeZone.confirmMessage')}
          confirmLabel={t('common:save')}
          isDestructive={false}
          action={() => saveTimeZone(selectedName)}
          onClose={() => setSelectedName(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
});
