import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatter, type DateFormatter } from '@/i18n/dateFormatter';
import { resolveLanguage } from '@/i18n/languages';

export function useDateFormatter(timeZone: string): DateFormatter {
  const { t, i18n } = useTranslation();
  const language = resolveLanguage([i18n.language]);
  return useMemo(() => createDateFormatter({ language, timeZone, t }), [language, timeZone, t]);
}
