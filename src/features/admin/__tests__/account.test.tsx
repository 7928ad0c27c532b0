import { screen } from '@testing-library/react-native';

import { buildAccount } from '@/testing/fixtures';
import { fillField, press, pressInDialog, renderApp } from '@/testing/renderApp';

import { createSupervisorServer, getRequestBodies, SERVER_ERROR } from './support';

const TIME_ZONES = [
  { name: 'Asia/Ho_Chi_Minh', utcOffset: '+07:00' },
  { name: 'Asia/Yangon', utcOffset: '+06:30' },
];

function renderAccount(fields = {}) {
  const server = createSupervisorServer();
  server.account = buildAccount(fields);
  server.http.onGet('/time-zones').reply(200, { items: TIME_ZONES });
  server.http
    .onPatch('/account')
    .reply(({ data }) => [200, { ...server.account, ...JSON.parse(data) }]);
  return renderApp({ server, url: '/admin/account' });
}

describe('AccountScreen', () => {
  it('saves the maximum video length in seconds and shows it', async () => {
    const { server } = await renderAccount();

    await press(/Maximum video length/);
    await press('20 minutes', 'radio');

    expect(getRequestBodies(server, 'patch')).toEqual([{ maxClipLengthSec: 1200 }]);
    expect(screen.getByRole('button', { name: /20 minutes/ })).toBeOnTheScreen();
  });

  it('keeps the old choice and says why when a save fails', async () => {
    const { server } = await renderAccount();
    server.http.onPatch('/account').reply(() => SERVER_ERROR);

    await press(/Duplicate window/);
    await press('7 days', 'radio');

    expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });

  it('saves a shorter retention only after a confirmation', async () => {
    const { server } = await renderAccount();

    await press(/Keep videos/);
    await press('90 days', 'radio');
    const bodiesBeforeConfirmation = getRequestBodies(server, 'patch');
    await pressInDialog('Delete older videos');

    expect(bodiesBeforeConfirmation).toEqual([]);
    expect(getRequestBodies(server, 'patch')).toEqual([{ retentionDays: 90 }]);
  });

  it('saves a longer retention at once', async () => {
    const { server } = await renderAccount({ retentionDays: 90 });

    await press(/Keep videos/);
    await press('Forever', 'radio');

    expect(getRequestBodies(server, 'patch')).toEqual([{ retentionDays: null }]);
  });

  it('refuses a name of 81 characters', async () => {
    await renderAccount();

    await press(/Name/);
    await fillField('Name', 'a'.repeat(81));
    await press('Save');

    expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
  });

  it('returns from the time zone list with the new zone', async () => {
    await renderAccount();

    await press(/Time zone/);
    await press(/Yangon/, 'radio');
    await pressInDialog('Save');

    expect(screen.getByRole('button', { name: /Time zone.*Yangon/ })).toBeOnTheScreen();
  });
});
