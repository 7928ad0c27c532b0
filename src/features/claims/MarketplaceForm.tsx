import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDefaultTrim, getMaxTrimEnd, moveTrimEnd, moveTrimStart } from '@/core/trim';
import { formatDuration } from '@/i18n/formatDuration';
import { Text } from '@/ui/Text';

import { FileShareButton } from './FileShareButton';
import { FramePreview } from './FramePreview';
import { TimeSlider } from './TimeSlider';
import type { VideoFormProps } from './types';
import { useFileShare } from './useFileShare';

/** Chooses the part of a video that goes to a marketplace, and exports it. */
export function MarketplaceForm({ scan, onClose }: VideoFormProps): ReactElement {
  const { t } = useTranslation('claims');
  const { state, isRunning, start } = useFileShare(onClose);
  const { durationSec } = scan.video;
  const [range, setRange] = useState(() => getDefaultTrim(durationSec));
  const [previewedEdge, setPreviewedEdge] = useState<keyof typeof range>('startSec');
  const sliderProps = { maximumSec: getMaxTrimEnd(durationSec), stepSec: 1, isDisabled: isRunning };

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('marketplace.message')}
      </Text>
      <FramePreview video={scan.video} positionSec={range[previewedEdge]} />
      <View>
        <TimeSlider
          {...sliderProps}
          label={t('marketplace.start')}
          valueSec={range.startSec}
          onChange={(positionSec) => {
            setRange(moveTrimStart(range, positionSec, durationSec));
            setPreviewedEdge('startSec');
          }}
        />
        <TimeSlider
          {...sliderProps}
          label={t('marketplace.end')}
          valueSec={range.endSec}
          onChange={(positionSec) => {
            setRange(moveTrimEnd(range, positionSec, durationSec));
            setPreviewedEdge('endSec');
          }}
        />
      </View>
      <FileShareButton
        label={t('marketplace.submit', { duration: formatDuration(range.endSec - range.startSec) })}
        state={state}
        onPress={() => start({ request: { scanId: scan.id, kind: 'marketplace', ...range } })}
      />
    </>
  );
}
