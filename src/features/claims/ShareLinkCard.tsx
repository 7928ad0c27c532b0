import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRevokeShareLinkMutation } from '@/api/endpoints/claimsApi';
import type { ShareLink } from '@/api/types';
import type { PlayableScan } from '@/core/videoAvailability';
import { ActionDialog } from '@/features/shell/ActionDialog';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { useServices } from '@/services';
import { useAnnouncement } from '@/ui/accessibility';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { CardSegment } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/tokens';

export function ShareLinkCard({
  scan,
  link,
}: {
  scan: PlayableScan;
  link: ShareLink;
}): ReactElement {
  const { t } = useTranslation('claims');
  const { clipboard, sharing } = useServices();
  const { formatDate, formatDayTime } = useDateFormatter();
  const [revokeLink] = useRevokeShareLinkMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  // The button confirms the copy itself, because a toast would lie under the sheet.
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('links.copied') : null);

  async function copyLink(): Promise<void> {
    await clipboard.copyText(link.url);
    setIsCopied(true);
  }

  return (
    <CardSegment isFirst isLast>
      <Row
        title={t('links.expiry', { date: formatDate(link.expiresAt) })}
        subtitle={`${link.userName} · ${formatDayTime(link.createdAt)}`}
        destructiveAction={{ label: t('links.revoke'), onPress: () => setIsConfirming(true) }}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            label={t(isCopied ? 'links.copied' : 'links.copy')}
            icon={isCopied ? Check : Copy}
            variant="secondary"
            onPress={copyLink}
          />
          <Button
            label={t('links.share')}
            icon={Share}
            variant="secondary"
            onPress={() => void sharing.shareLink(link.url)}
          />
        </ButtonRow>
      </View>
      {isConfirming && (
        <ActionDialog
          title={t('links.revokeTitle')}
          message={t('links.revokeMessage')}
          confirmLabel={t('links.revoke')}
          action={() => revokeLink({ scan, linkId: link.id }).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
