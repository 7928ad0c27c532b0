import { screen } from '@testing-library/react-native';

import {
  createOrdersServer,
  SAVED,
  SERVER_ERROR,
  VIDEO,
} from '@/features/orders/__tests__/ordersServer';
import { fillField, press, pressInDialog, renderApp } from '@/testing/renderApp';

const LINKS_PATH = '/scans/scan-1/share-links';
const HOLD_PATH = '/scans/scan-1/hold';
const LINK = {
  id: 'link-1',
  url: 'https://packreel.example/share#token',
  userName: 'Mai Nguyen',
  createdAt: '2027-01-11T02:41:00Z',
  expiresAt: '2027-02-10T02:41:00Z',
};
const HOLD = { note: 'Claim 2701', userName: 'Mai Nguyen', heldAt: '2027-01-11T02:41:00Z' };

function renderOrder({ role = 'supervisor', links = [], ...videoFields } = {}) {
  const server = createOrdersServer([{ ...SAVED, video: { ...VIDEO, ...videoFields } }], { role });
  const setHold = (hold) => {
    server.scans[0] = { ...server.scans[0], video: { ...VIDEO, hold } };
    return [204, ''];
  };
  server.http.onGet(LINKS_PATH).reply(() => [200, { items: links }]);
  server.http.onPost(LINKS_PATH).reply(() => {
    links = [LINK];
    return [201, LINK];
  });
  server.http.onDelete('/share-links/link-1').reply(() => {
    links = [];
    return [204, ''];
  });
  server.http.onPut(HOLD_PATH).reply(({ data }) => setHold({ ...HOLD, ...JSON.parse(data) }));
  server.http.onDelete(HOLD_PATH).reply(() => setHold(null));
  return renderApp({ server, url: '/order/scan-1' });
}

describe('a share link', () => {
  it('is shared and listed once it is created', async () => {
    const { services } = await renderOrder();
    await press('Share link');

    await press('Create and share');

    expect(services.sharing.sharedLinks).toEqual([LINK.url]);
    expect(screen.getByText('Works until 10 Feb')).toBeOnTheScreen();
  });

  it('gets the chosen lifetime', async () => {
    const { server } = await renderOrder();
    await press('Share link');
    expect(screen.getByRole('button', { name: '30 days' })).toBeSelected();

    await press('7 days');
    await press('Create and share');

    expect(server.http.history.post.at(-1).data).toBe('{"lifetimeDays":7}');
  });

  it('is not shared when its creation fails', async () => {
    const { server, services } = await renderOrder();
    server.http.onPost(LINKS_PATH).reply(() => SERVER_ERROR);
    await press('Share link');

    await press('Create and share');

    expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();
    expect(services.sharing.sharedLinks).toEqual([]);
  });

  it('can be copied again', async () => {
    const { services } = await renderOrder({ links: [LINK] });
    await press('Share link');

    await press('Copy');

    expect(services.clipboard.text).toBe(LINK.url);
    expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
  });

  it('leaves the list when it is revoked', async () => {
    await renderOrder({ links: [LINK] });
    await press('Share link');

    await press('Turn off');
    await pressInDialog('Turn off');

    expect(screen.queryByText('Works until 10 Feb')).toBeNull();
  });

  it("is not reported absent when the list didn't load", async () => {
    const { server } = await renderOrder();
    server.http.onGet(LINKS_PATH).reply(() => SERVER_ERROR);

    await press('Share link');

    expect(screen.getByText("The existing links didn't load.")).toBeOnTheScreen();
  });

  it('is not offered to a packer', async () => {
    await renderOrder({ role: 'packer' });

    expect(screen.queryByRole('button', { name: 'Share link' })).toBeNull();
  });
});

describe('retention', () => {
  it.each([
    ['Kept with no time limit', null],
    ['Kept until 10 Feb', '2027-02-10T02:41:00Z'],
  ])('says "%s"', async (text, expiresAt) => {
    await renderOrder({ expiresAt });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('a hold', () => {
  it('is shown with its note after it is set', async () => {
    await renderOrder();
    await press('Hold this video');

    await fillField('Note (optional)', 'Buyer says <b>empty</b>');
    await press('Hold video');

    expect(
      screen.getByRole('button', { name: /^On hold.*Buyer says <b>empty<\/b>$/ }),
    ).toBeOnTheScreen();
  });

  it('keeps the typed note after a failure and a closed sheet', async () => {
    const { server } = await renderOrder();
    server.http.onPut(HOLD_PATH).reply(() => SERVER_ERROR);
    await press('Hold this video');
    await fillField('Note (optional)', 'Claim 2701');

    await press('Hold video');
    expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();
    await press('Close');
    await press('Hold this video');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Claim 2701');
  });

  it('is released after confirmation', async () => {
    await renderOrder({ hold: HOLD });

    await press('Release hold');
    await pressInDialog('Release hold');

    expect(screen.getByText('Kept with no time limit')).toBeOnTheScreen();
  });

  it('is read-only for a packer', async () => {
    await renderOrder({ role: 'packer', hold: HOLD });

    expect(screen.getByText('Claim 2701')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /hold/i })).toBeNull();
  });
});
