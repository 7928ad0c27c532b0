import { Image } from 'expo-image';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LanguageSheet } from '@/features/settings/LanguageSheet';
import { selectLanguage } from '@/features/settings/settingsSlice';
import { Screen } from '@/features/shell/Screen';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { SignInForm } from './SignInForm';

const LOGO = require('../../../assets/images/splash-icon.png');

/** In a shorter window the logo moves beside the name, so that the form fits without scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const languageName = LANGUAGE_NAMES[useAppSelector(selectLanguage)];
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <Screen>
      <View style={styles.content}>
        <Button
          variant="secondary"
          icon={Languages}
          trailingIcon={ChevronDown}
          label={languageName}
          accessibilityLabel={t('chooseLanguage', { language: languageName })}
          onPress={() => setIsChoosingLanguage(true)}
          style={styles.language}
        />
        <View style={isTall && styles.tallIntroduction}>
          <View style={isTall ? styles.tallBrand : styles.shortBrand}>
            <Image source={LOGO} alt="" style={isTall ? styles.tallLogo : styles.shortLogo} />
            <Text variant="display" role="heading">
              {t('common:appName')}
            </Text>
          </View>
          <Text color="textSecondary">{t('tagline')}</Text>
        </View>
        <SignInForm />
      </View>
      <LanguageSheet isVisible={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.sm },
  language: { alignSelf: 'flex-end' },
  tallIntroduction: { paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  tallBrand: { gap: spacing.md },
  shortBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  tallLogo: { width: 64, height: 64 },
  shortLogo: { width: 40, height: 40 },
});
