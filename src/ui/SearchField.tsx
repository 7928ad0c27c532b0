import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

/** While the field has text, a Clear button replaces `trailing`. */
export function SearchField({ trailing, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      icon={Search}
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      trailing={
        props.value ? (
          <IconButton icon={X} label={t('clear')} onPress={() => props.onChangeText('')} />
        ) : (
          trailing
        )
      }
    />
  );
}
