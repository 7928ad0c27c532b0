import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/features/shell/Screen';
import { Text } from '@/ui/Text';

import { SetupSteps } from './SetupSteps';

export function NewWorkstationScreen(): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Screen title={t('workstations.add')} hasBack>
      <Text color="textSecondary">{t('setup.introduction')}</Text>
      <SetupSteps />
    </Screen>
  );
}
