import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElapsedTime } from '@/features/commands/ElapsedTime';
import { getScanPhase, type ScanPhase } from '@/features/commands/scanPhase';
import type { ScanView } from '@/features/commands/selectors';
import { formatDuration } from '@/i18n/formatDuration';
import { useAnnouncement } from '@/ui/accessibility';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { CodeLabel } from '@/ui/CodeLabel';
import { Icon } from '@/ui/Icon';
import { StatusDot } from '@/ui/StatusDot';
import { Text } from '@/ui/Text';
import { cameraColors, radius, spacing } from '@/ui/tokens';

import { useScanRemarks } from './useScanRemarks';

/** Recording has a red dot instead. */
const PHASE_ICONS: Record<ScanPhase, LucideIcon | undefined> = {
  queued: Clock,
  pending: Send,
  recording: undefined,
  stopping: CircleStop,
  stopped: CircleStop,
  saved: CircleCheck,
  failed: TriangleAlert,
};

const PANEL_COLORS = {
  normal: { background: cameraColors.panel, text: cameraColors.text },
  duplicate: { background: cameraColors.duplicate, text: cameraColors.textOnLight },
  failed: { background: cameraColors.failure, text: cameraColors.text },
};

interface ScanResultPanelProps {
  scan: ScanView;
  onScanAgain: () => void;
}

/** The outcome of the current scan. A duplicate shows both its verdict and its status. */
export function ScanResultPanel({ scan, onScanAgain }: ScanResultPanelProps): ReactElement {
  const { t } = useTranslation(['scan', 'commands', 'domain']);
  const remarks = useScanRemarks(scan);
  const phase = getScanPhase(scan);
  const phaseName = t(`commands:phases.${phase}`);
  const isDuplicate = scan.event?.isDuplicate ?? false;
  const variant = phase === 'failed' ? 'failed' : isDuplicate ? 'duplicate' : 'normal';
  const { background, text: color } = PANEL_COLORS[variant];
  const icon = variant === 'duplicate' ? Copy : PHASE_ICONS[phase];
  const iconColor = variant === 'normal' && phase === 'saved' ? cameraColors.success : color;
  const durationSec = scan.event?.videoDurationSec ?? null;

  const headline = isDuplicate ? [t('domain:duplicate'), phaseName] : [phaseName];
  useAnnouncement([...headline, scan.code, ...remarks.map(({ text }) => text)].join('. '));

  function renderTrailing(): ReactElement | null {
    if (variant === 'duplicate') {
      const hasDot = phase === 'recording';
      return (
        <Badge
          label={phaseName}
          icon={PHASE_ICONS[phase]}
          hasDot={hasDot}
          tone="error"
          isOnCamera
        />
      );
    }
    if (isDuplicate) return <Badge label={t('domain:duplicate')} icon={Copy} isOnCamera />;
    if (phase === 'recording') {
      return <ElapsedTime startedAt={scan.scannedAt} variant="title" style={{ color }} />;
    }
    return phase === 'saved' && durationSec !== null ? (
      <Text variant="title" isTabular style={{ color }}>
        {formatDuration(durationSec)}
      </Text>
    ) : null;
  }

  return (
    <View testID="scan-panel" style={[styles.panel, { backgroundColor: background }]}>
      <View style={styles.header}>
        <View style={styles.title}>
          {icon ? (
            <Icon icon={icon} color={iconColor} size={26} />
          ) : (
            <StatusDot tone="error" size={16} />
          )}
          <Text variant="title" role="heading" style={[styles.shrinkable, { color }]}>
            {variant === 'duplicate' ? t('domain:duplicate') : phaseName}
          </Text>
        </View>
        {renderTrailing()}
      </View>
      <CodeLabel code={scan.code} variant={variant === 'normal' ? 'accent' : 'white'} />
      {remarks.map(({ text, isWarning }) => {
        const remarkColor = isWarning && variant === 'normal' ? cameraColors.duplicate : color;
        return (
          <View key={text} style={styles.remark}>
            {isWarning && <Icon icon={TriangleAlert} color={remarkColor} size={20} />}
            <Text variant="rowTitle" style={[styles.shrinkable, { color: remarkColor }]}>
              {text}
            </Text>
          </View>
        );
      })}
      {phase === 'failed' && (
        <Button
          label={t('scanAgain')}
          icon={RotateCcw}
          variant="cameraPrimary"
          onPress={onScanAgain}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  remark: { flexDirection: 'row', gap: spacing.sm },
  shrinkable: { flexShrink: 1 },
});
