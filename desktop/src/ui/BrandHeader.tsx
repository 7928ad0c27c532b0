import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagePicker } from './LanguagePicker';
import { Logo } from './PageHeader';
import styles from './PageHeader.module.css';

/** The header of a page that has its own heading: the product's name and the language picker. */
export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <header className={styles.header}>
      <Logo />
      <span className={styles.appName}>{t('appName')}</span>
      <div className={styles.controls}>
        <LanguagePicker />
      </div>
    </header>
  );
}
