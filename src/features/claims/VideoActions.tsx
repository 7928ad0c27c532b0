import type { VideoPlayer } from 'expo-video';
import Download from 'lucide-react-native/icons/download';
import ImageDown from 'lucide-react-native/icons/image-down';
import Link from 'lucide-react-native/icons/link';
import Scissors from 'lucide-react-native/icons/scissors';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayableScan } from '@/core/videoAvailability';
import { selectIsSupervisor } from '@/features/auth/authSlice';
import { useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

import { FrameForm } from './FrameForm';
import { MarketplaceForm } from './MarketplaceForm';
import { SaveVideoForm } from './SaveVideoForm';
import { ShareLinkForm } from './ShareLinkForm';

type SheetName = 'links' | 'save' | 'marketplace' | 'frame';

interface VideoActionsProps {
  scan: PlayableScan;
  player: VideoPlayer;
}

/** The ways to get a video to a buyer or a marketplace. */
export function VideoActions({ scan, player }: VideoActionsProps): ReactElement {
  const { t } = useTranslation('claims');
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const [sheet, setSheet] = useState<{ name: SheetName; positionSec: number } | null>(null);
  const closeSheet = useCallback(() => setSheet(null), []);
  const formProps = { scan, onClose: closeSheet };

  function openSheet(name: SheetName): void {
    player.pause();
    setSheet({ name, positionSec: player.currentTime });
  }

  return (
    <>
      <ButtonRow>
        {isSupervisor && (
          <Button label={t('links.title')} icon={Link} onPress={() => openSheet('links')} />
        )}
        <Button
          label={t('save.title')}
          icon={Download}
          variant={isSupervisor ? 'secondary' : 'primary'}
          onPress={() => openSheet('save')}
        />
      </ButtonRow>
      <RowGroup>
        <Row
          title={t('marketplace.title')}
          icon={Scissors}
          onPress={() => openSheet('marketplace')}
        />
        <Row title={t('frame.title')} icon={ImageDown} onPress={() => openSheet('frame')} />
      </RowGroup>
      {sheet && (
        <Sheet isVisible title={t(`${sheet.name}.title`)} onClose={closeSheet}>
          {sheet.name === 'links' && <ShareLinkForm scan={scan} />}
          {sheet.name === 'save' && <SaveVideoForm {...formProps} />}
          {sheet.name === 'marketplace' && <MarketplaceForm {...formProps} />}
          {sheet.name === 'frame' && (
            <FrameForm {...formProps} initialPositionSec={sheet.positionSec} />
          )}
        </Sheet>
      )}
    </>
  );
}
