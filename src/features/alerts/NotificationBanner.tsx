import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';

import { notificationsRequested, selectNotificationPermission } from './alertsSlice';

/** Shown while the app may not post notifications. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  if (permission === null || permission === 'granted') return null;

  return (
    <Banner
      icon={BellOff}
      message={t('notificationsOff')}
      action={{ label: t('turnOn'), onPress: () => dispatch(notificationsRequested()) }}
    />
  );
}
