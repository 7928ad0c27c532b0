import { useState, type ComponentProps, type ReactElement } from 'react';

import { Row } from '@/ui/Row';

import { ActionDialog } from './ActionDialog';

interface ActionRowProps extends Omit<ComponentProps<typeof Row>, 'onPress'> {
  dialog: Pick<ComponentProps<typeof ActionDialog>, 'title' | 'message' | 'confirmLabel'>;
  action: () => Promise<unknown>;
}

/** A row that asks in a dialog, then sends a request. */
export function ActionRow({
  dialog,
  action,
  isDestructive = false,
  ...rowProps
}: ActionRowProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Row
        hasChevron={false}
        {...rowProps}
        isDestructive={isDestructive}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ActionDialog
          {...dialog}
          isDestructive={isDestructive}
          action={action}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
