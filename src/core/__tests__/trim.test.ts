import * as fc from 'fast-check';

import { getDefaultTrim, moveTrimEnd, moveTrimStart } from '../trim';

describe('a trim range', () => {
  it.each([
    [130, 60],
    [18.4, 18],
    [0.6, 1],
  ])('of a %s s video ends at %s s by default', (durationSec, endSec) => {
    expect(getDefaultTrim(durationSec)).toEqual({ startSec: 0, endSec });
  });

  it('keeps its end while the start moves within the limits', () => {
    expect(moveTrimStart({ startSec: 0, endSec: 60 }, 20, 130)).toEqual({
      startSec: 20,
      endSec: 60,
    });
  });

  it('pulls its start along when the end moves past one minute', () => {
    expect(moveTrimEnd({ startSec: 0, endSec: 60 }, 100, 130)).toEqual({
      startSec: 40,
      endSec: 100,
    });
  });

  it('stays inside the video and 1-60 s long after any moves', () => {
    const moves = fc.array(
      fc.tuple(fc.constantFrom(moveTrimStart, moveTrimEnd), fc.integer({ min: -10, max: 700 })),
    );

    fc.assert(
      fc.property(fc.double({ min: 1, max: 600, noNaN: true }), moves, (durationSec, steps) => {
        const { startSec, endSec } = steps.reduce(
          (range, [move, positionSec]) => move(range, positionSec, durationSec),
          getDefaultTrim(durationSec),
        );

        expect(startSec).toBeGreaterThanOrEqual(0);
        expect(endSec).toBeLessThanOrEqual(durationSec);
        expect(endSec - startSec).toBeGreaterThanOrEqual(1);
        expect(endSec - startSec).toBeLessThanOrEqual(60);
      }),
      { seed: 1 },
    );
  });
});
