import type { ComponentProps, ReactElement } from 'react';

import { selectClockOffsetMs } from '@/features/connection/connectionSlice';
import { formatDuration } from '@/i18n/formatDuration';
import { useAppSelector } from '@/store/hooks';
import { Text } from '@/ui/Text';

import { useNow } from './useNow';

interface ElapsedTimeProps extends ComponentProps<typeof Text> {
  /** In milliseconds on the server's clock. */
  startedAt: number;
}

export function ElapsedTime({ startedAt, ...textProps }: ElapsedTimeProps): ReactElement {
  const serverNow = useNow() + useAppSelector(selectClockOffsetMs);
  return (
    <Text isTabular {...textProps}>
      {formatDuration(Math.max(0, Math.floor((serverNow - startedAt) / 1000)))}
    </Text>
  );
}
