import { runExport } from '@/api/runExport';
import type { Download, Schemas } from '@/api/types';
import { selectLanguage } from '@/features/settings/settingsSlice';
import type { AppThunk } from '@/store/types';

type ExportRequest =
  | Omit<Schemas['VideoExportRequest'], 'language'>
  | Omit<Schemas['SpreadsheetExportRequest'], 'language'>;

/** A file that exists, or one that the server has to produce first. */
export type FileSource = { download: Download } | { request: ExportRequest };

export interface FileProgress {
  phase: 'preparing' | 'downloading';
  /** From 0 to 1, within the phase. */
  fraction: number;
}

interface ShareFileOptions {
  onProgress: (progress: FileProgress) => void;
  signal: AbortSignal;
}

/** Obtains a file and opens the share sheet with it. Rejects on a failure or an abort. */
export function shareFile(
  source: FileSource,
  { onProgress, signal }: ShareFileOptions,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { http, services }) => {
    function exportFile(request: ExportRequest): Promise<Download> {
      onProgress({ phase: 'preparing', fraction: 0 });
      return runExport({
        http,
        request: { ...request, language: selectLanguage(getState()) },
        onProgress: (fraction) => onProgress({ phase: 'preparing', fraction }),
        signal,
      });
    }

    const { url, fileName, mimeType } =
      'download' in source ? source.download : await exportFile(source.request);
    if (signal.aborted) return;
    onProgress({ phase: 'downloading', fraction: 0 });
    await services.sharing.shareFile({
      url: services.apiUrl + url,
      fileName,
      mimeType,
      onProgress: (fraction) => onProgress({ phase: 'downloading', fraction }),
      signal,
    });
  };
}
