/** @jest-environment jsdom */
import { act, fireEvent, render, screen } from '@testing-library/react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { sharedResources } from '@/i18n/sharedResources';

import englishStrings from '../../locales/en/desktop.json';
import { SupervisorSignInForm } from '../SupervisorSignInForm';

jest.mock('../../auth', () => ({}));

it('leaves no field error in the previous language after a switch', async () => {
  const i18n = createI18n(sharedResources, 'en');
  i18n.addResourceBundle('en', 'desktop', englishStrings);
  render(
    <I18nextProvider i18n={i18n}>
      <SupervisorSignInForm onSignedIn={() => {}} />
    </I18nextProvider>,
  );
  fireEvent.click(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText(englishStrings.signIn.emailRequired);

  await act(() => i18n.changeLanguage('vi'));

  expect(screen.queryByText(englishStrings.signIn.emailRequired)).toBeNull();
});
