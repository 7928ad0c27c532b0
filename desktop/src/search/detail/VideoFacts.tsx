import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Video } from '@/api/types';

import { Fact, FactList } from '../../ui/FactList';
import { UserText } from '../../ui/UserText';
import { useAccountDates } from '../useAccountDates';

export function VideoFacts({ video }: { video: Video }): ReactElement {
  const { t } = useTranslation(['claims', 'search']);
  const { formatDate, formatDayTime } = useAccountDates();
  const { hold, expiresAt, sha256 } = video;
  return (
    <FactList>
      {hold ? (
        <Fact label={t('hold.active')} hint={`${hold.userName} · ${formatDayTime(hold.heldAt)}`}>
          <UserText>{hold.note || t('retention.unlimited')}</UserText>
        </Fact>
      ) : (
        <Fact label={t('retention.title')}>
          {expiresAt
            ? t('retention.expiry', { date: formatDate(expiresAt) })
            : t('retention.unlimited')}
        </Fact>
      )}
      <Fact label={t('search:detail.hash')}>{sha256}</Fact>
    </FactList>
  );
}
