import Languages from 'lucide-react-native/icons/languages';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { SwitchRow } from '@/ui/SwitchRow';

import { LanguageSheet } from './LanguageSheet';
import { selectLanguage, selectSettings, soundToggled, vibrationToggled } from './settingsSlice';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const { soundOn, vibrateOn } = useAppSelector(selectSettings);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          icon={Languages}
          title={t('common:language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <SwitchRow
          icon={Volume2}
          title={t('sound')}
          isOn={soundOn}
          onChange={(isOn) => dispatch(soundToggled(isOn))}
        />
        <SwitchRow
          icon={Vibrate}
          title={t('vibration')}
          isOn={vibrateOn}
          onChange={(isOn) => dispatch(vibrationToggled(isOn))}
        />
      </RowGroup>
      <LanguageSheet isVisible={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </>
  );
}
