import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHoldVideoMutation, useReleaseHoldMutation } from '@/api/endpoints/claimsApi';
import { getErrorMessage } from '@/api/getErrorMessage';
import { MAX_HOLD_NOTE_LENGTH } from '@/core/claimLimits';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/FormPage';
import { TextField } from '../../ui/TextField';
import { ConfirmDialog } from './ConfirmDialog';
import type { VideoDialogProps } from './dialogProps';
import styles from './dialogs.module.css';

export function HoldDialog({ scan, onClose }: VideoDialogProps): ReactElement {
  const { t, i18n } = useTranslation(['claims', 'common']);
  const formId = useId();
  const { hold } = scan.video;
  const [note, setNote] = useState(hold?.note.replace(/\s+/g, ' ') ?? '');
  const [isReleasing, setIsReleasing] = useState(false);
  const [holdVideo, { isLoading, error }] = useHoldVideoMutation();
  const [releaseHold] = useReleaseHoldMutation();

  if (isReleasing) {
    return (
      <ConfirmDialog
        title={t('hold.releaseTitle')}
        message={t('hold.releaseMessage')}
        confirmLabel={t('hold.release')}
        action={() => releaseHold({ scan }).unwrap()}
        onClose={onClose}
      />
    );
  }

  async function submit(): Promise<void> {
    const result = await holdVideo({ scan, note });
    if (!result.error) onClose();
  }

  return (
    <Dialog
      title={t(hold ? 'hold.active' : 'hold.title')}
      onClose={onClose}
      actions={
        <>
          {hold && (
            <Button variant="danger" onClick={() => setIsReleasing(true)}>
              {t('hold.release')}
            </Button>
          )}
          <Button type="submit" form={formId} variant="primary" isBusy={isLoading}>
            {t(hold ? 'common:save' : 'hold.submit')}
          </Button>
        </>
      }
    >
      <p className={styles.message}>{t('hold.message')}</p>
      <Form
        id={formId}
        onSubmit={(event) => {
          event.preventDefault();
          void submit();
        }}
      >
        <TextField
          label={t('hold.note')}
          placeholder={t('hold.notePlaceholder')}
          maxLength={MAX_HOLD_NOTE_LENGTH}
          value={note}
          onChange={(event) => setNote(event.target.value)}
        />
        {error && <Banner tone="error">{getErrorMessage(error, i18n)}</Banner>}
      </Form>
    </Dialog>
  );
}
