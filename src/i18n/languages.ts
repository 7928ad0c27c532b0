import type { Language } from '../api/types';

/** Each language's name in that language, in the order of the language picker. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  vi: 'Tiếng Việt',
  th: 'ไทย',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  fil: 'Filipino',
  my: 'မြန်မာ',
  zh: '简体中文',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const FALLBACK_LANGUAGE = 'en' satisfies Language;

/** Codes that Android reports for Indonesian and Filipino. */
const LANGUAGE_ALIASES: Record<string, Language> = { in: 'id', tl: 'fil' };

/** Returns the first supported language among `localeTags` (such as `th-TH`), or English. */
export function resolveLanguage(localeTags: readonly string[]): Language {
  for (const localeTag of localeTags) {
    const code = localeTag.toLowerCase().replace(/[-_].*/, '');
    const language = LANGUAGES.find((it) => it === code || it === LANGUAGE_ALIASES[code]);
    if (language) return language;
  }
  return FALLBACK_LANGUAGE;
}
