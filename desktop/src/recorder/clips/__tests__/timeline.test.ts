import * as fc from 'fast-check';

import { addScan, closeDueSpans, endSpan, extendOpenSpan, findOpenSpan } from '../timeline';

const MAX_LENGTH_MS = 600_000;

function scan(timeline, eventId, scannedAt, now = scannedAt) {
  return addScan(timeline, { eventId, scannedAt, limitAt: scannedAt + MAX_LENGTH_MS }, now);
}

function getEnds(timeline) {
  return Object.fromEntries(timeline.map(({ eventId, end }) => [eventId, end?.at ?? null]));
}

test('a scan ends the clip before it at the time of the scan', () => {
  const timeline = scan(scan([], 'a', 1000), 'b', 30_000, 90_000);

  expect(getEnds(timeline)).toEqual({ a: 30_000, b: null });
});

test('a late scan ends at the next scan and leaves the newer recording open', () => {
  const timeline = scan(scan([], 'newer', 70_000), 'late', 30_000, 90_000);

  expect(getEnds(timeline)).toEqual({ late: 70_000, newer: null });
});

test('a late scan stays open to the commands queued behind it for 2 s', () => {
  const timeline = scan(scan([], 'newer', 70_000), 'late', 30_000, 90_000);
  const stopped = endSpan(closeDueSpans(timeline, 91_999).timeline, 'late', 45_000);

  expect(closeDueSpans(stopped, 92_000).closed).toEqual([
    { eventId: 'late', end: { at: 45_000, interruption: null } },
  ]);
});

test('a late Stop does not end the next parcel', () => {
  const timeline = endSpan(scan(scan([], 'a', 1000), 'b', 5000), 'a', 6000);

  expect(getEnds(timeline)).toEqual({ a: 5000, b: null });
});

test('a closed clip keeps its end', () => {
  const { timeline } = closeDueSpans(endSpan(scan([], 'a', 1000), 'a', 9000), 9000);

  expect(getEnds(scan(timeline, 'late', 4000, 10_000))).toEqual({ a: 9000, late: null });
});

test('a fault does not mark a clip that a queued Stop ended before it', () => {
  const interrupted = endSpan(scan([], 'a', 1000), 'a', 9000, 'camera_unavailable');

  expect(endSpan(interrupted, 'a', 5000)[0].end).toEqual({ at: 5000, interruption: null });
});

test('a clip never ends after its maximum length', () => {
  expect(getEnds(endSpan(scan([], 'a', 0), 'a', 700_000))).toEqual({ a: 600_000 });
});

test('extending moves the limit of the open clip only', () => {
  const timeline = extendOpenSpan(scan(scan([], 'a', 0), 'b', 1000), 900_000);

  expect(timeline.map(({ limitAt }) => limitAt)).toEqual([600_000, 900_000]);
});

test('closed clips older than the packet buffer are dropped', () => {
  const first = closeDueSpans(endSpan(scan([], 'old', 0), 'old', 1000), 1000).timeline;
  const second = endSpan(scan(first, 'new', 200_000), 'new', 201_000);

  expect(getEnds(closeDueSpans(second, 201_000).timeline)).toEqual({ new: 201_000 });
});

test('in any arrival order, each clip ends at the next scan and only the latest is open', () => {
  const scanTimes = fc.uniqueArray(fc.nat(120_000), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(scanTimes, (times) => {
      const timeline = times.reduce((spans, time) => scan(spans, `${time}`, time, 120_000), []);

      const sorted = times.toSorted((first, second) => first - second);
      const expected = sorted.map((time, index) => [time, sorted[index + 1] ?? null]);
      expect(getEnds(timeline)).toEqual(Object.fromEntries(expected));
      expect(findOpenSpan(timeline).scannedAt).toBe(sorted.at(-1));
    }),
    { seed: 1 },
  );
});
