import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/services';
import { createStore } from '@/store';

import { AppProviders } from './AppProviders';

const routes = require.context('../../../app');

/** Starts the app on `services`. Each entry point calls this once. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const store = createStore(services);

  registerRootComponent(function App() {
    return (
      <AppProviders services={services} store={store}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
