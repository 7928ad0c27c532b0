import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/types';
import { LANGUAGE_CHOICES } from '@/features/settings/LanguageSheet';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { RowGroup } from '@/ui/Card';
import { ChoiceSheet } from '@/ui/ChoiceSheet';
import { Row } from '@/ui/Row';

interface InvitationLanguageRowProps {
  language: Language;
  onChange: (language: Language) => void;
}

export function InvitationLanguageRow({
  language,
  onChange,
}: InvitationLanguageRowProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon={Languages}
          title={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <ChoiceSheet
        isVisible={isChoosing}
        title={t('language')}
        choices={LANGUAGE_CHOICES}
        value={language}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
