import { useRouter } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { getErrorCodeMessage } from '@/api/getErrorMessage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useAnnouncement } from '@/ui/accessibility';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { TONE_COLORS, useColors } from '@/ui/theme';
import { radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { isFailureNotice, noticesDismissed } from './noticesSlice';
import { selectOwnNotices } from './selectors';
import type { Notice } from './types';

interface NoticeCardProps {
  /** A scan whose failure the screen already shows. */
  displayedScanId?: string;
  style?: ViewProps['style'];
}

function useNoticeText(notice: Notice | undefined): { title: string; detail: string } | null {
  const { t, i18n } = useTranslation(['commands', 'domain']);
  if (!notice) return null;
  const { cause } = notice;
  const title = t(`notices.titles.${cause.type}`);
  switch (cause.type) {
    case 'failed':
      return { title, detail: t(`domain:failureReasons.${cause.reason}`) };
    case 'partial':
      return { title, detail: t('notices.partialDetail') };
    case 'interrupted':
      return { title, detail: t('notices.interruptedDetail', { userName: cause.userName }) };
    case 'duplicate':
      return { title, detail: t('notices.duplicateDetail') };
    case 'rejected':
    case 'stop_rejected':
      return { title, detail: getErrorCodeMessage(cause.errorCode, i18n) };
  }
}

/** The user's newest notice. It opens the order when pressed, and stays until it is dismissed. */
export function NoticeCard({ displayedScanId, style }: NoticeCardProps): ReactElement | null {
  const { t } = useTranslation('commands');
  const dispatch = useAppDispatch();
  const router = useRouter();
  const colors = useColors();
  const notices = useAppSelector(selectOwnNotices).filter(
    (notice) => notice.eventId !== displayedScanId || !isFailureNotice(notice),
  );
  const [notice] = notices;
  const text = useNoticeText(notice);
  useAnnouncement(notice && text && [text.title, notice.code, text.detail].join('. '));
  if (!notice || !text) return null;

  const { foreground, background } = TONE_COLORS[isFailureNotice(notice) ? 'error' : 'warning'];
  const dismiss = (dismissed: Notice[]): void => {
    dispatch(noticesDismissed(dismissed.map(({ eventId }) => eventId)));
  };
  const openOrder = (): void => {
    dismiss([notice]);
    router.push(`/order/${notice.eventId}`);
  };

  return (
    <View
      role="alert"
      testID="notice"
      style={[
        styles.card,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
        style,
      ]}
    >
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t('notices.openHint')}
          onPress={openOrder}
          style={styles.body}
        >
          <Icon icon={TriangleAlert} color={colors[foreground]} />
          <View style={styles.text}>
            <Text variant="rowTitle" color={foreground}>
              {text.title}
            </Text>
            <Text variant="code">{notice.code}</Text>
            <Text variant="secondary" color={foreground}>
              {text.detail}
            </Text>
          </View>
        </Touchable>
        <IconButton icon={X} label={t('notices.dismiss')} onPress={() => dismiss([notice])} />
      </View>
      {notices.length > 1 && (
        <Touchable
          onPress={() => dismiss(notices)}
          style={[styles.footer, { borderColor: colors[foreground] }]}
        >
          <Text variant="label" color={foreground} align="center">
            {t('notices.dismissAll', { total: notices.length })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.banner, borderWidth: sizes.border },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  body: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  footer: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
