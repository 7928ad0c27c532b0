import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '@/api/getErrorMessage';
import type { ScanView } from '@/features/commands/selectors';
import { useDateFormatter } from '@/features/shell/useDateFormatter';

interface Remark {
  text: string;
  isWarning?: boolean;
}

/** Returns the sentences that the panel shows under the code, the most important first. */
export function useScanRemarks({ entry, event, hasStop }: ScanView): Remark[] {
  const { t, i18n } = useTranslation(['scan', 'domain']);
  const { formatDayTimeInline } = useDateFormatter();

  if (entry) {
    if (entry.status === 'rejected') {
      return [{ text: getErrorCodeMessage(entry.errorCode ?? 'unknown', i18n) }];
    }
    return entry.status === 'queued'
      ? [{ text: t(hasStop ? 'remarks.queuedWithStop' : 'remarks.queued') }]
      : [];
  }

  if (event.status === 'failed') {
    return [{ text: t(`domain:failureReasons.${event.failureReason ?? 'recorder_error'}`) }];
  }

  const remarks: Remark[] = [];
  if (event.firstSeen) {
    const { createdAt, workstationName, status } = event.firstSeen;
    const time = formatDayTimeInline(createdAt);
    remarks.push({ text: t('remarks.firstSeen', { time, workstationName }) });
    if (status === 'failed') remarks.push({ text: t('remarks.firstSeenFailed') });
  }
  if (event.isPackingMissing) remarks.push({ text: t('remarks.packingMissing'), isWarning: true });
  if (event.isPartial) remarks.push({ text: t('domain:partialVideo'), isWarning: true });
  return remarks;
}
