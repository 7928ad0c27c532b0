import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { selectAccount } from '@/features/auth/authSlice';
import { Screen } from '@/features/shell/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

import { NameRow } from '../NameRow';
import { updateAccount } from './accountApi';
import { SettingRow } from './SettingRow';
import { getCityName } from './timeZones';

const DUPLICATE_WINDOWS_DAYS = [1, 7, 14, 30, 60, 90];
const MAX_CLIP_LENGTHS_SEC = [2, 5, 10, 20, 30, 60].map((minutes) => minutes * 60);
const RETENTION_PERIODS_DAYS = [null, 365, 180, 90, 60, 30];

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation(['admin', 'settings']);
  const router = useRouter();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  if (!account) return null;

  const saveChange = (change: Schemas['AccountUpdate']): Promise<void> =>
    dispatch(updateAccount(change));
  const formatDays = (count: number): string => t('account.days', { count });

  return (
    <Screen title={t('settings:warehouse.account')} hasBack>
      <RowGroup>
        <NameRow name={account.name} onSave={(name) => saveChange({ name })} />
        <Row
          icon={Globe}
          title={t('account.timeZone.label')}
          subtitle={getCityName(account.timeZone)}
          onPress={() => router.push('/admin/account/time-zone')}
        />
      </RowGroup>
      <Section title={t('account.scansAndVideos')}>
        <RowGroup>
          <SettingRow
            icon={Copy}
            title={t('account.duplicateWindow.label')}
            description={t('account.duplicateWindow.description')}
            value={account.duplicateWindowDays}
            values={DUPLICATE_WINDOWS_DAYS}
            formatValue={formatDays}
            onSave={(duplicateWindowDays) => saveChange({ duplicateWindowDays })}
          />
          <SettingRow
            icon={Timer}
            title={t('account.maxClipLength.label')}
            description={t('account.maxClipLength.description')}
            value={account.maxClipLengthSec}
            values={MAX_CLIP_LENGTHS_SEC}
            formatValue={(seconds) => t('account.minutes', { count: Math.round(seconds / 60) })}
            onSave={(maxClipLengthSec) => saveChange({ maxClipLengthSec })}
          />
          <SettingRow
            icon={CalendarClock}
            title={t('account.retention.label')}
            description={t('account.retention.description')}
            value={account.retentionDays}
            values={RETENTION_PERIODS_DAYS}
            formatValue={(days) => (days ? formatDays(days) : t('account.retention.forever'))}
            getWarning={(days) =>
              days !== null && days < (account.retentionDays ?? Infinity)
                ? {
                    title: t('account.retention.confirmTitle', { period: formatDays(days) }),
                    message: t('account.retention.confirmMessage'),
                    confirmLabel: t('account.retention.confirm'),
                  }
                : null
            }
            onSave={(retentionDays) => saveChange({ retentionDays })}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
