import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '@/features/auth/authSlice';
import { selectLanguage } from '@/features/settings/settingsSlice';
import { createDateFormatter, type DateFormatter } from '@/i18n/dateFormatter';
import { useAppSelector } from '@/store/hooks';

/** Formats dates in the interface language and the account's time zone. */
export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const timeZone = useAppSelector(selectAccount)?.timeZone ?? 'UTC';
  return useMemo(() => createDateFormatter({ language, timeZone, t }), [language, timeZone, t]);
}
