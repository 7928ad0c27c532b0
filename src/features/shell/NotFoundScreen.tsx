import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { Screen } from './Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const router = useRouter();

  return (
    <Screen hasConnectionBanner={false}>
      <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
