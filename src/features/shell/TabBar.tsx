import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import ListVideo from 'lucide-react-native/icons/list-video';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectIsLiveActive } from '@/features/live/liveSlice';
import { selectIsPaired } from '@/features/pairing/pairingSlice';
import { useAppSelector } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { StatusDot } from '@/ui/StatusDot';
import { Text } from '@/ui/Text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const TABS = [
  { name: 'index', href: '/', labelKey: 'home', icon: House, needsPairing: true },
  { name: 'orders', href: '/orders', labelKey: 'orders', icon: ListVideo, needsPairing: false },
  { name: 'scan', href: '/scan', labelKey: 'scan', icon: ScanBarcode, needsPairing: true },
  { name: 'live', href: '/live', labelKey: 'live', icon: Video, needsPairing: true },
  {
    name: 'settings',
    href: '/settings',
    labelKey: 'settings',
    icon: Settings,
    needsPairing: false,
  },
] as const;

export function TabBar({ state, emitter, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const router = useRouter();
  const isPaired = useAppSelector(selectIsPaired);
  const isLiveActive = useAppSelector(selectIsLiveActive);
  const currentRoute = state.routes[state.index];

  function openTab({ name, href, needsPairing }: (typeof TABS)[number]): void {
    if (name === currentRoute?.name) {
      // `useScrollToTop` listens for this event.
      emitter.emit({ type: 'tabPress', target: currentRoute.key, canPreventDefault: true });
    } else if (needsPairing && !isPaired) {
      router.dismissTo('/check-in');
    } else {
      router.navigate(href);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            label={t(`tabs.${tab.labelKey}`)}
            icon={tab.icon}
            isSelected={tab.name === currentRoute?.name}
            isAction={tab.name === 'scan'}
            status={tab.name === 'live' && isLiveActive ? t('liveIsOn') : undefined}
            onPress={() => openTab(tab)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  /** Opens a full screen instead of switching tabs. */
  isAction: boolean;
  /** Drawn as a dot, and spoken by screen readers. */
  status?: string;
  onPress: () => void;
}

function TabButton({
  label,
  icon,
  isSelected,
  isAction,
  status,
  onPress,
}: TabButtonProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const color = isSelected ? 'textPrimary' : 'textSecondary';

  return (
    <Touchable
      role={isAction ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={status}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, isAction && styles.actionIcon]}>
        <Icon
          icon={icon}
          color={colors[isAction ? 'textOnPrimary' : color]}
          strokeWidth={isSelected ? 2.5 : 2}
        />
        {status && (
          <View style={styles.statusDot}>
            <StatusDot tone="success" size={8} />
          </View>
        )}
      </View>
      <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: sizes.border,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.maxContentWidth },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  icon: { alignItems: 'center', justifyContent: 'center', width: 56, height: 36 },
  statusDot: { position: 'absolute', top: spacing.xs, right: spacing.sm },
  actionIcon: { backgroundColor: colors.textPrimary, borderRadius: radius.card },
}));
