import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderFilter } from '@/features/orders/orderFilter';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { FileShareButton } from './FileShareButton';
import { useFileShare } from './useFileShare';

/** Exports every scan that matches `filter`, not only the loaded pages. */
export function SpreadsheetButton({ filter }: { filter: OrderFilter }): ReactElement {
  const { t } = useTranslation('claims');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = useCallback(() => setIsOpen(false), []);

  return (
    <>
      <IconButton
        icon={FileSpreadsheet}
        label={t('spreadsheet.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isVisible title={t('spreadsheet.title')} onClose={closeSheet}>
          <SpreadsheetForm filter={filter} onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

function SpreadsheetForm({
  filter,
  onClose,
}: {
  filter: OrderFilter;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('claims');
  const { state, start } = useFileShare(onClose);
  return (
    <>
      <Text color="textSecondary">{t('spreadsheet.message')}</Text>
      <FileShareButton
        label={t('spreadsheet.submit')}
        state={state}
        onPress={() => start({ request: { filter } })}
      />
    </>
  );
}
