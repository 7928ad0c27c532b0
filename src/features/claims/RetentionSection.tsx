import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReleaseHoldMutation } from '@/api/endpoints/claimsApi';
import type { PlayableScan } from '@/core/videoAvailability';
import { selectIsSupervisor } from '@/features/auth/authSlice';
import { ActionRow } from '@/features/shell/ActionRow';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { useAppSelector } from '@/store/hooks';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { HoldSheet } from './HoldSheet';

/** How long a video is kept, and its hold, which only a supervisor can change. */
export function RetentionSection({ scan }: { scan: PlayableScan }): ReactElement {
  const { t } = useTranslation('claims');
  const { formatDate, formatDayTime } = useDateFormatter();
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const [releaseHold] = useReleaseHoldMutation();
  const [isEditing, setIsEditing] = useState(false);
  const { hold, expiresAt } = scan.video;
  const openEditor = isSupervisor ? () => setIsEditing(true) : undefined;

  return (
    <Section title={t('retention.title')}>
      {hold ? (
        <RowGroup>
          <Row
            title={t('hold.active')}
            subtitle={`${hold.userName} · ${formatDayTime(hold.heldAt)}`}
            icon={Lock}
            onPress={openEditor}
          >
            {hold.note ? <Text variant="secondary">{hold.note}</Text> : null}
          </Row>
          {isSupervisor && (
            <ActionRow
              title={t('hold.release')}
              icon={LockOpen}
              isDestructive
              dialog={{
                title: t('hold.releaseTitle'),
                message: t('hold.releaseMessage'),
                confirmLabel: t('hold.release'),
              }}
              action={() => releaseHold({ scan }).unwrap()}
            />
          )}
        </RowGroup>
      ) : (
        <RowGroup>
          <Row
            title={
              expiresAt
                ? t('retention.expiry', { date: formatDate(expiresAt) })
                : t('retention.unlimited')
            }
            icon={CalendarClock}
          />
          {isSupervisor && <Row title={t('hold.title')} icon={Lock} onPress={openEditor} />}
        </RowGroup>
      )}
      {isSupervisor && (
        <HoldSheet scan={scan} isVisible={isEditing} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
