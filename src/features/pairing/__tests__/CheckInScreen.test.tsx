import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { formatCheckInUrl } from '@/core/checkIn';
import { fakeCamera } from '@/testing/FakeCamera';
import { FakeServer, VALID_CHECK_IN_CODE } from '@/testing/FakeServer';
import { buildPairing, buildWorkstation } from '@/testing/fixtures';
import { advanceApp, fillField, press, renderApp, runInApp } from '@/testing/renderApp';

const EXPIRED_MESSAGE = 'Code expired — refresh it on the desktop';

const renderCheckIn = () =>
  renderApp({ server: Object.assign(new FakeServer(), { pairing: null }) });

const readCode = (code) => runInApp(() => fakeCamera.read(formatCheckInUrl(code), 'qr'));

const getPairingRequests = (server) =>
  server.http.history.post.filter(({ url }) => url === '/pairings');

async function typeCode(text) {
  await press('Type the code');
  await fillField('Check-in code', text);
  await press('Check in');
}

describe('reading the QR code', () => {
  it('opens Home with the workstation', async () => {
    const app = await renderCheckIn();

    await readCode(VALID_CHECK_IN_CODE);

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Packing desk 3')).toBeOnTheScreen();
  });

  it('sends one request for reads that arrive together', async () => {
    const { server } = await renderCheckIn();
    server.http.onPost('/pairings').reply(() => new Promise(() => {}));

    await runInApp(() => {
      fakeCamera.read(formatCheckInUrl(VALID_CHECK_IN_CODE), 'qr');
      fakeCamera.read(formatCheckInUrl('2222333344445555'), 'qr');
    });

    expect(getPairingRequests(server)).toHaveLength(1);
    expect(screen.getByText('Checking in…')).toBeOnTheScreen();
  });

  it('sends an expired code only once', async () => {
    const { server } = await renderCheckIn();

    await readCode('2222333344445555');
    await advanceApp(60_000);
    await readCode('2222333344445555');

    expect(screen.getByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
    expect(getPairingRequests(server)).toHaveLength(1);
  });

  it('accepts a refreshed code after an expired one', async () => {
    const app = await renderCheckIn();
    await readCode('2222333344445555');

    await readCode(VALID_CHECK_IN_CODE);

    expect(app.getPathname()).toBe('/');
  });

  it('retries a code 3 s after a network error', async () => {
    const app = await renderCheckIn();
    await runInApp(() => app.server.setReachable(false));
    await readCode(VALID_CHECK_IN_CODE);
    await runInApp(() => app.server.setReachable(true));

    await readCode(VALID_CHECK_IN_CODE);
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    await advanceApp(3000);
    await readCode(VALID_CHECK_IN_CODE);
    expect(app.getPathname()).toBe('/');
  });

  it('explains another kind of QR code without a request', async () => {
    const { server } = await renderCheckIn();

    await runInApp(() => fakeCamera.read('https://example.com/a/1', 'qr'));

    expect(screen.getByText("This isn't a check-in code")).toBeOnTheScreen();
    expect(getPairingRequests(server)).toHaveLength(0);
  });

  it('names the other users at the workstation', async () => {
    const { server } = await renderCheckIn();
    const checkedInUsers = [
      { id: 'user-1', displayName: 'Linh Tran' },
      { id: 'user-2', displayName: 'Somchai P.' },
    ];
    server.http.onPost('/pairings').reply(() => {
      server.pairing = buildPairing({ workstation: buildWorkstation({ checkedInUsers }) });
      return [201, server.pairing];
    });

    await readCode(VALID_CHECK_IN_CODE);

    expect(screen.getByText('Also checked in here: Somchai P.')).toBeOnTheScreen();
  });

  it('switches a paired phone to another workstation', async () => {
    const app = await renderApp({ url: '/settings' });
    app.server.http.onPost('/pairings').reply(() => {
      const workstation = buildWorkstation({ id: 'workstation-2', name: 'Returns desk' });
      app.server.pairing = buildPairing({ id: 'pairing-2', workstation });
      return [201, app.server.pairing];
    });

    await press('Switch workstation');
    await readCode(VALID_CHECK_IN_CODE);

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Returns desk')).toBeOnTheScreen();
  });
});

describe('typing the code', () => {
  it('ignores spaces, hyphens and letter case', async () => {
    const app = await renderCheckIn();

    await typeCode(' k7m2 q9xa-4b8c 3d6e ');

    expect(app.getPathname()).toBe('/');
  });

  it('counts the characters of an incomplete code', async () => {
    await renderCheckIn();

    await typeCode('K7M2 Q9XA');

    expect(screen.getByText('The code has 16 characters. You typed 8.')).toBeOnTheScreen();
  });

  it('keeps an expired code in the field', async () => {
    await renderCheckIn();

    await typeCode('2222333344445555');

    expect(screen.getByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Check-in code')).toHaveDisplayValue('2222333344445555');
  });
});

describe('without the camera', () => {
  it('gives the reason before asking for permission', async () => {
    fakeCamera.permission = 'askable';

    await renderCheckIn();

    expect(
      screen.getByText('The camera reads the QR code on the desktop screen.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow camera' })).toBeOnTheScreen();
  });

  it('opens the system settings when the permission is blocked', async () => {
    fakeCamera.permission = 'blocked';
    const { services } = await renderCheckIn();

    await press('Open settings');

    expect(services.systemSettings.openCount).toBe(1);
  });

  it('accepts a typed code when the permission is blocked', async () => {
    fakeCamera.permission = 'blocked';
    const app = await renderCheckIn();

    await typeCode(VALID_CHECK_IN_CODE);

    expect(app.getPathname()).toBe('/');
  });
});

describe('while unpaired', () => {
  it.each([
    ['Orders', '/orders'],
    ['Settings', '/settings'],
  ])('opens %s and releases the camera', async (name, expectedPathname) => {
    const app = await renderCheckIn();

    await press(name);

    expect(app.getPathname()).toBe(expectedPathname);
    expect(fakeCamera.props).toBeNull();
  });

  it('returns from the Home tab to a single Check-in screen', async () => {
    const app = await renderCheckIn();
    await press('Settings');

    await press('Home', 'tab');

    expect(app.getPathname()).toBe('/check-in');
    expect(router.canGoBack()).toBe(false);
  });
});
