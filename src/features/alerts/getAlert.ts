import type { UnknownAction } from '@reduxjs/toolkit';

import { getErrorCodeMessage } from '@/api/getErrorMessage';
import type { ScanEvent } from '@/api/types';
import {
  clipInterrupted,
  commandRejected,
  noticeAdded,
  scanFailed,
  scanQueued,
  scanRefused,
  scanVerdictReceived,
} from '@/features/commands/actions';
import { i18n } from '@/i18n';
import type { LocalNotification } from '@/services/push/types';
import type { Tone } from '@/services/types';

export interface Alert {
  tone: Tone;
  /** Posted if the app is in the background. Absent for a direct response to the user's input. */
  notification?: Pick<LocalNotification, 'scanId' | 'title' | 'body'>;
}

function getVerdictAlert(scan: ScanEvent): Alert {
  const title = scan.isDuplicate ? 'alerts:duplicate' : 'alerts:newOrder';
  const commandType = i18n.t(`domain:commandTypes.${scan.commandType}`);
  return {
    tone: scan.isDuplicate ? 'duplicate' : 'new_order',
    notification: {
      scanId: scan.id,
      title: i18n.t(title, { code: scan.code }),
      body: `${commandType} · ${scan.workstationName}`,
    },
  };
}

export function createErrorAlert(scanId: string | null, title: string, body: string): Alert {
  return { tone: 'error', notification: { scanId, title, body } };
}

/** One alert that stands for all the scans made while the socket was down. */
export function getMissedScansAlert(scans: ScanEvent[]): Alert {
  const [firstScan] = scans;
  if (firstScan && scans.length === 1) {
    return getVerdictAlert(firstScan);
  }
  return {
    tone: scans.some((scan) => scan.isDuplicate) ? 'duplicate' : 'new_order',
    notification: {
      scanId: null,
      title: i18n.t('alerts:missedScans', { count: scans.length }),
      body: scans.map((scan) => scan.code).join(', '),
    },
  };
}

/** Returns the alert that `action` calls for, if any. */
export function getAlert(action: UnknownAction): Alert | null {
  if (scanVerdictReceived.match(action)) {
    return getVerdictAlert(action.payload.scan);
  }
  if (scanQueued.match(action)) {
    return { tone: 'queued' };
  }
  if (scanRefused.match(action)) {
    return { tone: 'error' };
  }
  if (scanFailed.match(action)) {
    const { id, code, failureReason } = action.payload.scan;
    const reason = i18n.t(`domain:failureReasons.${failureReason ?? 'recorder_error'}`);
    return createErrorAlert(id, i18n.t('alerts:noVideo', { code }), reason);
  }
  if (commandRejected.match(action)) {
    const { entry, errorCode } = action.payload;
    const title =
      entry.type === 'scan'
        ? i18n.t('alerts:noVideo', { code: entry.code })
        : i18n.t('alerts:stopRejected');
    return createErrorAlert(entry.eventId, title, getErrorCodeMessage(errorCode, i18n));
  }
  if (clipInterrupted.match(action)) {
    const { scan, interruptedScan } = action.payload;
    return createErrorAlert(
      interruptedScan.id,
      i18n.t('alerts:videoCutShort', { code: interruptedScan.code }),
      i18n.t('alerts:interruptedBy', { name: scan.userName }),
    );
  }
  if (noticeAdded.match(action) && action.payload.cause.type === 'partial') {
    const { eventId, code } = action.payload;
    const title = i18n.t('alerts:videoCutShort', { code });
    return createErrorAlert(eventId, title, i18n.t('alerts:checkVideo'));
  }
  return null;
}
