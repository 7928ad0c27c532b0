import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type RefreshControlProps } from 'react-native';

import { selectUserId } from '@/features/auth/authSlice';
import { useAppSelector } from '@/store/hooks';
import { Badge } from '@/ui/Badge';
import { CardSegment } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { spacing } from '@/ui/tokens';

import { BadgeRow } from '../BadgeRow';
import { MemberBadges } from './MemberBadges';
import { searchMembers } from './searchMembers';
import type { Member } from './teamApi';

/** A smaller team fits on one screen. */
const MIN_SEARCHABLE_MEMBER_COUNT = 7;

interface MemberListProps {
  members: Member[];
  refreshControl: ReactElement<RefreshControlProps>;
}

export function MemberList({ members, refreshControl }: MemberListProps): ReactElement {
  const { t } = useTranslation('admin');
  const [searchText, setSearchText] = useState('');
  const matches = searchMembers(members, searchText).sort(
    (first, second) => Number(second.isActive) - Number(first.isActive),
  );

  return (
    <>
      {members.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('team.search')}
        />
      )}
      <FlashList
        data={matches}
        keyExtractor={(member) => member.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <MemberRow member={item} />
          </CardSegment>
        )}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('noMatch')} />}
        ListFooterComponent={
          members.length === 1 ? (
            <EmptyState
              icon={Users}
              title={t('team.emptyTitle')}
              message={t('team.emptyMessage')}
            />
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('admin');
  const router = useRouter();
  const isSelf = useAppSelector(selectUserId) === member.id;
  return (
    <Row
      title={isSelf ? t('team.you', { name: member.displayName }) : member.displayName}
      subtitle={member.email}
      onPress={() => router.push(`/admin/team/${member.id}`)}
    >
      {member.isActive ? (
        <MemberBadges member={member} />
      ) : (
        <BadgeRow>
          <Badge icon={UserRoundX} label={t('team.deactivated')} />
        </BadgeRow>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
});
