/** Decides where clips end. All times are local time. */

import { BUFFER_DURATION_MS } from '../capture/PacketBuffer';

/** A scan older than this on arrival was queued, and more commands may be queued behind it. */
const LATE_SCAN_AGE_MS = 1500;
/** How long a late scan's clip waits for those commands before its end is final. */
const LATE_SCAN_GRACE_MS = 2000;

export type Interruption = 'camera_unavailable' | 'storage_full' | 'recorder_error';

export interface ClipEnd {
  at: number;
  /** The fault that ended the clip, if one did. */
  interruption: Interruption | null;
}

export interface Span {
  eventId: string;
  scannedAt: number;
  /** Where the clip ends if nothing ends it earlier. */
  limitAt: number;
  /** Can only move earlier, and not at all once `isClosed`. */
  end: ClipEnd | null;
  closableAt: number;
  isClosed: boolean;
}

export type Timeline = readonly Span[];

/** Adds a scan, which ends the clips scanned before it and is ended by the scan after it. */
export function addScan(
  timeline: Timeline,
  scan: Pick<Span, 'eventId' | 'scannedAt' | 'limitAt'>,
  now: number,
): Timeline {
  const nextScannedAt = Math.min(
    ...timeline.map(({ scannedAt }) => scannedAt).filter((time) => time > scan.scannedAt),
  );
  const isLate = now - scan.scannedAt > LATE_SCAN_AGE_MS;
  const span: Span = {
    ...scan,
    end: null,
    closableAt: isLate ? now + LATE_SCAN_GRACE_MS : now,
    isClosed: false,
  };
  return [
    ...timeline.map((other) =>
      other.scannedAt <= scan.scannedAt ? shortenSpan(other, scan.scannedAt) : other,
    ),
    Number.isFinite(nextScannedAt) ? shortenSpan(span, nextScannedAt) : span,
  ];
}

/** Ends one clip at `at`, unless it already ends earlier. */
export function endSpan(
  timeline: Timeline,
  eventId: string,
  at: number,
  interruption: Interruption | null = null,
): Timeline {
  return timeline.map((span) =>
    span.eventId === eventId ? shortenSpan(span, at, interruption) : span,
  );
}

export function extendOpenSpan(timeline: Timeline, limitAt: number): Timeline {
  return timeline.map((span) => (span.end ? span : { ...span, limitAt }));
}

/** Returns the clip that is still filming. There is at most one. */
export function findOpenSpan(timeline: Timeline): Span | undefined {
  return timeline.find((span) => span.end === null);
}

/** Makes the ends that are due final, and drops spans too old to bound a late scan. */
export function closeDueSpans(
  timeline: Timeline,
  now: number,
): { timeline: Timeline; closed: { eventId: string; end: ClipEnd }[] } {
  const closed = timeline.flatMap(({ eventId, end, isClosed, closableAt }) =>
    end && !isClosed && closableAt <= now ? [{ eventId, end }] : [],
  );
  if (closed.length === 0) return { timeline, closed };
  const closedIds = new Set(closed.map(({ eventId }) => eventId));
  return {
    closed,
    timeline: timeline
      .filter((span) => !span.isClosed || now - span.scannedAt <= BUFFER_DURATION_MS)
      .map((span) => (closedIds.has(span.eventId) ? { ...span, isClosed: true } : span)),
  };
}

function shortenSpan(span: Span, time: number, interruption: Interruption | null = null): Span {
  const at = Math.min(Math.max(time, span.scannedAt), span.limitAt);
  if (span.isClosed || (span.end && span.end.at <= at)) return span;
  return { ...span, end: { at, interruption } };
}
