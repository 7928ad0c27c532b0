import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBytes } from '@/i18n/formatBytes';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { FileShareButton } from './FileShareButton';
import type { VideoFormProps } from './types';
import { useFileShare } from './useFileShare';

/** Starts on the labeled copy at once, and offers the original meanwhile. */
export function SaveVideoForm({ scan, onClose }: VideoFormProps): ReactElement {
  const { t } = useTranslation('claims');
  const { state, start } = useFileShare(onClose);
  const [isOriginal, setIsOriginal] = useState(false);
  const { original } = scan.video;

  useEffect(() => {
    start({ request: { scanId: scan.id, kind: 'labeled' } });
  }, [scan.id, start]);

  function saveFile(shouldSaveOriginal: boolean): void {
    setIsOriginal(shouldSaveOriginal);
    start(
      shouldSaveOriginal
        ? { download: original }
        : { request: { scanId: scan.id, kind: 'labeled' } },
    );
  }

  return (
    <>
      <Text color="textSecondary">
        {t(isOriginal ? 'save.originalMessage' : 'save.labeledMessage')}
      </Text>
      <FileShareButton label={t('save.title')} state={state} onPress={() => saveFile(isOriginal)} />
      {!isOriginal && (
        <Button
          label={t('save.original', { size: formatBytes(original.sizeBytes) })}
          variant="secondary"
          onPress={() => saveFile(true)}
        />
      )}
    </>
  );
}
