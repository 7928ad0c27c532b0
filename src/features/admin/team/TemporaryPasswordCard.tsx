import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CodeLabel } from '@/ui/CodeLabel';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { spacing } from '@/ui/tokens';

import type { Member } from './teamApi';

interface TemporaryPasswordCardProps {
  member: Member;
  password: string;
}

export function TemporaryPasswordCard({
  member,
  password,
}: TemporaryPasswordCardProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { clipboard } = useServices();
  const showToast = useToast();

  async function copyPassword(): Promise<void> {
    await clipboard.copyText(password);
    showToast({ message: t('copied') });
  }

  return (
    <Card style={styles.card}>
      <Text variant="heading" role="heading">
        {t('team.handOver', { name: member.displayName })}
      </Text>
      <View style={styles.field}>
        <Text variant="secondary" color="textSecondary">
          {t('common:email')}
        </Text>
        <Text variant="rowTitle">{member.email}</Text>
      </View>
      <View style={styles.field}>
        <Text variant="secondary" color="textSecondary">
          {t('team.temporaryPassword')}
        </Text>
        <CodeLabel code={password} />
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('team.handOverHint')}
      </Text>
      <Button
        variant="secondary"
        icon={Copy}
        label={t('team.copyPassword')}
        onPress={copyPassword}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  field: { gap: spacing.xs },
});
