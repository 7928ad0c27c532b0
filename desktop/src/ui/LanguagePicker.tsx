import { Languages } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';

import { Select } from './Select';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker(): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Select
      label={t('language')}
      isLabelHidden
      icon={Languages}
      value={i18n.language}
      options={OPTIONS}
      onChange={(language) => void i18n.changeLanguage(language)}
    />
  );
}
