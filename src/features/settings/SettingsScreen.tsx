import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBanner } from '@/features/alerts/NotificationBanner';
import { selectIsSupervisor } from '@/features/auth/authSlice';
import { Screen } from '@/features/shell/Screen';
import { useServices } from '@/services';
import { useAppSelector } from '@/store/hooks';
import { Text } from '@/ui/Text';

import { PairingSection } from './PairingSection';
import { PreferencesSection } from './PreferencesSection';
import { UserSection } from './UserSection';
import { WarehouseSection } from './WarehouseSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const isSupervisor = useAppSelector(selectIsSupervisor);

  return (
    <Screen title={t('title')}>
      <NotificationBanner />
      <PreferencesSection />
      <PairingSection />
      {isSupervisor && <WarehouseSection />}
      <UserSection />
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: device.appVersion })}
      </Text>
    </Screen>
  );
}
