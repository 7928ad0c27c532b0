import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { spacing } from './tokens';

export interface TextFieldProps extends Omit<InputProps, 'isInvalid'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Input aria-label={label} isInvalid={Boolean(error)} {...props} />
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
