import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/features/shell/Screen';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { SetupSteps } from './workstations/SetupSteps';

/** Takes the place of Check-in for a supervisor whose account has no workstation. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'shell']);
  const router = useRouter();
  return (
    <Screen>
      <Text variant="title" role="heading">
        {t('welcome.title')}
      </Text>
      <Text color="textSecondary">{t('setup.introduction')}</Text>
      <SetupSteps />
      <Section title={t('welcome.meanwhile')}>
        <RowGroup>
          <Row
            icon={UserPlus}
            title={t('welcome.addPackers')}
            onPress={() => router.push('/admin/team')}
          />
          <Row
            icon={Settings}
            title={t('shell:tabs.settings')}
            onPress={() => router.push('/settings')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
