import { screen } from '@testing-library/react-native';

import { submitScan } from '@/features/commands/commandThunks';
import { i18n } from '@/i18n';
import { FakeServer } from '@/testing/FakeServer';
import { buildPairing, buildUser, buildWorkstation } from '@/testing/fixtures';
import { press, pressInDialog, renderApp, runInApp } from '@/testing/renderApp';

import { selectSettings } from '../settingsSlice';

const renderSettings = (server = new FakeServer()) => renderApp({ server, url: '/settings' });

function createSupervisorServer() {
  const server = new FakeServer();
  server.user = buildUser({ role: 'supervisor' });
  server.http.onGet('/pairings').reply(200, { items: [buildPairing(), buildPairing()] });
  server.http.onGet('/workstations').reply(200, {
    items: [
      buildWorkstation(),
      buildWorkstation({ online: false }),
      buildWorkstation({ online: false, isArchived: true }),
    ],
  });
  return server;
}

async function queueTwoScans({ server, store }) {
  await runInApp(() => {
    server.setReachable(false);
    store.dispatch(submitScan('862000000001'));
    store.dispatch(submitScan('862000000002'));
  });
}

describe('preferences', () => {
  it.each([
    ['Sound', 'soundOn'],
    ['Vibration', 'vibrateOn'],
  ])('turns %s off', async (name, setting) => {
    const { store } = await renderSettings();

    await press(name, 'switch');

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    expect(selectSettings(store.getState())[setting]).toBe(false);
  });

  it('lists the eight languages in their own names', async () => {
    await renderSettings();

    await press(/Language/);

    expect(screen.getAllByRole('radio')).toHaveLength(8);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('English');
  });

  it('changes the language without a restart', async () => {
    await renderSettings();

    await press(/Language/);
    await press('မြန်မာ', 'radio');

    expect(i18n.language).toBe('my');
    expect(screen.getByRole('button', { name: /မြန်မာ/ })).toBeOnTheScreen();
  });

  it('shows the app version', async () => {
    await renderSettings();

    expect(screen.getByText('Packreel 1.0.0')).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  it("shows the workstation and the check-in time in the account's time zone", async () => {
    await renderSettings();

    expect(screen.getByText('Packing desk 3')).toBeOnTheScreen();
    expect(screen.getByText('Paired today, 09:41')).toBeOnTheScreen();
  });

  it('offers Check-in after unpairing', async () => {
    const app = await renderSettings();

    await press('Unpair');
    await pressInDialog('Unpair');
    await press(/Not paired with a workstation/);

    expect(app.server.pairing).toBeNull();
    expect(app.getPathname()).toBe('/check-in');
  });

  it('keeps the pairing and says why when unpairing fails', async () => {
    const { server } = await renderSettings();
    server.http.onDelete(/^\/pairings\/[^/]+$/).networkError();

    await press('Unpair');
    await pressInDialog('Unpair');

    expect(screen.getByRole('alert', { name: 'No connection' })).toBeOnTheScreen();
    expect(screen.getByText('Packing desk 3')).toBeOnTheScreen();
  });

  it('warns about queued scans before unpairing', async () => {
    await queueTwoScans(await renderSettings());

    await press('Unpair');

    expect(screen.getByText(/^2 scans are still queued\. If you unpair/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('returns to Sign-in after confirmation', async () => {
    const app = await renderSettings();

    await press('Sign out');
    await pressInDialog('Sign out');

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('warns about queued scans', async () => {
    await queueTwoScans(await renderSettings());

    await press('Sign out');

    expect(screen.getByText(/^2 scans are still queued and will get no video/)).toBeOnTheScreen();
  });
});

describe('Warehouse section', () => {
  it('is hidden from a packer', async () => {
    await renderSettings();

    expect(screen.queryByText('Warehouse')).toBeNull();
  });

  it('counts paired phones and online workstations, without archived ones', async () => {
    await renderSettings(createSupervisorServer());

    expect(screen.getByText('2 paired')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 online')).toBeOnTheScreen();
  });

  it('opens the device list', async () => {
    const app = await renderSettings(createSupervisorServer());

    await press(/Devices/);

    expect(app.getPathname()).toBe('/devices');
  });
});
