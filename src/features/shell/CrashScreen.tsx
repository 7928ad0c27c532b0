import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { Screen } from './Screen';

/** The root error boundary's fallback. The store lives outside it, so the outbox keeps sending. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const { crashReporter } = useServices();

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <Screen hasConnectionBanner={false}>
      <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('common:retry')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
