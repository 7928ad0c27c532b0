import type { ResourceKey } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import { resolveLanguage } from '@/i18n/languages';
import { sharedResources } from '@/i18n/sharedResources';

const LANGUAGE_STORAGE_KEY = 'packreel.language';

const localeFiles = import.meta.glob<ResourceKey>(
  ['./locales/*/*.json', '../../src/i18n/locales/*/{claims,live,orders,summary}.json'],
  { eager: true, import: 'default' },
);

const chosenLanguage = localStorage.getItem(LANGUAGE_STORAGE_KEY);
const initialLanguage = resolveLanguage(chosenLanguage ? [chosenLanguage] : navigator.languages);

/** The i18next instance of every desktop page. Components use `useTranslation` instead. */
export const i18n = createI18n(sharedResources, initialLanguage);

for (const [filePath, strings] of Object.entries(localeFiles)) {
  const [language = '', namespace = ''] = filePath.replace('.json', '').split('/').slice(-2);
  i18n.addResourceBundle(language, namespace, strings);
}

// The `lang` attribute selects the font and line height.
document.documentElement.lang = initialLanguage;
i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
});
