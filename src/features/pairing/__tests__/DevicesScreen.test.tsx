import { screen } from '@testing-library/react-native';

import { FakeServer } from '@/testing/FakeServer';
import { buildPairing, buildUser, buildWorkstation } from '@/testing/fixtures';
import { advanceApp, press, pressInDialog, renderApp, runInApp } from '@/testing/renderApp';

const SERVER_ERROR = [500, { code: 'internal_error', message: 'unhandled exception' }];

const buildDevice = (userName, workstationName) =>
  buildPairing({
    id: `pairing-${userName}`,
    userName,
    deviceName: 'Galaxy A15',
    createdAt: '2027-01-11T00:58:00Z',
    workstation: buildWorkstation({ id: workstationName, name: workstationName }),
  });

function renderDevices(getResponse) {
  const server = new FakeServer();
  server.user = buildUser({ role: 'supervisor' });
  server.http.onGet('/pairings').reply(getResponse);
  return renderApp({ server, url: '/devices' });
}

const createPairingsReply =
  (...items) =>
  () => [200, { items }];

describe('DevicesScreen', () => {
  it("shows each phone's user, model and check-in time", async () => {
    await renderDevices(createPairingsReply(buildDevice('Somchai', 'Desk 1')));

    expect(screen.getByText('Somchai')).toBeOnTheScreen();
    expect(screen.getByText('Galaxy A15')).toBeOnTheScreen();
    expect(screen.getByText('Paired today, 07:58')).toBeOnTheScreen();
  });

  it('groups phones by workstation in natural order', async () => {
    await renderDevices(
      createPairingsReply(
        buildDevice('Ana', 'Desk 10'),
        buildDevice('Budi', 'Desk 2'),
        buildDevice('Chai', 'Desk 10'),
      ),
    );

    const texts = screen.getAllByText(/^(Desk \d+|Ana|Budi|Chai)$/).map((it) => it.props.children);
    expect(texts).toEqual(['Desk 2', 'Budi', 'Desk 10', 'Ana', 'Chai']);
  });

  it('shows a skeleton during a slow load', async () => {
    await renderDevices(() => new Promise(() => {}));

    await advanceApp(180);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says how to pair when no phone is paired', async () => {
    await renderDevices(createPairingsReply());

    expect(screen.getByText('No phones are paired')).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const { server } = await renderDevices(() => SERVER_ERROR);
    expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();

    server.http.onGet('/pairings').reply(createPairingsReply(buildDevice('Somchai', 'Desk 1')));
    await press('Try again');

    expect(screen.getByText('Somchai')).toBeOnTheScreen();
  });

  it('keeps the rows under a notice when a refresh fails', async () => {
    const { server, services } = await renderDevices(
      createPairingsReply(buildDevice('Somchai', 'Desk 1')),
    );
    server.http.onGet('/pairings').reply(() => SERVER_ERROR);

    await runInApp(() => services.appState.setForeground(true));

    expect(screen.getByText('This may be out of date.')).toBeOnTheScreen();
    expect(screen.getByText('Somchai')).toBeOnTheScreen();
  });

  it('removes a phone after confirmation', async () => {
    const { server } = await renderDevices(createPairingsReply(buildDevice('Somchai', 'Desk 1')));
    server.http.onGet('/pairings').reply(createPairingsReply());

    await press("Unpair Somchai's phone");
    await pressInDialog('Unpair');

    expect(server.http.history.delete.map(({ url }) => url)).toEqual(['/pairings/pairing-Somchai']);
    expect(screen.getByText('No phones are paired')).toBeOnTheScreen();
  });

  it('sends nothing when the dialog is cancelled', async () => {
    const { server } = await renderDevices(createPairingsReply(buildDevice('Somchai', 'Desk 1')));

    await press("Unpair Somchai's phone");
    await pressInDialog('Cancel');

    expect(server.http.history.delete).toHaveLength(0);
    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
  });
});
