import { cutClip } from '../cut';

function buildFrames(startMs, endMs, intervalMs = 100) {
  const frameCount = Math.floor((endMs - startMs) / intervalMs) + 1;
  return Array.from({ length: frameCount }, (_, index) => ({
    capturedAt: startMs + index * intervalMs,
  }));
}

test('frames after the end are left out', () => {
  const cut = cutClip(buildFrames(0, 9000), 3000, 5000);

  expect(cut.frames.at(-1).frame.capturedAt).toBe(5000);
  expect(cut.hasGap).toBe(false);
});

test('frames are timed from the first one, each until the next', () => {
  const cut = cutClip([{ capturedAt: 500 }, { capturedAt: 560 }, { capturedAt: 700 }], 600, 700);

  expect(cut.frames.map(({ startMs }) => startMs)).toEqual([0, 60, 200]);
  expect(cut.frames.slice(0, 2).map(({ durationMs }) => durationMs)).toEqual([60, 140]);
});

test('a scan that ends between two frames keeps its pre-roll', () => {
  const cut = cutClip(buildFrames(0, 4000), 3010, 3060);

  expect(cut.frames).toHaveLength(31);
  expect(cut.hasGap).toBe(false);
});

test.each([
  ['starts late', buildFrames(6000, 20_000)],
  ['ends early', buildFrames(0, 12_000)],
  ['has a hole', [...buildFrames(0, 8000), ...buildFrames(10_000, 20_000)]],
])('footage that %s has a gap', (_, frames) => {
  expect(cutClip(frames, 3000, 20_000).hasGap).toBe(true);
});

test('a hole in the pre-roll is not a gap', () => {
  const frames = [{ capturedAt: 0 }, ...buildFrames(2500, 6000)];

  expect(cutClip(frames, 3000, 6000).hasGap).toBe(false);
});

test.each([
  ['is empty', []],
  ['stops before the scan', buildFrames(0, 1000)],
  ['starts after the end', buildFrames(7000, 9000)],
])('a log that %s gives no clip', (_, frames) => {
  expect(cutClip(frames, 3000, 6000)).toBeNull();
});
