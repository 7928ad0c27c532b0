import type { AxiosInstance } from 'axios';

import { isRetryableError, toApiError, type ApiErrorCode } from '@/api/errors';
import type { SocketClient } from '@/api/socketClient';
import type { RecorderProtocol } from '@/api/socketProtocol';
import type { ScanEvent, Schemas } from '@/api/types';

/**
 * The server handles a socket's scans and statuses one at a time, and a disconnect fails them at once. A
 * short timeout would only add repeats to the queue of a server that is already slow.
 */
const REPORT_TIMEOUT_MS = 60_000;
/** An upload may take any time, as long as it makes progress. */
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

/** Failures that aren't the clip's fault, besides those that any client retries. */
const TRANSIENT_CODES: readonly ApiErrorCode[] = [
  'bad_request', // The server's answer to a body that was cut off.
  'checksum_mismatch',
  'storage_full',
  'unauthorized',
  'unknown',
];

export type RecorderSocket = SocketClient<RecorderProtocol>;

export interface RecorderApi {
  registerScan(request: Schemas['DesktopScanRequest']): Promise<ScanEvent>;
  reportStatus(report: Schemas['StatusReport']): Promise<ScanEvent>;
  createCheckInCode(): Promise<Schemas['CheckInCode']>;
  uploadVideo(
    eventId: string,
    file: Blob,
    sha256: string,
    onProgress: (fraction: number) => void,
  ): Promise<Schemas['UploadReceipt']>;
}

export function createRecorderApi(socket: RecorderSocket, http: AxiosInstance): RecorderApi {
  return {
    registerScan: (request) => socket.request('scan', request, REPORT_TIMEOUT_MS),
    reportStatus: (report) => socket.request('status', report, REPORT_TIMEOUT_MS),
    createCheckInCode: async () =>
      (await http.post<Schemas['CheckInCode']>('/check-in-codes')).data,

    async uploadVideo(eventId, file, sha256, onProgress) {
      const abortController = new AbortController();
      const startIdleTimer = () =>
        setTimeout(() => abortController.abort(), UPLOAD_IDLE_TIMEOUT_MS);
      let idleTimer = startIdleTimer();
      const response = await http
        .put<Schemas['UploadReceipt']>(`/scans/${eventId}/video`, file, {
          headers: { 'Content-Type': 'video/mp4', 'X-Content-SHA256': sha256 },
          timeout: 0,
          signal: abortController.signal,
          onUploadProgress: ({ progress = 0 }) => {
            clearTimeout(idleTimer);
            idleTimer = startIdleTimer();
            onProgress(progress);
          },
        })
        .finally(() => clearTimeout(idleTimer));
      return response.data;
    },
  };
}

/** Returns the server's reason for refusing a clip, or null if a retry may succeed. */
export function getRejectionCode(error: unknown): ApiErrorCode | null {
  const { code } = toApiError(error);
  return isRetryableError(error) || TRANSIENT_CODES.includes(code) ? null : code;
}
