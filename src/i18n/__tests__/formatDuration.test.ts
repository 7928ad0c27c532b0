import * as fc from 'fast-check';

import { formatDuration } from '../formatDuration';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [42.9, '0:42'],
    [127, '2:07'],
    [3727, '1:02:07'],
    [-3, '0:00'],
  ])('formats %d seconds as %s', (totalSeconds, expected) => {
    expect(formatDuration(totalSeconds)).toBe(expected);
  });

  it('produces fields that add up to the input', () => {
    const parseDuration = (text) => text.split(':').reduce((sum, it) => sum * 60 + Number(it), 0);

    fc.assert(
      fc.property(fc.nat(500_000), (totalSeconds) => {
        expect(parseDuration(formatDuration(totalSeconds))).toBe(totalSeconds);
      }),
      { seed: 1 },
    );
  });
});
