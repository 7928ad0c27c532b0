import type { Clip } from '../clips/clip';
import { findOpenSpan, type Span } from '../clips/timeline';
import { useObservable } from '../useObservable';
import { useRecorder } from './RecorderContext';

/** Returns the clip that is being filmed, if there is one. */
export function useOpenClip(): { clip: Clip; span: Span } | null {
  const { index, clipRecorder } = useRecorder();
  const span = findOpenSpan(useObservable(clipRecorder.timeline));
  const clip = useObservable(index.clips).find(({ eventId }) => eventId === span?.eventId);
  return span && clip ? { clip, span } : null;
}
