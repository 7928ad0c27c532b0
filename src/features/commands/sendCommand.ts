import { RequestError } from '@/api/errors';
import type { ScanEvent, Schemas } from '@/api/types';
import { selectDeviceId } from '@/features/auth/authSlice';
import { selectClockOffsetMs } from '@/features/connection/connectionSlice';
import type { AppThunk, RootState } from '@/store/types';

import type { OutboxEntry } from './types';

/** Short, because the packer waits this long for "Queued" on a network that carries no traffic. */
const SOCKET_TIMEOUT_MS = 2000;
const HTTP_TIMEOUT_MS = 5000;

function getCommandAgeMs(entry: OutboxEntry): number {
  return Math.max(0, Date.now() - entry.createdAt);
}

function estimateServerTime(state: RootState): string {
  return new Date(Date.now() + selectClockOffsetMs(state)).toISOString();
}

function sendBySocket(entry: OutboxEntry): AppThunk<Promise<ScanEvent>> {
  return (_dispatch, getState, { socket }) => {
    const fields = {
      eventId: entry.eventId,
      workstationId: entry.workstationId,
      commandAgeMs: getCommandAgeMs(entry),
      sentAt: estimateServerTime(getState()),
    };
    const command: Schemas['PhoneCommand'] =
      entry.type === 'stop'
        ? { ...fields, type: 'stop' }
        : { ...fields, type: 'scan', code: entry.code, commandType: entry.commandType };
    return socket.request('command', command, SOCKET_TIMEOUT_MS);
  };
}

function sendByHttp(entry: OutboxEntry): AppThunk<Promise<ScanEvent>> {
  return async (_dispatch, getState, { http }) => {
    const { eventId, workstationId } = entry;
    const request: Schemas['StopRequest'] = {
      deviceId: selectDeviceId(getState()),
      commandAgeMs: getCommandAgeMs(entry),
    };
    const options = { timeout: HTTP_TIMEOUT_MS };
    const { data: scan } = await (entry.type === 'stop'
      ? http.post<ScanEvent>(`/scans/${eventId}/stop`, request, options)
      : http.post<ScanEvent>(
          '/scans',
          {
            ...request,
            eventId,
            workstationId,
            code: entry.code,
            commandType: entry.commandType,
            sentAt: estimateServerTime(getState()),
          } satisfies Schemas['ScanRequest'],
          options,
        ));
    if (scan?.id !== eventId) {
      throw new RequestError({ code: 'unavailable', message: `response is not scan ${eventId}` });
    }
    return scan;
  };
}

/** Makes one attempt to deliver `entry`. Both paths are idempotent on the server. */
export function sendCommand(entry: OutboxEntry): AppThunk<Promise<ScanEvent>> {
  return entry.status === 'sending' ? sendBySocket(entry) : sendByHttp(entry);
}
