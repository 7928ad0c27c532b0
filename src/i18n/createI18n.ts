import { createInstance, type i18n, type Resource } from 'i18next';

import type { Language } from '../api/types';
import { FALLBACK_LANGUAGE } from './languages';

/** Creates an i18next instance that is usable at once, since `resources` are bundled. */
export function createI18n(resources: Resource, language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    // React escapes its output, and notifications are plain text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
