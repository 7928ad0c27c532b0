import { createDateFormatter } from '@/i18n/dateFormatter';
import { buildScan } from '@/testing/fixtures';

import { memoizeDayKey } from '../list/groupByDay';
import { createFilterPredicate } from '../orderFilter';

/** 09:41 in Jakarta. */
const NOW = '2027-01-11T02:41:00.000Z';

function matches(filter, fields, timeZone = 'Asia/Jakarta') {
  const { getDayKey } = createDateFormatter({ language: 'en', timeZone });
  const predicate = createFilterPredicate(filter, Date.parse(NOW), memoizeDayKey(getDayKey));
  return predicate(buildScan({ createdAt: NOW, ...fields }));
}

describe('createFilterPredicate', () => {
  it.each([
    ['today', '2027-01-10T23:54:00.000Z', true],
    ['today', '2027-01-10T16:59:59.000Z', false],
    ['7d', '2027-01-04T17:00:00.000Z', true],
    ['7d', '2027-01-04T16:59:59.000Z', false],
  ])("applies %s to %s in the account's time zone: %s", (range, createdAt, expected) => {
    expect(matches({ range }, { createdAt })).toBe(expected);
  });

  it('starts the day at a half-hour offset in Yangon', () => {
    const isToday = (createdAt) => matches({ range: 'today' }, { createdAt }, 'Asia/Yangon');

    expect(['2027-01-10T17:29:59Z', '2027-01-10T17:30:00Z'].map(isToday)).toEqual([false, true]);
  });

  it('searches all dates', () => {
    expect(matches({ q: '577301', range: 'today' }, { createdAt: '2020-01-01T00:00:00Z' })).toBe(
      true,
    );
  });

  it.each([
    ['spxvn', true],
    ['301', true],
    ['sp', true],
    ['01', false],
    ['%', false],
  ])('matches SPXVN048213577301 against the search %s: %s', (q, expected) => {
    expect(matches({ q }, {})).toBe(expected);
  });

  it.each([
    [{ type: 'refund' }, { commandType: 'refund' }],
    [{ workstationId: 'workstation-2' }, { workstationId: 'workstation-2' }],
    [{ dup: true }, { isDuplicate: true }],
    [{ noVideo: true }, { status: 'failed' }],
    [{ noVideo: true }, { isPartial: true }],
    [{ noVideo: true }, { videoState: 'rejected' }],
  ])('lets %j match only a scan with %j', (filter, fields) => {
    expect([matches(filter, fields), matches(filter, {})]).toEqual([true, false]);
  });

  it('does not add a video to "No video" for the moment of its upload', () => {
    expect(matches({ noVideo: true }, { status: 'saved', videoState: 'awaiting_upload' })).toBe(
      false,
    );
  });
});
