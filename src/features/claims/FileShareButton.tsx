import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { sizes, spacing } from '@/ui/tokens';

import type { FileShareState } from './useFileShare';

interface FileShareButtonProps {
  label: string;
  state: FileShareState;
  onPress: () => void;
}

/** The button that starts a transfer. It gives way to the progress, and returns after a failure. */
export function FileShareButton({ label, state, onPress }: FileShareButtonProps): ReactElement {
  const { t, i18n } = useTranslation(['claims', 'common']);

  if (state.phase === 'idle') return <Button label={label} icon={Download} onPress={onPress} />;
  if (state.phase === 'failed') {
    // The download is the only step whose failure has no code.
    const hasCode = toApiError(state.error).code !== 'unknown';
    return (
      <>
        <ErrorText message={hasCode ? getErrorMessage(state.error, i18n) : t('file.failed')} />
        <Button label={t('common:retry')} icon={RotateCw} onPress={onPress} />
      </>
    );
  }

  const phaseLabel = t(`file.${state.phase}`);
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.labels}>
        <Text variant="label">{phaseLabel}</Text>
        <Text variant="label" color="textSecondary" isTabular>
          {`${Math.floor(state.fraction * 100)}%`}
        </Text>
      </View>
      <ProgressBar fraction={state.fraction} label={phaseLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
