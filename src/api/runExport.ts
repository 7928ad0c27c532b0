import type { AxiosInstance } from 'axios';

import { isRetryableError, RequestError } from './errors';
import type { Download, Export, Schemas } from './types';

const POLL_INTERVAL_MS = 400;
/** About 10 s of polls: the job goes on through a short outage, so the wait does too. */
const MAX_CONSECUTIVE_FAILURES = 25;

export type ExportRequest = Schemas['VideoExportRequest'] | Schemas['SpreadsheetExportRequest'];

interface RunExportOptions {
  http: AxiosInstance;
  request: ExportRequest;
  /** Gets the job's progress, from 0 to 1. */
  onProgress: (progress: number) => void;
  /** Stops waiting, and makes the promise reject. The server keeps the file for a later request. */
  signal: AbortSignal;
}

/** Starts an export on the server and resolves with its file once that is ready. */
export async function runExport(options: RunExportOptions): Promise<Download> {
  const { http, request, onProgress, signal } = options;
  const path = 'filter' in request ? '/exports/spreadsheet' : '/exports/video';
  let job = (await http.post<Export>(path, request, { signal })).data;
  let failureCount = 0;

  while (!job.download) {
    if (job.status === 'failed') {
      throw new RequestError({ code: 'internal_error', message: `export ${job.id} failed` });
    }
    onProgress(job.progress);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    try {
      job = (await http.get<Export>(`/exports/${job.id}`, { signal })).data;
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      const canRetry = isRetryableError(error) && failureCount < MAX_CONSECUTIVE_FAILURES;
      if (signal.aborted || !canRetry) throw error;
    }
  }
  return job.download;
}
