import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { normalizeCode } from '@/core/code';
import { TypedCodeSheet } from '@/features/scanner/TypedCodeSheet';
import { useAppDispatch } from '@/store/hooks';

import { checkIn } from './pairingThunks';

const CHECK_IN_CODE_LENGTH = 16;

interface CheckInCodeSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function CheckInCodeSheet(props: CheckInCodeSheetProps): ReactElement {
  const { t, i18n } = useTranslation('pairing');
  const dispatch = useAppDispatch();

  async function submitCode(text: string): Promise<string | null> {
    const code = normalizeCode(text).replaceAll('-', '').toUpperCase();
    // The server would call a mistyped code expired, and count it against the rate limit.
    if (code.length !== CHECK_IN_CODE_LENGTH) {
      return t('checkIn.wrongLength', { expected: CHECK_IN_CODE_LENGTH, actual: code.length });
    }
    try {
      await dispatch(checkIn(code));
      return null;
    } catch (error) {
      return getErrorMessage(error, i18n);
    }
  }

  return (
    <TypedCodeSheet
      {...props}
      title={t('checkIn.typeCode')}
      label={t('checkIn.codeLabel')}
      hint={t('checkIn.codeHint')}
      submitLabel={t('checkIn.title')}
      onSubmit={submitCode}
    />
  );
}
