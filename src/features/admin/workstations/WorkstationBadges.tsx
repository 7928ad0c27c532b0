import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workstation } from '@/api/types';
import { Badge } from '@/ui/Badge';

import { BadgeRow } from '../BadgeRow';
import { getWorkstationState, type WorkstationState } from './workstationState';

const APPEARANCES: Record<WorkstationState, Omit<ComponentProps<typeof Badge>, 'label'>> = {
  archived: { icon: Archive },
  revoked: { icon: Unplug },
  offline: { icon: WifiOff, tone: 'warning' },
  fault: { icon: TriangleAlert, tone: 'error' },
  recording: { hasDot: true, tone: 'error' },
  idle: { icon: Check, tone: 'success' },
};

export function WorkstationBadges({ workstation }: { workstation: Workstation }): ReactElement {
  const { t } = useTranslation(['admin', 'domain']);
  const state = getWorkstationState(workstation);
  const { fault, pendingUploadCount } = workstation;
  const label =
    state === 'fault'
      ? t(`domain:workstationFaults.${fault ?? 'recorder_error'}`)
      : t(`workstations.states.${state}`);

  return (
    <BadgeRow>
      <Badge label={label} {...APPEARANCES[state]} />
      {pendingUploadCount > 0 && (
        <Badge
          icon={CloudUpload}
          label={t('workstations.uploadsWaiting', { count: pendingUploadCount })}
        />
      )}
    </BadgeRow>
  );
}
