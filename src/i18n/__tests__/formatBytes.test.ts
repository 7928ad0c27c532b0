import { formatBytes } from '../formatBytes';

it.each([
  [0, '0 B'],
  [8_400_000, '8.4 MB'],
  [30_000_000, '30 MB'],
  [999_600_000, '1 GB'],
  [126_400_000_000, '126 GB'],
  [2e15, '2000 TB'],
])('formatBytes(%s) is %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
