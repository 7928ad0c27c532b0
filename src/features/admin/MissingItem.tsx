import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';

/** Replaces a detail screen's content when its link names an id that the account doesn't have. */
export function MissingItem(): ReactElement {
  const { t } = useTranslation('errors');
  return <EmptyState icon={SearchX} title={t('not_found')} />;
}
