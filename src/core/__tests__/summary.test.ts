import { getVideoPercentage, getVisibleBuckets } from '../summary';

describe('getVideoPercentage', () => {
  it.each([
    [39, 1, 97.5],
    [24_999, 1, 99.9],
    [5, 0, 100],
    [0, 0, null],
  ])('of %s videos with %s missing is %s', (videoCount, missingVideoCount, expected) => {
    expect(getVideoPercentage({ videoCount, missingVideoCount })).toBe(expected);
  });
});

describe('getVisibleBuckets', () => {
  it.each([
    ['a long shift', 24, [6, 18], [6, 18]],
    ['one busy hour', 24, [9], [9, 16]],
    ['a late evening', 24, [23], [16, 23]],
    ['a week', 7, [5], [0, 6]],
  ])('frames %s', (_name, length, activeIndexes, expectedBounds) => {
    const buckets = Array.from({ length }, (_, index) => ({
      index,
      scanCount: activeIndexes.includes(index) ? 1 : 0,
    }));

    const visibleBuckets = getVisibleBuckets(buckets);

    expect([visibleBuckets[0].index, visibleBuckets.at(-1).index]).toEqual(expectedBounds);
  });
});
