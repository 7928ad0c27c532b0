import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { selectUser } from '@/features/auth/authSlice';
import {
  type ConnectionStatus,
  selectConnectionStatus,
} from '@/features/connection/connectionSlice';
import { selectWorkstation } from '@/features/pairing/pairingSlice';
import { Screen } from '@/features/shell/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { StatusDot } from '@/ui/StatusDot';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { fetchWorkstationActivity } from './activityThunks';
import { CommandMenu } from './CommandMenu';
import { NoticeCard } from './NoticeCard';
import { RecordingCard } from './RecordingCard';
import { StatusBanner } from './StatusBanner';

const CONNECTION_TONES: Record<ConnectionStatus, Tone> = {
  connected: 'success',
  reconnecting: 'warning',
  offline: 'error',
};

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('commands');
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const workstation = useAppSelector(selectWorkstation);
  const connectionStatus = useAppSelector(selectConnectionStatus);

  // Refreshes today's counts. If it fails, the dot shows why and the next reconnection does it.
  useFocusEffect(
    useCallback(() => {
      dispatch(fetchWorkstationActivity()).catch(() => undefined);
    }, [dispatch]),
  );

  return (
    <Screen isScrollable={false} hasConnectionBanner={false}>
      <View>
        <Text variant="title" role="heading" numberOfLines={2}>
          {workstation?.name}
        </Text>
        <View style={styles.connection}>
          <StatusDot tone={CONNECTION_TONES[connectionStatus]} testID="connection-dot" />
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            aria-live="polite"
            style={styles.connectionText}
          >
            {`${t(`connection.${connectionStatus}`)} · ${user?.displayName}`}
          </Text>
        </View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.status}
        contentContainerStyle={styles.statusContent}
      >
        <StatusBanner />
        <NoticeCard />
        <RecordingCard />
      </ScrollView>
      <View style={styles.menu}>
        <Text variant="section" role="heading">
          {t('menuTitle')}
        </Text>
        <CommandMenu />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  connection: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  connectionText: { flex: 1 },
  // Scrolls separately, so that the menu's auto-scroll can't hide a warning.
  status: { flexGrow: 0, flexShrink: 0, maxHeight: '48%' },
  statusContent: { gap: spacing.sm },
  menu: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
});
