import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileShareButton } from './FileShareButton';
import { FramePreview } from './FramePreview';
import { TimeSlider } from './TimeSlider';
import type { VideoFormProps } from './types';
import { useFileShare } from './useFileShare';

const FRAME_STEP_SEC = 0.1;

/** Exports one frame as a JPEG, starting from where the player stands. */
export function FrameForm({
  scan,
  initialPositionSec,
  onClose,
}: VideoFormProps & { initialPositionSec: number }): ReactElement {
  const { t } = useTranslation('claims');
  const { state, isRunning, start } = useFileShare(onClose);
  const [positionSec, setPositionSec] = useState(initialPositionSec);

  return (
    <>
      <FramePreview video={scan.video} positionSec={positionSec} />
      <TimeSlider
        label={t('frame.position')}
        valueSec={positionSec}
        maximumSec={scan.video.durationSec}
        stepSec={FRAME_STEP_SEC}
        isDisabled={isRunning}
        onChange={setPositionSec}
      />
      <FileShareButton
        label={t('frame.submit')}
        state={state}
        onPress={() =>
          start({ request: { scanId: scan.id, kind: 'frame', startSec: positionSec } })
        }
      />
    </>
  );
}
