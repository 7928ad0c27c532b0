import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Monitor from 'lucide-react-native/icons/monitor';
import Send from 'lucide-react-native/icons/send';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/i18n/formatDuration';
import { Badge } from '@/ui/Badge';
import type { Tone } from '@/ui/theme';

import type { Order } from './order';

const STATUS_APPEARANCES: Record<
  Order['status'],
  { tone: Tone; icon?: LucideIcon; hasDot?: boolean }
> = {
  queued: { tone: 'neutral', icon: Clock },
  pending: { tone: 'neutral', icon: Send },
  acknowledged: { tone: 'neutral', icon: Monitor },
  recording: { tone: 'error', hasDot: true },
  stopped: { tone: 'neutral', icon: Square },
  saved: { tone: 'success', icon: Check },
  failed: { tone: 'error', icon: TriangleAlert },
};

/** A scan's status. "Saved" is shown only while the video exists and can be played. */
export function StatusBadge({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['orders', 'domain']);
  const { status, videoState, videoDurationSec, isPartial } = order;

  if (videoState === 'rejected') {
    return <Badge label={t('video.rejected.title')} tone="error" icon={TriangleAlert} />;
  }
  if (videoState === 'deleted') return <Badge label={t('video.deleted.title')} icon={Trash} />;
  if (status !== 'saved' || videoDurationSec === null) {
    return <Badge label={t(`domain:statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
  }

  const duration = formatDuration(videoDurationSec);
  return isPartial ? (
    <Badge label={t('status.partial', { duration })} tone="warning" icon={TriangleAlert} />
  ) : (
    <Badge label={t('status.saved', { duration })} {...STATUS_APPEARANCES.saved} />
  );
}

export function DuplicateBadge(): ReactElement {
  const { t } = useTranslation('domain');
  return <Badge label={t('duplicate')} tone="warning" icon={Copy} />;
}
