import { RotateCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormPage } from '../../ui/FormPage';
import type { EnvironmentFault } from '../environment';

export type BlockedReason = EnvironmentFault | 'other_tab' | 'start_failed';

/** Explains why this tab can't record. */
export function BlockedPage({ reason }: { reason: BlockedReason }): ReactElement {
  const { t } = useTranslation(['recorder', 'common']);
  return (
    <FormPage title={t(`faults.${reason}.title`)}>
      <Banner tone={reason === 'other_tab' ? 'neutral' : 'error'}>
        {t(`faults.${reason}.message`)}
      </Banner>
      {reason === 'start_failed' && (
        <Button variant="primary" size="large" icon={RotateCw} onClick={() => location.reload()}>
          {t('common:retry')}
        </Button>
      )}
    </FormPage>
  );
}
