import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/ui/tokens';

import type { ScanTarget } from './BarcodeCamera';

const CORNER_SIZE = 34;
const LINE_WIDTH = 4;
const CORNER_NAMES = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

/** Takes the height that the controls leave. It guides the aim; codes are read in the whole view. */
export function ScannerFrame({
  target,
  color,
}: {
  target: ScanTarget;
  color: string;
}): ReactElement {
  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.topMargin} />
      <View style={[styles.frame, styles[target]]}>
        {CORNER_NAMES.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner], { borderColor: color }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    minHeight: CORNER_SIZE * 3,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  topMargin: { height: 76, flexShrink: 1000 },
  frame: { flexShrink: 1, width: '100%' },
  label: { height: 224, maxWidth: 400 },
  qr: { height: 260, maxWidth: 260 },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: radius.label,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderTopRightRadius: radius.label,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderBottomLeftRadius: radius.label,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderBottomRightRadius: radius.label,
  },
});
