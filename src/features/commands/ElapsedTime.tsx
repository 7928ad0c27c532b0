import type { ComponentProps, ReactElement } from 'react';

import { selectClockOffsetMs } from '@/features/connection/connectionSlice';
import { formatDuration } from '@/i18n/formatDuration';
import { useAppSelector } from '@/store/hooks';
import { Text } from '@/ui/Text';

import { useCurrentTime } from './useCurrentTime';

interface ElapsedTimeProps extends ComponentProps<typeof Text> {
  /** In milliseconds on the server's clock. */
  startedAt: number;
}

export function ElapsedTime({ startedAt, ...textProps }: ElapsedTimeProps): ReactElement {
  const serverNow = useCurrentTime() + useAppSelector(selectClockOffsetMs);
  return (
    <Text isTabular {...textProps}>
      {formatDuration((serverNow - startedAt) / 1000)}
    </Text>
  );
}
