import { Copy, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanEvent } from '@/api/types';
import { getVideoAvailability } from '@/core/videoAvailability';

import { Badge } from '../../ui/Badge';
import { VIDEO_APPEARANCES } from './videoAppearances';

/** What is unusual about a scan. A first scan with a complete video has no badge. */
export function ScanBadges({ scan }: { scan: ScanEvent }): ReactElement {
  const { t } = useTranslation(['orders', 'domain']);
  const availability = getVideoAvailability(scan);
  return (
    <>
      {availability !== 'available' && (
        <Badge {...VIDEO_APPEARANCES[availability]}>{t(`video.${availability}.title`)}</Badge>
      )}
      {scan.isPartial && (
        <Badge tone="warning" icon={TriangleAlert}>
          {t('domain:partialVideo')}
        </Badge>
      )}
      {scan.isDuplicate && (
        <Badge tone="warning" icon={Copy}>
          {t('domain:duplicate')}
        </Badge>
      )}
    </>
  );
}
