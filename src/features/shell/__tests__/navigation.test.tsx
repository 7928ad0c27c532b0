import { screen } from '@testing-library/react-native';

import { createLiveServer } from '@/features/live/__tests__/liveServer';
import { FakeServer } from '@/testing/FakeServer';
import { buildUser } from '@/testing/fixtures';
import { advanceApp, press, renderApp, runInApp } from '@/testing/renderApp';

import { redirectSystemPath } from '../redirectSystemPath';

const createServer = (fields) => Object.assign(new FakeServer(), fields);

describe('route guards', () => {
  it.each(['/', '/settings', '/scan', '/check-in', '/devices', '/order/scan-1', '/admin/team'])(
    'send a signed-out user from %s to Sign-in',
    async (url) => {
      const app = await renderApp({ url, isSignedIn: false });

      expect(app.getPathname()).toBe('/sign-in');
    },
  );

  it.each(['/sign-in', '/devices', '/summary', '/admin/team'])(
    'send a packer from %s to Home',
    async (url) => {
      const app = await renderApp({ url });

      expect(app.getPathname()).toBe('/');
    },
  );

  it.each(['/', '/scan', '/live'])('send an unpaired user from %s to Check-in', async (url) => {
    const app = await renderApp({ url, server: createServer({ pairing: null }) });

    expect(app.getPathname()).toBe('/check-in');
  });

  it.each(['/', '/settings'])(
    'send a user with a temporary password from %s to change it',
    async (url) => {
      const server = createServer({ user: buildUser({ mustChangePassword: true }) });

      const app = await renderApp({ url, server });

      expect(app.getPathname()).toBe('/change-password');
    },
  );

  it.each(['/', '/scan'])(
    'leave %s for Check-in when a supervisor unpairs the phone',
    async (url) => {
      const app = await renderApp({ url });

      await runInApp(() => {
        app.server.pairing = null;
        app.server.socket.emit('pairing', { pairing: null });
      });

      expect(app.getPathname()).toBe('/check-in');
    },
  );

  it('open Home for a paired user while the server is unreachable', async () => {
    const server = new FakeServer();
    server.setReachable(false);

    const app = await renderApp({ server });

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Packing desk 3')).toBeOnTheScreen();
  });
});

describe('tab bar', () => {
  it('marks the Live tab while Live runs behind another tab', async () => {
    await renderApp({ url: '/live', server: createLiveServer() });
    expect(screen.queryByHintText('Live is on')).toBeNull();

    await press('Connect');
    await press('Home', 'tab');

    expect(screen.getByHintText('Live is on')).toHaveTextContent('Live');
  });

  it('selects the pressed tab', async () => {
    const app = await renderApp();

    await press('Settings', 'tab');

    expect(app.getPathname()).toBe('/settings');
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Settings');
  });

  it.each([
    ['/scan', {}],
    ['/check-in', { pairing: null }],
  ])('opens %s from the Scan button', async (expectedPathname, serverFields) => {
    const app = await renderApp({ url: '/settings', server: createServer(serverFields) });

    await press('Scan');

    expect(app.getPathname()).toBe(expectedPathname);
  });
});

describe('connection banner', () => {
  it('appears only once reconnecting has failed', async () => {
    const { server } = await renderApp({ url: '/settings' });

    await runInApp(() => server.setReachable(false));
    expect(screen.queryByText('No connection')).toBeNull();

    await advanceApp(10_000);
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('offer Home from an unknown address', async () => {
    const app = await renderApp({ url: '/no-such-page' });

    await press('Go to Home');

    expect(app.getPathname()).toBe('/');
  });

  it.each([
    ['packreel://check-in/K7M2Q9XA4B8C3D6E', '/check-in'],
    ['packreel://order/scan-1', 'packreel://order/scan-1'],
  ])('map %s to %s', (path, expected) => {
    expect(redirectSystemPath({ path })).toBe(expected);
  });
});
