import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';
import { FormPage } from '../ui/FormPage';
import { SupervisorSignInForm } from '../ui/SupervisorSignInForm';
import styles from './SignInPage.module.css';

interface SignInPageProps {
  wasRevoked: boolean;
  onSignedIn: (token: string, isRemembered: boolean) => void;
}

export function SignInPage({ wasRevoked, onSignedIn }: SignInPageProps): ReactElement {
  const { t } = useTranslation(['search', 'errors']);
  const [isRemembered, setIsRemembered] = useState(false);
  return (
    <FormPage title={t('signIn.title')} description={t('signIn.description')}>
      {wasRevoked && <Banner tone="warning">{t('errors:unauthorized')}</Banner>}
      <SupervisorSignInForm onSignedIn={({ token }) => onSignedIn(token, isRemembered)} />
      <label className={styles.remember}>
        <input
          type="checkbox"
          checked={isRemembered}
          onChange={(event) => setIsRemembered(event.target.checked)}
        />
        {t('signIn.remember')}
      </label>
    </FormPage>
  );
}
