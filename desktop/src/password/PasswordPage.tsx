import { RotateCw } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormPage } from '../ui/FormPage';
import { Spinner } from '../ui/Spinner';
import { fetchTokenOwner, type TokenOwner } from './passwordApi';
import { PasswordForm } from './PasswordForm';

type PageState =
  | { status: 'loading' }
  | { status: 'expired' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready' | 'saved'; owner: TokenOwner };

/** The page that an invitation or password reset email opens. */
export function PasswordPage({ token }: { token: string }): ReactElement {
  const { t, i18n } = useTranslation(['password', 'common']);
  const [state, setState] = useState<PageState>({ status: 'loading' });
  const isLoading = state.status === 'loading';
  const { changeLanguage } = i18n;

  useEffect(() => {
    if (!isLoading) return;
    fetchTokenOwner(token).then(
      (owner) => {
        if (owner.language) void changeLanguage(owner.language);
        setState({ status: 'ready', owner });
      },
      (error: unknown) => {
        const isExpired = toApiError(error).code === 'link_expired';
        setState(isExpired ? { status: 'expired' } : { status: 'failed', error });
      },
    );
  }, [token, isLoading, changeLanguage]);

  switch (state.status) {
    case 'loading':
      return (
        <FormPage title={t('checking')}>
          <Spinner />
        </FormPage>
      );
    case 'expired':
      return <FormPage title={t('expired.title')} description={t('expired.message')} />;
    case 'failed':
      return (
        <FormPage title={t('common:loadFailed')}>
          <Banner tone="error">{getErrorMessage(state.error, i18n)}</Banner>
          <Button
            variant="primary"
            size="large"
            icon={RotateCw}
            onClick={() => setState({ status: 'loading' })}
          >
            {t('common:retry')}
          </Button>
        </FormPage>
      );
    case 'ready': {
      const { owner } = state;
      const purpose = owner.isInvited ? 'invitation' : 'reset';
      return (
        <FormPage
          title={t(`${purpose}.title`, { account: owner.accountName })}
          description={t(`${purpose}.message`)}
        >
          <PasswordForm
            token={token}
            email={owner.email}
            onSaved={() => setState({ status: 'saved', owner })}
            onExpired={() => setState({ status: 'expired' })}
          />
        </FormPage>
      );
    }
    case 'saved':
      return (
        <FormPage title={t('saved.title')}>
          <Banner tone="success">{t('saved.message', { email: state.owner.email })}</Banner>
        </FormPage>
      );
  }
}
