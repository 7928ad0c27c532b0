import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ChoiceSheet } from '@/ui/ChoiceSheet';

import { languageSelected, selectLanguage } from './settingsSlice';

export const LANGUAGE_CHOICES = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

interface LanguageSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function LanguageSheet(props: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);

  return (
    <ChoiceSheet
      {...props}
      title={t('language')}
      choices={LANGUAGE_CHOICES}
      value={language}
      onChange={(choice) => dispatch(languageSelected(choice))}
    />
  );
}
