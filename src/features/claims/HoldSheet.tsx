import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHoldVideoMutation } from '@/api/endpoints/claimsApi';
import { getErrorMessage } from '@/api/getErrorMessage';
import { MAX_HOLD_NOTE_LENGTH } from '@/core/claimLimits';
import type { PlayableScan } from '@/core/videoAvailability';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

interface HoldSheetProps {
  scan: PlayableScan;
  isVisible: boolean;
  onClose: () => void;
}

/** Sets or edits a hold. An unsaved note survives closing the sheet. */
export function HoldSheet({ scan, isVisible, onClose }: HoldSheetProps): ReactElement {
  const { t, i18n } = useTranslation(['claims', 'common']);
  const [holdVideo, { error, isLoading }] = useHoldVideoMutation();
  const [draftNote, setDraftNote] = useState<string | null>(null);
  const { hold } = scan.video;
  const note = draftNote ?? hold?.note ?? '';

  async function saveHold(): Promise<void> {
    const result = await holdVideo({ scan, note });
    if (result.error) return;
    setDraftNote(null);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t(hold ? 'hold.active' : 'hold.title')} onClose={onClose}>
      <Text variant="secondary" color="textSecondary">
        {t('hold.message')}
      </Text>
      <TextField
        label={t('hold.note')}
        placeholder={t('hold.notePlaceholder')}
        value={note}
        onChangeText={setDraftNote}
        maxLength={MAX_HOLD_NOTE_LENGTH}
        multiline
      />
      {error ? <ErrorText message={getErrorMessage(error, i18n)} /> : null}
      <Button
        label={t(hold ? 'common:save' : 'hold.submit')}
        isLoading={isLoading}
        onPress={saveHold}
      />
    </Sheet>
  );
}
