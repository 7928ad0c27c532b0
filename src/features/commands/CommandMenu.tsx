import { useFocusEffect, useRouter } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { type ComponentRef, type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView, StyleSheet } from 'react-native';

import type { CommandType } from '@/api/types';
import { commandTypeSelected, selectCommandType } from '@/features/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useReducedMotion } from '@/ui/accessibility';
import { CardSegment } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/tokens';

import { COMMAND_TYPE_ICONS } from './commandTypeIcons';
import { selectTodayCounts } from './selectors';
import { useStopRecording } from './useStopRecording';

type Tile = CommandType | 'stop';

const TILES: Tile[] = [
  'new_packing',
  'return_goods',
  'refund',
  'stop',
  'ship_out',
  'receive_in',
  'handoff_shipping',
];

/** The seven commands, scrolled so that the active one is in view. */
export function CommandMenu(): ReactElement {
  const { t } = useTranslation(['commands', 'domain']);
  const dispatch = useAppDispatch();
  const router = useRouter();
  const stopRecording = useStopRecording();
  const isMotionReduced = useReducedMotion();
  const activeType = useAppSelector(selectCommandType);
  const todayCounts = useAppSelector(selectTodayCounts);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [tileLayouts, setTileLayouts] = useState<Partial<Record<Tile, LayoutRectangle>>>({});

  const activeLayout = tileLayouts[activeType];
  const activeBottom = activeLayout ? activeLayout.y + activeLayout.height : 0;
  useFocusEffect(
    useCallback(() => {
      if (viewportHeight === 0) return;
      const y = Math.max(0, activeBottom + spacing.lg - viewportHeight);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }, [activeBottom, viewportHeight, isMotionReduced]),
  );

  function renderTile(tile: Tile): ReactElement {
    if (tile === 'stop') {
      return (
        <Row
          title={t('domain:stopRecording')}
          leading={<IconTile icon={CircleStop} variant="error" />}
          isDestructive
          hasChevron={false}
          onPress={stopRecording}
        />
      );
    }
    const isActive = tile === activeType;
    const total = todayCounts[tile];
    return (
      <Row
        title={t(`domain:commandTypes.${tile}`)}
        value={total ? t('todayCount', { total }) : undefined}
        leading={
          <IconTile icon={COMMAND_TYPE_ICONS[tile]} variant={isActive ? 'filled' : 'muted'} />
        }
        isSelected={isActive}
        onPress={() => {
          dispatch(commandTypeSelected(tile));
          router.navigate('/scan');
        }}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="command-menu"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {TILES.map((tile, index) => (
        <CardSegment
          key={tile}
          isFirst={index === 0}
          isLast={index === TILES.length - 1}
          onLayout={({ nativeEvent: { layout } }) =>
            setTileLayouts((layouts) => ({ ...layouts, [tile]: layout }))
          }
        >
          {renderTile(tile)}
        </CardSegment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingBottom: spacing.lg },
});
