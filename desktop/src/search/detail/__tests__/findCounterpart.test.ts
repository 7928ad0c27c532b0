import type { CommandType, ScanEvent } from '@/api/types';
import { buildScan } from '@/testing/fixtures';

import { findCounterpart } from '../findCounterpart';

function buildScanOnDay(day: number, commandType: CommandType, fields: Partial<ScanEvent> = {}) {
  const createdAt = `2027-01-0${day}T03:00:00.000Z`;
  return buildScan({
    id: `day-${day}`,
    createdAt,
    commandType,
    videoState: 'available',
    ...fields,
  });
}

/** A parcel that was packed, returned, packed again and returned again, newest first. */
const HISTORY = [
  buildScanOnDay(5, 'refund'),
  buildScanOnDay(4, 'new_packing'),
  buildScanOnDay(3, 'return_goods'),
  buildScanOnDay(2, 'ship_out'),
  buildScanOnDay(1, 'new_packing'),
];

it.each([
  [1, 'day-3'],
  [2, undefined],
  [3, 'day-1'],
  [4, 'day-5'],
  [5, 'day-4'],
])('pairs the scan of day %i with %s', (day, expectedId) => {
  const scan = HISTORY[5 - day]!;
  const occurrences = HISTORY.filter((other) => other !== scan);

  expect(findCounterpart({ ...scan, occurrences })?.id).toBe(expectedId);
});

it('passes over a packing scan that has no video', () => {
  const occurrences = [
    buildScanOnDay(2, 'new_packing', { videoState: 'none' }),
    buildScanOnDay(1, 'new_packing'),
  ];

  expect(findCounterpart({ ...buildScanOnDay(3, 'return_goods'), occurrences })?.id).toBe('day-1');
});
