import { screen } from '@testing-library/react-native';

import { PreferencesSection } from '@/features/settings/PreferencesSection';
import { press, renderApp } from '@/testing/renderApp';

jest.mock('@/features/settings/PreferencesSection', () => ({ PreferencesSection: jest.fn() }));

const renderError = new Error('render failed');

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  PreferencesSection.mockImplementation(() => {
    throw renderError;
  });
});

describe('CrashScreen', () => {
  it('reports the error and hides it from the user', async () => {
    const { services } = await renderApp({ url: '/settings' });

    expect(services.crashReporter.errors).toEqual([renderError]);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/render failed/)).toBeNull();
  });

  it('returns to the app on retry', async () => {
    await renderApp({ url: '/settings' });
    PreferencesSection.mockImplementation(() => null);

    await press('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
