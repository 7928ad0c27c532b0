import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/i18n/formatDuration';
import { useAppSelector } from '@/store/hooks';
import { Card, RowGroup } from '@/ui/Card';
import { CodeLabel } from '@/ui/CodeLabel';
import { StatusDot } from '@/ui/StatusDot';
import { Text } from '@/ui/Text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { ElapsedTime } from './ElapsedTime';
import { getScanPhase } from './scanPhase';
import { type ScanView, selectLatestScan, selectOpenScan } from './selectors';

function ActiveScanSummary({ scan }: { scan: ScanView }): ReactElement {
  const { t } = useTranslation(['commands', 'domain']);
  const phase = getScanPhase(scan);
  return (
    <>
      <View style={styles.header}>
        <StatusDot tone={phase === 'recording' ? 'error' : 'warning'} />
        <View style={styles.titles}>
          <Text variant="rowTitle">{t(`phases.${phase}`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`domain:commandTypes.${scan.commandType}`)}
          </Text>
        </View>
        {phase === 'recording' && <ElapsedTime startedAt={scan.scannedAt} variant="heading" />}
      </View>
      <CodeLabel code={scan.code} />
    </>
  );
}

function IdleSummary({ lastScan }: { lastScan: ScanView | null }): ReactElement {
  const { t } = useTranslation('commands');
  const durationSec = lastScan?.event?.videoDurationSec ?? null;
  const phaseName = lastScan && t(`phases.${getScanPhase(lastScan)}`);
  const status = durationSec === null ? phaseName : `${phaseName} ${formatDuration(durationSec)}`;
  return (
    <View>
      <View style={styles.header}>
        <StatusDot tone="neutral" />
        <Text variant="rowTitle" style={styles.idleTitle}>
          {t('notRecording')}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {lastScan ? `${lastScan.code} · ${status}` : t('idleHint')}
      </Text>
    </View>
  );
}

/** What the workstation is filming, or else how its last scan ended. Opens that order. */
export function RecordingCard(): ReactElement | null {
  const router = useRouter();
  const openScan = useAppSelector(selectOpenScan);
  const latestScan = useAppSelector(selectLatestScan);
  const scan = openScan ?? latestScan;
  if (!scan) {
    return (
      <Card testID="recording-card" style={styles.content}>
        <IdleSummary lastScan={null} />
      </Card>
    );
  }

  const phase = getScanPhase(scan);
  // Until the queue is sent, what the desktop is doing is unknown; the banner covers this state.
  if (phase === 'queued') return null;
  return (
    <RowGroup>
      <Touchable
        testID="recording-card"
        onPress={() => router.push(`/order/${scan.id}`)}
        style={styles.content}
      >
        {openScan || phase === 'stopping' ? (
          <ActiveScanSummary scan={scan} />
        ) : (
          <IdleSummary lastScan={scan} />
        )}
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.md + spacing.xxs,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  idleTitle: { flex: 1 },
});
