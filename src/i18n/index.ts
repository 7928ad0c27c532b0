// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createI18n } from './createI18n';
import { FALLBACK_LANGUAGE, LANGUAGES } from './languages';
import * as en from './locales/en';
import * as fil from './locales/fil';
import * as id from './locales/id';
import * as ms from './locales/ms';
import * as my from './locales/my';
import * as th from './locales/th';
import * as vi from './locales/vi';
import * as zh from './locales/zh';

const locales = { en, vi, th, id, ms, fil, my, zh };

const resources = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    { ...locales[language].shared, ...locales[language].phone },
  ]),
);

/** The phone app's i18next instance. Components use `useTranslation` instead. */
export const i18n = createI18n(resources, FALLBACK_LANGUAGE);
