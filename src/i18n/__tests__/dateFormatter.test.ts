import { i18n } from '..';
import { createDateFormatter } from '../dateFormatter';

const createFormatter = (language = 'en', timeZone = 'Asia/Jakarta') =>
  createDateFormatter({ language, timeZone, t: i18n.getFixedT(language) });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T03:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('createDateFormatter', () => {
  it("counts 23:54 UTC as today's morning in Jakarta", () => {
    expect(createFormatter().formatDayTime('2027-01-10T23:54:00Z')).toBe('Today, 06:54');
  });

  it("starts a day at the zone's midnight", () => {
    const { getDayKey } = createFormatter();

    expect(getDayKey('2027-01-10T16:59:59Z')).toBe('2027-01-10');
    expect(getDayKey('2027-01-10T17:00:00Z')).toBe('2027-01-11');
  });

  it('prints midnight as hour 00', () => {
    expect(createFormatter().formatTimeWithSeconds('2027-01-10T17:00:05Z')).toBe('00:00:05');
  });

  it("uses the device's zone in place of one that the device doesn't know", () => {
    const deviceTime = new Date(2027, 0, 11, 9, 41).getTime();

    expect(createFormatter('en', 'Europe/Unknown').formatTime(deviceTime)).toBe('09:41');
  });

  it('applies a half-hour offset', () => {
    expect(createFormatter('my', 'Asia/Yangon').formatTime('2027-01-11T00:00:00Z')).toBe('06:30');
  });

  it('uses lower case in the middle of a sentence', () => {
    expect(createFormatter().formatDayTimeInline('2027-01-10T09:12:00Z')).toBe('yesterday, 16:12');
  });

  it.each([
    ['2027-01-11T01:00:00Z', 'Today'],
    ['2027-01-10T01:00:00Z', 'Yesterday'],
    ['2027-01-08T01:00:00Z', 'Fri, 8 Jan'],
    ['2027-01-12T01:00:00Z', 'Tue, 12 Jan'],
  ])('names the day of %s as %s', (instant, expected) => {
    expect(createFormatter().formatDay(instant)).toBe(expected);
  });

  it.each([
    ['en', '25 Dec 2026'],
    ['vi', '25 thg 12, 2026'],
    ['th', '25 ธ.ค. 2026'],
    ['id', '25 Des 2026'],
    ['ms', '25 Dis 2026'],
    ['fil', 'Dis 25, 2026'],
    ['my', '2026 ဒီ 25'],
    ['zh', '2026年12月25日'],
  ])('prints a Gregorian year and Latin digits in %s', (language, expected) => {
    expect(createFormatter(language).formatDate('2026-12-25T05:00:00Z')).toBe(expected);
  });
});
