import * as fc from 'fast-check';

import { cutClip } from '../../clips/cut';
import { FrameClock } from '../FrameClock';

test('a camera that delivers 15.2 fps for 10 minutes gives a clip of 10 minutes', () => {
  const clock = new FrameClock();
  const frames = Array.from({ length: 15.2 * 600 }, (_, index) => {
    const timestampMs = (index * 1000) / 15.2;
    const deliveryDelayMs = (index * 37) % 120;
    return { capturedAt: clock.getCaptureTime(timestampMs, 5000 + timestampMs + deliveryDelayMs) };
  });

  expect(cutClip(frames, 5000, 605_000).durationMs / 1000).toBeCloseTo(600, 1);
});

test('a frame that is delivered late keeps its capture time', () => {
  const clock = new FrameClock();
  clock.getCaptureTime(0, 5000);

  expect(clock.getCaptureTime(100, 5900)).toBe(5100);
});

test('a camera clock that runs slow never lags more than 2 s', () => {
  const clock = new FrameClock();
  clock.getCaptureTime(0, 0);

  expect(clock.getCaptureTime(590_000, 600_000)).toBe(598_000);
});

test('capture times increase whatever timestamps the camera reports', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1e7)), (timestamps) => {
      const clock = new FrameClock();

      const times = timestamps.map((timestamp, index) => clock.getCaptureTime(timestamp, index));

      expect(times.filter((time, index) => time <= times[index - 1])).toEqual([]);
    }),
    { seed: 1 },
  );
});
