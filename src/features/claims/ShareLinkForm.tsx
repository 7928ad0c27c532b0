import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateShareLinkMutation, useGetShareLinksQuery } from '@/api/endpoints/claimsApi';
import { getErrorMessage } from '@/api/getErrorMessage';
import { DEFAULT_SHARE_LIFETIME_DAYS, SHARE_LIFETIMES_DAYS } from '@/core/claimLimits';
import type { PlayableScan } from '@/core/videoAvailability';
import { useServices } from '@/services';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ErrorText } from '@/ui/ErrorText';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { ShareLinkCard } from './ShareLinkCard';

/** Creates a video's links, and lists those that still work. */
export function ShareLinkForm({ scan }: { scan: PlayableScan }): ReactElement {
  const { t, i18n } = useTranslation(['claims', 'common']);
  const { sharing } = useServices();
  const [lifetimeDays, setLifetimeDays] = useState(DEFAULT_SHARE_LIFETIME_DAYS);
  const [createLink, creation] = useCreateShareLinkMutation();
  const query = useGetShareLinksQuery({ scan }, { refetchOnMountOrArgChange: true });
  const links = query.data ?? [];

  async function createAndShare(): Promise<void> {
    const { data: link } = await createLink({ scan, lifetimeDays });
    if (link) await sharing.shareLink(link.url);
  }

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('links.message')}
      </Text>
      <Text variant="label">{t('links.lifetime')}</Text>
      <View style={styles.lifetimes}>
        {SHARE_LIFETIMES_DAYS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={t('links.days', { count: dayCount })}
            isSelected={dayCount === lifetimeDays}
            onPress={() => setLifetimeDays(dayCount)}
          />
        ))}
      </View>
      {creation.error ? <ErrorText message={getErrorMessage(creation.error, i18n)} /> : null}
      <Button
        label={t('links.create')}
        icon={Link}
        isLoading={creation.isLoading}
        onPress={createAndShare}
      />
      {(links.length > 0 || query.isError) && (
        <Section title={t('links.activeTitle')}>
          {query.isError && (
            <>
              <ErrorText message={t('links.loadFailed')} />
              <Button label={t('common:retry')} variant="secondary" onPress={query.refetch} />
            </>
          )}
          {links.map((link) => (
            <ShareLinkCard key={link.id} scan={scan} link={link} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lifetimes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.xs },
});
