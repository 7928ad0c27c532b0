import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '@/features/auth/authSlice';
import { createDateFormatter, type DateFormatter } from '@/i18n/dateFormatter';
import { resolveLanguage } from '@/i18n/languages';
import { useAppSelector } from '@/store/hooks';

/** Formats dates in the interface language and the account's time zone. */
export function useDateFormatter(): DateFormatter {
  const { t, i18n } = useTranslation();
  const language = resolveLanguage([i18n.language]);
  const timeZone = useAppSelector(selectAccount)?.timeZone ?? 'UTC';
  return useMemo(() => createDateFormatter({ language, timeZone, t }), [language, timeZone, t]);
}
