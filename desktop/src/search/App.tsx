import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { signOut } from '../auth';
import { createPageClient } from '../http';
import { ExportsProvider } from './exports/ExportsProvider';
import { createSearchStore } from './searchApi';
import { SearchPage } from './SearchPage';
import { SignInPage } from './SignInPage';
import { clearToken, loadToken, saveToken } from './storedToken';

export function App(): ReactElement {
  const [token, setToken] = useState(loadToken);
  const [wasRevoked, setWasRevoked] = useState(false);

  function endSession(isRevoked: boolean): void {
    clearToken();
    setToken(null);
    setWasRevoked(isRevoked);
  }

  if (token === null) {
    return (
      <SignInPage
        wasRevoked={wasRevoked}
        onSignedIn={(newToken, isRemembered) => {
          saveToken(newToken, isRemembered);
          setToken(newToken);
        }}
      />
    );
  }
  return (
    <SignedInApp
      token={token}
      onUnauthorized={() => endSession(true)}
      onSignOut={() => {
        void signOut(token);
        endSession(false);
      }}
    />
  );
}

interface SignedInAppProps {
  token: string;
  onUnauthorized: () => void;
  onSignOut: () => void;
}

function SignedInApp({ token, onUnauthorized, onSignOut }: SignedInAppProps): ReactElement {
  const [{ http, store }] = useState(() => {
    const client = createPageClient(token, onUnauthorized);
    return { http: client, store: createSearchStore(client) };
  });
  useEffect(() => setupListeners(store.dispatch), [store]);
  return (
    <Provider store={store}>
      <ExportsProvider http={http}>
        <SearchPage onSignOut={onSignOut} />
      </ExportsProvider>
    </Provider>
  );
}
