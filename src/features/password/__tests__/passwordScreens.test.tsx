import { screen } from '@testing-library/react-native';

import { FakeServer } from '@/testing/FakeServer';
import { buildUser } from '@/testing/fixtures';
import { fillField, press, renderApp } from '@/testing/renderApp';

const NEW_PASSWORD = 'mango ladder river';

const getLastBody = (server) => JSON.parse(server.http.history.post.at(-1).data);

describe('ForgotPasswordScreen', () => {
  async function requestReset(...reply) {
    const server = new FakeServer();
    server.http.onPost('/auth/password-reset').reply(...reply);
    await renderApp({ server, isSignedIn: false });
    await fillField('Email', 'linh@example.com');
    await press('Forgot your password?');
    await press('Send the link');
  }

  it('sends a link to the email typed on Sign-in', async () => {
    await requestReset(204);

    expect(screen.getByText(/If linh@example.com has a Packreel account/)).toBeOnTheScreen();
  });

  it('says what to do when the server has no mail', async () => {
    await requestReset(409, { code: 'mail_not_configured', message: 'MAIL_SERVER is not set' });

    expect(screen.getByText(/This server can't send email/)).toBeOnTheScreen();
  });
});

describe('ChangePasswordScreen', () => {
  async function submitChange(reply, newPassword = NEW_PASSWORD) {
    const app = await renderApp({ url: '/settings' });
    app.server.http.onPost('/auth/password').reply(...reply);
    await press('Change password');
    await fillField('Current password', 'old password');
    await fillField('New password', newPassword);
    await press('Save password');
    return app;
  }

  it('saves the password and returns to Settings', async () => {
    const { server, getPathname } = await submitChange([200, buildUser()]);

    expect(getLastBody(server)).toEqual({
      currentPassword: 'old password',
      newPassword: NEW_PASSWORD,
    });
    expect(getPathname()).toBe('/settings');
  });

  it.each([
    [403, 'wrong_password', "This isn't your current password."],
    [422, 'password_too_weak', /too easy to guess/],
    [429, 'rate_limited', /Too many tries/],
  ])('stays open and explains a %d %s', async (status, code, message) => {
    await submitChange([status, { code, message: code }]);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('refuses 7 characters without asking the server', async () => {
    const { server } = await submitChange([200, buildUser()], 'ก'.repeat(7));

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(server.http.history.post).toEqual([]);
  });
});

describe('a temporary password', () => {
  function renderWithTemporaryPassword() {
    const server = new FakeServer();
    server.user = buildUser({ mustChangePassword: true });
    server.http.onPost('/auth/password').reply(() => {
      server.user = buildUser();
      return [200, server.user];
    });
    return renderApp({ server });
  }

  it('opens Home once it is replaced', async () => {
    const { server, getPathname } = await renderWithTemporaryPassword();

    await fillField('New password', NEW_PASSWORD);
    await press('Save password');

    expect(getLastBody(server)).toEqual({ newPassword: NEW_PASSWORD });
    expect(getPathname()).toBe('/');
  });

  it('can be left by signing out', async () => {
    const { getPathname } = await renderWithTemporaryPassword();

    await press('Sign out');

    expect(getPathname()).toBe('/sign-in');
  });
});
