import Clipboard from 'lucide-react-native/icons/clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { IconButton } from '@/ui/IconButton';
import { useToast } from '@/ui/Toast';

export function CopyCodeButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('orders');
  const { clipboard } = useServices();
  const showToast = useToast();

  async function copyCode(): Promise<void> {
    await clipboard.copyText(code);
    showToast({ message: t('detail.codeCopied') });
  }

  return <IconButton icon={Clipboard} label={t('detail.copyCode')} onPress={copyCode} />;
}
