import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plug from 'lucide-react-native/icons/plug';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workstation } from '@/api/types';
import { ActionRow } from '@/features/shell/ActionRow';
import {
  useRevokeWorkstationMutation,
  useUpdateWorkstationMutation,
} from '@/features/workstations/workstationsApi';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';

type RowTexts = Pick<ComponentProps<typeof ActionRow>, 'title' | 'subtitle' | 'dialog'>;

export function WorkstationActions({ workstation }: { workstation: Workstation }): ReactElement {
  const { t } = useTranslation('admin');
  const router = useRouter();
  const [updateWorkstation] = useUpdateWorkstationMutation();
  const [revokeWorkstation] = useRevokeWorkstationMutation();
  const { id, name, isArchived, isRevoked, pendingUploadCount } = workstation;

  function getTexts(action: 'revoke' | 'archive' | 'restore'): RowTexts {
    const paragraphs: string[] = [t(`workstations.${action}.message`)];
    if (action !== 'restore' && pendingUploadCount > 0) {
      paragraphs.push(t('workstations.uploadsWarning', { count: pendingUploadCount }));
    }
    const label = t(`workstations.${action}.label`);
    return {
      title: label,
      subtitle: t(`workstations.${action}.hint`),
      dialog: {
        title: t(`workstations.${action}.title`, { name }),
        message: paragraphs.join('\n\n'),
        confirmLabel: label,
      },
    };
  }

  if (isArchived) {
    return (
      <RowGroup>
        <ActionRow
          key="restore"
          {...getTexts('restore')}
          icon={ArchiveRestore}
          action={() => updateWorkstation({ id, isArchived: false }).unwrap()}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {isRevoked ? (
        <Row
          icon={Plug}
          title={t('workstations.setUp')}
          subtitle={t('workstations.setUpHint', { name })}
          onPress={() => router.push('/admin/workstations/new')}
        />
      ) : (
        <ActionRow
          {...getTexts('revoke')}
          icon={Unplug}
          isDestructive
          action={() => revokeWorkstation(id).unwrap()}
        />
      )}
      <ActionRow
        {...getTexts('archive')}
        icon={Archive}
        isDestructive
        action={() => updateWorkstation({ id, isArchived: true }).unwrap()}
      />
    </RowGroup>
  );
}
