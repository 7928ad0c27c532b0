import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/features/shell/AppProviders';

import { advanceTime, startPhone, type Phone } from './startPhone';

// Loaded with this module, so that a cold Babel cache doesn't use up the first test's timeout.
const routes = getMockContext('./app');
routes.keys().forEach((fileName) => routes(fileName));

type RenderAppOptions = Parameters<typeof startPhone>[0] & { url?: string };

interface RenderedApp extends Omit<Phone, 'restart'> {
  getPathname(): string;
}

/** Renders the real routes and store at `url`, on fake timers. Signed in and paired by default. */
export async function renderApp({
  url = '/',
  ...options
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const { store, server, services } = await startPhone(options);
  const router = await renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceApp();
  return { store, server, services, getPathname: router.getPathname };
}

/** Advances the fake clock and renders the result. The default covers RTK's batched updates. */
export async function advanceApp(durationMs = 50): Promise<void> {
  await act(() => advanceTime(durationMs));
}

/** Runs a change on the fake server or a fake service, and renders the result. */
export async function runInApp(change: () => unknown): Promise<void> {
  await act(async () => void change());
  await advanceApp();
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp();
}

export async function pressInDialog(name: string): Promise<void> {
  await fireEvent.press(within(screen.getByTestId('confirm-dialog')).getByRole('button', { name }));
  await advanceApp();
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}
