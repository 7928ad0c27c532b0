import { useCallback, useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '@/store/hooks';

import { shareFile, type FileProgress, type FileSource } from './shareFile';

export type FileShareState = { phase: 'idle' } | FileProgress | { phase: 'failed'; error: unknown };

interface FileShare {
  state: FileShareState;
  isRunning: boolean;
  /** Replaces the transfer in progress, if there is one. */
  start: (source: FileSource) => void;
}

/** Runs one transfer at a time, and cancels it on unmount. `onShared` must be a stable function. */
export function useFileShare(onShared: () => void): FileShare {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<FileShareState>({ phase: 'idle' });
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  const start = useCallback(
    async (source: FileSource) => {
      controller.current?.abort();
      controller.current = new AbortController();
      const { signal } = controller.current;
      const onProgress = (progress: FileProgress): void => {
        if (!signal.aborted) setState(progress);
      };
      try {
        await dispatch(shareFile(source, { onProgress, signal }));
        if (!signal.aborted) onShared();
      } catch (error) {
        if (!signal.aborted) setState({ phase: 'failed', error });
      }
    },
    [dispatch, onShared],
  );

  return { state, isRunning: 'fraction' in state, start };
}
