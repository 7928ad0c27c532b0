import type { Language } from '../api/types';

interface DateFields {
  weekday: string;
  day: number;
  month: string;
  year: number;
}

interface Calendar {
  /** Abbreviations from January to December, separated by `|`. */
  months: string;
  /** Abbreviations from Sunday to Saturday, separated by `|`. */
  weekdays: string;
  formatShort(fields: DateFields): string;
  formatWithWeekday(fields: DateFields): string;
  formatWithYear(fields: DateFields): string;
}

const dayFirstFormats: Omit<Calendar, 'months' | 'weekdays'> = {
  formatShort: ({ day, month }) => `${day} ${month}`,
  formatWithWeekday: ({ weekday, day, month }) => `${weekday}, ${day} ${month}`,
  formatWithYear: ({ day, month, year }) => `${day} ${month} ${year}`,
};

/**
 * Gregorian dates with Latin digits, after Unicode CLDR. `Intl` defaults to Buddhist years in Thai
 * and Burmese digits in Burmese, and date-fns has no Filipino or Burmese locale.
 */
export const CALENDARS: Record<Language, Calendar> = {
  en: {
    ...dayFirstFormats,
    months: 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec',
    weekdays: 'Sun|Mon|Tue|Wed|Thu|Fri|Sat',
  },
  vi: {
    ...dayFirstFormats,
    months: 'thg 1|thg 2|thg 3|thg 4|thg 5|thg 6|thg 7|thg 8|thg 9|thg 10|thg 11|thg 12',
    weekdays: 'CN|Thứ 2|Thứ 3|Thứ 4|Thứ 5|Thứ 6|Thứ 7',
    formatWithYear: ({ day, month, year }) => `${day} ${month}, ${year}`,
  },
  th: {
    ...dayFirstFormats,
    months: 'ม.ค.|ก.พ.|มี.ค.|เม.ย.|พ.ค.|มิ.ย.|ก.ค.|ส.ค.|ก.ย.|ต.ค.|พ.ย.|ธ.ค.',
    weekdays: 'อาทิตย์|จันทร์|อังคาร|พุธ|พฤหัส|ศุกร์|เสาร์',
    formatWithWeekday: ({ weekday, day, month }) => `${weekday} ${day} ${month}`,
  },
  id: {
    ...dayFirstFormats,
    months: 'Jan|Feb|Mar|Apr|Mei|Jun|Jul|Agu|Sep|Okt|Nov|Des',
    weekdays: 'Min|Sen|Sel|Rab|Kam|Jum|Sab',
  },
  ms: {
    ...dayFirstFormats,
    months: 'Jan|Feb|Mac|Apr|Mei|Jun|Jul|Ogo|Sep|Okt|Nov|Dis',
    weekdays: 'Ahd|Isn|Sel|Rab|Kha|Jum|Sab',
  },
  fil: {
    months: 'Ene|Peb|Mar|Abr|May|Hun|Hul|Ago|Set|Okt|Nob|Dis',
    weekdays: 'Lin|Lun|Mar|Miy|Huw|Biy|Sab',
    formatShort: ({ day, month }) => `${month} ${day}`,
    formatWithWeekday: ({ weekday, day, month }) => `${weekday}, ${month} ${day}`,
    formatWithYear: ({ day, month, year }) => `${month} ${day}, ${year}`,
  },
  my: {
    months: 'ဇန်|ဖေ|မတ်|ဧ|မေ|ဇွန်|ဇူ|ဩ|စက်|အောက်|နို|ဒီ',
    weekdays: 'တနင်္ဂနွေ|တနင်္လာ|အင်္ဂါ|ဗုဒ္ဓဟူး|ကြာသပတေး|သောကြာ|စနေ',
    formatShort: ({ day, month }) => `${month} ${day}`,
    formatWithWeekday: ({ weekday, day, month }) => `${month} ${day} ${weekday}`,
    formatWithYear: ({ day, month, year }) => `${year} ${month} ${day}`,
  },
  zh: {
    months: '1月|2月|3月|4月|5月|6月|7月|8月|9月|10月|11月|12月',
    weekdays: '周日|周一|周二|周三|周四|周五|周六',
    formatShort: ({ day, month }) => `${month}${day}日`,
    formatWithWeekday: ({ weekday, day, month }) => `${month}${day}日 ${weekday}`,
    formatWithYear: ({ day, month, year }) => `${year}年${month}${day}日`,
  },
};
