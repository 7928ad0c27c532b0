import { useRouter } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUser } from '@/features/auth/authSlice';
import { SignOutDialog } from '@/features/auth/SignOutDialog';
import { useAppSelector } from '@/store/hooks';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function UserSection(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const router = useRouter();
  const user = useAppSelector(selectUser);
  const [isSigningOut, setIsSigningOut] = useState(false);

  if (!user) return null;
  return (
    <Section title={t('signedIn')}>
      <RowGroup>
        <Row icon={CircleUser} title={user.displayName} subtitle={t(`common:roles.${user.role}`)}>
          <Text variant="caption" color="textSecondary">
            {user.email}
          </Text>
        </Row>
        <Row
          icon={KeyRound}
          title={t('changePassword')}
          onPress={() => router.push('/change-password')}
        />
        <Row
          icon={LogOut}
          title={t('common:signOut')}
          isDestructive
          hasChevron={false}
          onPress={() => setIsSigningOut(true)}
        />
      </RowGroup>
      <SignOutDialog isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Section>
  );
}
