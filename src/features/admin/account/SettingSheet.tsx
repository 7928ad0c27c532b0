import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { ActionDialog } from '@/features/shell/ActionDialog';
import { RadioList } from '@/ui/RadioList';
import { ErrorText } from '@/ui/ErrorText';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

type Warning = Pick<ComponentProps<typeof ActionDialog>, 'title' | 'message' | 'confirmLabel'>;

interface SettingSheetProps<Value> {
  title: string;
  description: string;
  value: Value;
  values: readonly Value[];
  formatValue: (value: Value) => string;
  /** Returns the question to ask before a change that destroys data, or null. */
  getWarning?: (value: Value) => Warning | null;
  onSave: (value: Value) => Promise<unknown>;
  onClose: () => void;
}

/** Saves the choice that is pressed. It is open while mounted, and stays open to show a failure. */
export function SettingSheet<Value>({
  title,
  description,
  value,
  values,
  formatValue,
  getWarning,
  onSave,
  onClose,
}: SettingSheetProps<Value>): ReactElement {
  const { i18n } = useTranslation();
  const [checkedValue, setCheckedValue] = useState(value);
  const [question, setQuestion] = useState<{ value: Value; warning: Warning } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function selectValue(newValue: Value): Promise<void> {
    setErrorMessage(null);
    const warning = getWarning?.(newValue);
    if (warning) return setQuestion({ value: newValue, warning });
    setCheckedValue(newValue);
    try {
      await onSave(newValue);
      onClose();
    } catch (error) {
      setCheckedValue(value);
      setErrorMessage(getErrorMessage(error, i18n));
    }
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <Text variant="secondary" color="textSecondary">
        {description}
      </Text>
      {errorMessage && <ErrorText message={errorMessage} />}
      <RadioList
        choices={values.map((choice) => ({ value: choice, label: formatValue(choice) }))}
        value={checkedValue}
        onChange={selectValue}
      />
      {question && (
        <ActionDialog
          {...question.warning}
          // The sheet stays open: iOS can't dismiss two nested modals at once.
          action={() => onSave(question.value).then(() => setCheckedValue(question.value))}
          onClose={() => setQuestion(null)}
        />
      )}
    </Sheet>
  );
}
