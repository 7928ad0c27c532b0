import { createContext, use } from 'react';

import type { Recorder } from '../startRecorder';

export const RecorderContext = createContext<Recorder | null>(null);

export function useRecorder(): Recorder {
  const recorder = use(RecorderContext);
  if (!recorder) throw new Error('useRecorder must be called inside RecorderContext');
  return recorder;
}
