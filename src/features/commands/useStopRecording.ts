import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/store/hooks';
import { useToast } from '@/ui/Toast';

import { stopRecording } from './commandThunks';

/** Returns the handler of a Stop button, which says so when there is nothing to stop. */
export function useStopRecording(): () => void {
  const { t } = useTranslation('commands');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return () => {
    if (!dispatch(stopRecording())) showToast({ message: t('nothingToStop'), tone: 'neutral' });
  };
}
