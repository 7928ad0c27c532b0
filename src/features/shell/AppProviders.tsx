import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';

import { i18n } from '@/i18n';
import { ServicesProvider, type Services } from '@/services';
import type { AppStore } from '@/store';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

/** Sits outside the router, so that the error boundary can use these too. */
export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesProvider services={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </StoreProvider>
    </ServicesProvider>
  );
}
