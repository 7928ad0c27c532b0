import { fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { FakeServer, VALID_PASSWORD } from '@/testing/FakeServer';
import { advanceApp, fillField, press, renderApp, runInApp } from '@/testing/renderApp';

const renderSignIn = (options = {}) => renderApp({ isSignedIn: false, ...options });

async function submitCredentials(email = 'linh@example.com', password = VALID_PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await press('Sign in');
}

describe('SignInScreen', () => {
  it('opens Home on a paired device', async () => {
    const app = await renderSignIn();

    await submitCredentials();

    expect(app.getPathname()).toBe('/');
  });

  it('opens Check-in on an unpaired device', async () => {
    const app = await renderSignIn();
    app.server.pairing = null;

    await submitCredentials();

    expect(app.getPathname()).toBe('/check-in');
  });

  it('trims the email and leaves the password unchanged', async () => {
    const { server } = await renderSignIn();

    await submitCredentials(' linh@example.com ', ' secret ');

    expect(JSON.parse(server.http.history.post[0].data)).toEqual({
      email: 'linh@example.com',
      password: ' secret ',
    });
  });

  it('names each empty field without calling the server', async () => {
    const { server } = await renderSignIn();

    await press('Sign in');

    expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(server.http.history.post).toHaveLength(0);
  });

  it('refuses an email without an @', async () => {
    await renderSignIn();

    await submitCredentials('linh.example.com');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an email like name@example.com.');
  });

  it('keeps the typed email after a wrong password', async () => {
    await renderSignIn();

    await submitCredentials('linh@example.com', 'wrong');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('linh@example.com');
  });

  it('shows "No connection" when the server is unreachable', async () => {
    const { server } = await renderSignIn();
    server.setReachable(false);

    await submitCredentials();

    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  });

  it('signs in on a retry once the server is reachable', async () => {
    const app = await renderSignIn();
    app.server.setReachable(false);
    await submitCredentials();

    app.server.setReachable(true);
    await press('Sign in');

    expect(app.getPathname()).toBe('/');
  });

  it('shows "No connection" and disables submit while offline', async () => {
    const { services } = await renderSignIn();

    await runInApp(() => services.network.setConnected(false));

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it("ignores the keyboard's Go key while a request is running", async () => {
    const { server } = await renderSignIn();
    server.http.onPost('/auth/login').reply(() => new Promise(() => {}));
    await fillField('Email', 'linh@example.com');
    await fillField('Password', VALID_PASSWORD);
    await press('Sign in');

    await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceApp();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
    expect(server.http.history.post).toHaveLength(1);
  });

  it('reveals the password on request', async () => {
    await renderSignIn();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await press('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('saves a language chosen before sign-in on the user', async () => {
    const { server } = await renderSignIn();
    await fillField('Email', 'linh@example.com');
    await fillField('Password', VALID_PASSWORD);

    await press('Language: English');
    await press('Tiếng Việt', 'radio');
    await press(i18n.t('signIn'));

    expect(server.user.language).toBe('vi');
  });

  it('leaves no error in the previous language after a language change', async () => {
    await renderSignIn();
    await submitCredentials('linh@example.com', 'wrong');
    expect(screen.getByText('Wrong email or password.')).toBeOnTheScreen();

    await press('Language: English');
    await press('ไทย', 'radio');

    expect(screen.queryByText('Wrong email or password.')).toBeNull();
  });

  it('explains a sign-out by the server', async () => {
    const server = new FakeServer();
    server.http.onGet('/session').reply(401, { code: 'unauthorized', message: 'token is revoked' });

    const app = await renderApp({ server });

    expect(app.getPathname()).toBe('/sign-in');
    expect(screen.getByText('You were signed out. Sign in again.')).toBeOnTheScreen();
  });

  it('links to the password reset', async () => {
    const app = await renderSignIn();

    await press('Forgot your password?');

    expect(app.getPathname()).toBe('/forgot-password');
  });
});
