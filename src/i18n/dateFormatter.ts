import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import type { Language } from '../api/types';
import { CALENDARS } from './calendars';
import { resolveTimeZone } from './resolveTimeZone';

/** An ISO 8601 string or epoch milliseconds. */
type Instant = string | number;

export interface DateFormatter {
  /** `09:41` */
  formatTime(instant: Instant): string;
  /** `09:41:07` */
  formatTimeWithSeconds(instant: Instant): string;
  /** `11 Jan`, or `11 Jan 2026` in another year. */
  formatDate(instant: Instant): string;
  /** `Today`, `Yesterday`, `Mon, 11 Jan`, or `11 Jan 2026` in another year. */
  formatDay(instant: Instant): string;
  /** `Yesterday, 16:12` or `11 Jan, 16:12` */
  formatDayTime(instant: Instant): string;
  /** `yesterday, 16:12`, for the middle of a sentence. */
  formatDayTimeInline(instant: Instant): string;
  /** `2027-01-11`, for grouping by day. */
  getDayKey(instant: Instant): string;
}

interface DateFormatterOptions {
  language: Language;
  /** An IANA name such as `Asia/Jakarta`. */
  timeZone: string;
  t: TFunction<'common'>;
}

const RELATIVE_DAYS = ['today', 'yesterday'] as const;

export function createDateFormatter({
  language,
  timeZone,
  t,
}: DateFormatterOptions): DateFormatter {
  const calendar = CALENDARS[language];
  // Only numeric fields are read, because Hermes's support for offset names differs by platform.
  const numericFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: resolveTimeZone(timeZone),
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    second: '2-digit',
    hour12: false,
  });

  /** Returns the zone's calendar day, as noon on the device's clock, and its time of day. */
  function getZonedParts(instant: Instant): { date: Date; time: string } {
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = numericFormat
      .format(new Date(instant))
      .split(/\D+/)
      .map(Number);
    const time = [hour % 24, minute, second].map((field) => String(field).padStart(2, '0'));
    return { date: new Date(year, month - 1, day, 12), time: time.join(':') };
  }

  const getToday = () => getZonedParts(Date.now()).date;

  const getRelativeDay = (instant: Instant) =>
    RELATIVE_DAYS[differenceInCalendarDays(getToday(), getZonedParts(instant).date)];

  const formatTime = (instant: Instant) => getZonedParts(instant).time.slice(0, 'HH:mm'.length);

  function formatCalendarDate(instant: Instant, format: 'formatShort' | 'formatWithWeekday') {
    const { date } = getZonedParts(instant);
    const isCurrentYear = date.getFullYear() === getToday().getFullYear();
    return calendar[isCurrentYear ? format : 'formatWithYear']({
      weekday: calendar.weekdays.split('|')[date.getDay()] ?? '',
      day: date.getDate(),
      month: calendar.months.split('|')[date.getMonth()] ?? '',
      year: date.getFullYear(),
    });
  }

  const formatDate = (instant: Instant) => formatCalendarDate(instant, 'formatShort');

  const formatDateAndTime = (instant: Instant, group: 'dayTime' | 'dayTimeInline') =>
    t(`${group}.${getRelativeDay(instant) ?? 'date'}`, {
      date: formatDate(instant),
      time: formatTime(instant),
    });

  return {
    formatTime,
    formatTimeWithSeconds: (instant) => getZonedParts(instant).time,
    formatDate,
    formatDay(instant) {
      const relativeDay = getRelativeDay(instant);
      return relativeDay ? t(relativeDay) : formatCalendarDate(instant, 'formatWithWeekday');
    },
    formatDayTime: (instant) => formatDateAndTime(instant, 'dayTime'),
    formatDayTimeInline: (instant) => formatDateAndTime(instant, 'dayTimeInline'),
    getDayKey: (instant) => lightFormat(getZonedParts(instant).date, 'yyyy-MM-dd'),
  };
}
