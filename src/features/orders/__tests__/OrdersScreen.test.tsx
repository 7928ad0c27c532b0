import { fireEvent, screen } from '@testing-library/react-native';

import { commandAdded } from '@/features/commands/actions';
import { fakeCamera } from '@/testing/FakeCamera';
import { advanceApp, fillField, press, renderApp, runInApp } from '@/testing/renderApp';

import { OrderThumbnail } from '../OrderThumbnail';
import {
  buildHistory,
  createOrdersServer,
  getListRequests,
  OTHER_DESK,
  SAVED,
  SERVER_ERROR,
} from './ordersServer';

// Each row renders one thumbnail, so its calls count the rows' renders.
jest.mock('../OrderThumbnail', () => ({
  OrderThumbnail: jest.fn(jest.requireActual('../OrderThumbnail').OrderThumbnail),
}));

const renderOrders = (scans, options) =>
  renderApp({ server: createOrdersServer(scans, options), url: '/orders' });

const getTexts = (pattern) => screen.queryAllByText(pattern).map(({ props }) => props.children);

async function search(text) {
  await fillField('Search by code', text);
  await advanceApp(250);
  await advanceApp();
}

async function scrollTo(y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 400, height: 5200 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  await fireEvent.scroll(screen.getByTestId('order-list'), { nativeEvent });
  await advanceApp();
}

describe('a row', () => {
  it('shows the code, type, workstation, time and thumbnail', async () => {
    await renderOrders([{ ...SAVED, thumbnailUrl: '/videos/scan-1.jpg' }]);

    expect(screen.getByText('SPXVN048213577301')).toBeOnTheScreen();
    expect(screen.getByText('New packing · Packing desk 3')).toBeOnTheScreen();
    expect(screen.getByText('09:41')).toBeOnTheScreen();
    expect(screen.getByTestId('thumbnail')).toBeOnTheScreen();
  });

  it.each([
    ['Recording', { status: 'recording' }],
    ['Saved 0:51', SAVED],
    ['Incomplete 0:51', { ...SAVED, isPartial: true }],
    ['Uploading', { ...SAVED, videoState: 'awaiting_upload' }],
    ["Video can't be played", { ...SAVED, videoState: 'rejected' }],
    ['Video deleted', { ...SAVED, videoState: 'deleted' }],
    ['Expired offline', { status: 'failed', failureReason: 'expired_offline' }],
    ['Duplicate', { isDuplicate: true }],
    ['No packing scan', { isPackingMissing: true }],
  ])('says "%s"', async (text, fields) => {
    await renderOrders([{ ...OTHER_DESK, ...fields }]);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens the order', async () => {
    const { getPathname } = await renderOrders([SAVED]);

    await press(/SPXVN048213577301/);

    expect(getPathname()).toBe('/order/scan-1');
  });
});

describe('the list', () => {
  it("groups scans by day in the account's time zone", async () => {
    await renderOrders([
      { ...SAVED, id: 'a', code: 'CODE2', createdAt: '2027-01-10T16:59:00.000Z' },
      { ...SAVED, id: 'b', code: 'CODE1', createdAt: '2027-01-10T23:54:00.000Z' },
    ]);

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['Orders', 'Today', 'Yesterday']);
  });

  it('says how to start when there are no scans', async () => {
    await renderOrders([]);

    expect(screen.getByText('No scans yet — scan a label to start')).toBeOnTheScreen();
  });

  it('shows a skeleton during a slow load', async () => {
    const server = createOrdersServer();
    server.http.onGet('/scans').reply(() => new Promise(() => {}));
    await renderApp({ server, url: '/orders' });

    await advanceApp(180);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows a failed load as an error that can be retried', async () => {
    const server = createOrdersServer();
    server.http.onGet('/scans').reply(() => SERVER_ERROR);
    await renderApp({ server, url: '/orders' });
    expect(screen.getByText("This didn't load")).toBeOnTheScreen();

    server.http.onGet('/scans').reply(200, { items: [], nextCursor: null });
    await press('Try again');

    expect(screen.getByText('No scans yet — scan a label to start')).toBeOnTheScreen();
  });

  it('keeps its rows under a notice when a pull to refresh fails', async () => {
    const { server } = await renderOrders(buildHistory(1));
    server.http.onGet('/scans').reply(() => SERVER_ERROR);

    await runInApp(() => screen.getByTestId('order-list').props.refreshControl.props.onRefresh());

    expect(screen.getByText('This may be out of date.')).toBeOnTheScreen();
    expect(screen.getByText('CODE1')).toBeOnTheScreen();
  });

  it('has one notice while offline', async () => {
    const { server, services } = await renderOrders(buildHistory(1));

    await runInApp(() => server.setReachable(false));
    await runInApp(() => services.network.setConnected(false));
    await runInApp(() => screen.getByTestId('order-list').props.refreshControl.props.onRefresh());

    expect(screen.getByRole('alert')).toHaveTextContent(
      'No connection. This list may be out of date.',
    );
    expect(screen.getByText('CODE1')).toBeOnTheScreen();
  });

  it('fetches the next page near its end', async () => {
    const { server } = await renderOrders(buildHistory(60));

    await scrollTo(4300);

    expect(getListRequests(server).at(-1)).toEqual({ range: 'today', cursor: 'scan-50' });
    expect(screen.getByText('CODE51')).toBeOnTheScreen();
  });

  it('offers a retry when the next page fails, and sends no request meanwhile', async () => {
    const { server } = await renderOrders(buildHistory(60));
    server.http.onGet('/scans').reply(() => SERVER_ERROR);
    server.http.resetHistory();

    await scrollTo(4300);
    await advanceApp(5000);

    expect(screen.getByText("Older scans didn't load.")).toBeOnTheScreen();
    expect(getListRequests(server)).toHaveLength(1);
  });

  it('shows a queued scan when the server is unreachable', async () => {
    const server = createOrdersServer();
    server.setReachable(false);
    const { store } = await renderApp({ server, url: '/orders' });
    const entry = {
      type: 'scan',
      status: 'queued',
      eventId: 'queued-1',
      userId: 'user-1',
      code: 'JP4471902238',
      commandType: 'ship_out',
      createdAt: Date.now(),
      ...OTHER_DESK,
    };

    await runInApp(() => store.dispatch(commandAdded(entry)));

    expect(screen.getByRole('button', { name: /JP4471902238.*Queued/ })).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  it('add a scan from another workstation', async () => {
    const { server } = await renderOrders(buildHistory(1));

    await runInApp(() => server.addScan({ ...OTHER_DESK, id: 'new', code: 'CODE0' }));

    expect(screen.getByText('CODE0')).toBeOnTheScreen();
  });

  it('wait until the finger has lifted', async () => {
    const { server } = await renderOrders(buildHistory(1));
    await fireEvent(screen.getByTestId('order-list'), 'touchStart');

    await runInApp(() => server.addScan({ ...OTHER_DESK, id: 'new', code: 'CODE0' }));
    expect(getTexts(/^CODE/)).toEqual(['CODE1']);

    await fireEvent(screen.getByTestId('order-list'), 'touchEnd');
    expect(screen.getByText('CODE0')).toBeOnTheScreen();
  });

  it('are counted above a scrolled list', async () => {
    const { server } = await renderOrders(buildHistory(30));
    await scrollTo(200);

    await runInApp(() => server.addScan({ ...OTHER_DESK, id: 'new-1', code: 'NEW1' }));
    await runInApp(() => server.addScan({ ...OTHER_DESK, id: 'new-2', code: 'NEW2' }));

    expect(screen.getByRole('button', { name: '2 new scans' })).toBeOnTheScreen();
    expect(getTexts(/^NEW/)).toEqual([]);
  });

  it('appear once the list has come to rest at its top', async () => {
    const { server } = await renderOrders(buildHistory(30));
    await scrollTo(200);
    await runInApp(() => server.addScan({ ...OTHER_DESK, id: 'new-1', code: 'NEW1' }));

    await scrollTo(0);
    await advanceApp(200);

    expect(screen.getByText('NEW1')).toBeOnTheScreen();
  });

  it('catch up after a reconnect', async () => {
    const { server } = await renderOrders([{ ...OTHER_DESK, status: 'recording' }]);
    await runInApp(() => server.setReachable(false));
    server.updateScan('SPXVN048213577301', SAVED);

    await runInApp(() => server.setReachable(true));

    expect(screen.getByText('Saved 0:51')).toBeOnTheScreen();
  });

  it('stop when another tab opens', async () => {
    const { server } = await renderOrders([]);

    await press('Settings', 'tab');
    await advanceApp(1000);

    expect(server.socket.requests.at(-1).name).toBe('orders:unsubscribe');
  });

  it('render one row for a status change in a list of 2,000', async () => {
    const { server } = await renderOrders(buildHistory(2000), { pageSize: 2000 });
    await advanceApp(1000);
    OrderThumbnail.mockClear();

    await runInApp(() => server.updateScan('CODE3', { videoState: 'deleted' }));

    expect(screen.getByText('Video deleted')).toBeOnTheScreen();
    expect(OrderThumbnail.mock.calls.map(([{ order }]) => order.code)).toEqual(['CODE3']);
  });
});

describe('filters', () => {
  it.each([
    ['Dates: Today', '7 days', { range: '7d' }],
    ['Dates: Today', 'All dates', {}],
    ['Type: All types', 'Refund', { range: 'today', type: 'refund' }],
    [
      'Workstation: All workstations',
      'Returns desk',
      { range: 'today', workstationId: 'workstation-2' },
    ],
  ])('request the choice of "%s": %s', async (menuName, choiceName, expectedParams) => {
    const { server } = await renderOrders([], { role: 'supervisor' });

    await press(menuName);
    await press(choiceName, 'radio');

    expect(getListRequests(server).at(-1)).toEqual(expectedParams);
  });

  it.each([
    ['Duplicates', { range: 'today', dup: true }],
    ['No video', { range: 'today', noVideo: true }],
  ])('request "%s"', async (chipName, expectedParams) => {
    const { server } = await renderOrders([]);

    await press(chipName);

    expect(getListRequests(server).at(-1)).toEqual(expectedParams);
  });

  it('give a packer no workstation menu', async () => {
    await renderOrders([]);

    expect(screen.queryByRole('button', { name: /^Workstation/ })).toBeNull();
  });

  it('can be cleared when nothing matches', async () => {
    await renderOrders([]);
    await press('Duplicates');
    expect(screen.getByText('No scans match these filters')).toBeOnTheScreen();

    await press('Clear filters');

    expect(screen.getByRole('button', { name: 'Duplicates' })).not.toBeSelected();
  });
});

describe('search', () => {
  it('sends the normalized code once, for all dates', async () => {
    const { server } = await renderOrders([]);
    server.http.resetHistory();

    await fillField('Search by code', '1357');
    await search(' 1357 7301 ');

    expect(getListRequests(server)).toEqual([{ q: '13577301' }]);
  });

  it('explains that a short search matches only the start of a code', async () => {
    await renderOrders([]);

    await search('01');

    expect(screen.getByText(/^No code starts with “01”/)).toBeOnTheScreen();
  });

  it('takes the parcel code from a scanned label, and sends no command', async () => {
    const { server, getPathname } = await renderOrders([]);
    await press('Search by scanning a label');

    await runInApp(() => fakeCamera.read('42094043'));
    await runInApp(() => fakeCamera.read('1Z5R89390357567127'));

    expect(getPathname()).toBe('/orders');
    expect(screen.getByLabelText('Search by code')).toHaveDisplayValue('1Z5R89390357567127');
    expect(server.commands).toEqual([]);
  });
});
