import { screen } from '@testing-library/react-native';

import { commandAdded } from '@/features/commands/actions';
import { selectOutboxScans } from '@/features/commands/selectors';
import { fakePlayers } from '@/testing/FakeVideo';
import { advanceApp, press, pressInDialog, renderApp, runInApp } from '@/testing/renderApp';

import { createOrdersServer, OTHER_DESK, SAVED, SERVER_ERROR, VIDEO } from './ordersServer';

const CODE = 'SPXVN048213577301';
const PLAYABLE = { ...SAVED, video: VIDEO };
const YESTERDAY = '2027-01-10T09:12:00.000Z';

/** The last scan is the one on the screen. */
const renderDetail = (...scans) =>
  renderApp({ server: createOrdersServer(scans), url: '/order/scan-1' });

describe('Order detail', () => {
  it('says what was scanned, when, where and by whom', async () => {
    await renderDetail(PLAYABLE);

    expect(screen.getByText('New packing · Today, 09:41')).toBeOnTheScreen();
    expect(screen.getByText('Packing desk 3 · Linh Tran')).toBeOnTheScreen();
  });

  it('copies the code', async () => {
    const { services } = await renderDetail(PLAYABLE);

    await press('Copy code');

    expect(services.clipboard.text).toBe(CODE);
  });

  it('lists each step with its time', async () => {
    const timeline = [
      { status: 'pending', failureReason: null, occurredAt: '2027-01-11T02:41:00Z' },
      { status: 'acknowledged', failureReason: null, occurredAt: '2027-01-11T02:41:01Z' },
      { status: 'saved', failureReason: null, occurredAt: '2027-01-11T02:41:52Z' },
    ];

    await renderDetail({ ...PLAYABLE, timeline });

    const steps = screen.getAllByText(/^(Scanned|Desktop received it|Saved|09:41:\d\d)$/);
    expect(steps.map(({ props }) => props.children).join(', ')).toBe(
      'Scanned, 09:41:00, Desktop received it, 09:41:01, Saved, 09:41:52',
    );
  });

  it('acceptance check 4: links a duplicate to the first scan', async () => {
    const { getPathname } = await renderDetail(
      { ...SAVED, id: 'first', createdAt: YESTERDAY },
      { ...PLAYABLE, isDuplicate: true, firstSeenEventId: 'first' },
    );
    expect(screen.getByText('Duplicate')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'First scan of this code' })).toBeOnTheScreen();

    await press(/Yesterday, 16:12/);

    expect(getPathname()).toBe('/order/first');
  });

  it('puts the packing video one tap from its return', async () => {
    const { getPathname } = await renderDetail(
      { ...SAVED, id: 'packing', createdAt: YESTERDAY },
      { ...PLAYABLE, commandType: 'return_goods' },
    );

    await press(/^New packing/);

    expect(getPathname()).toBe('/order/packing');
  });

  it('says that an unknown scan no longer exists', async () => {
    await renderDetail();

    expect(screen.getByText('This scan no longer exists')).toBeOnTheScreen();
  });

  it('offers a retry after a failed load', async () => {
    const server = createOrdersServer();
    server.http.onGet(/^\/scans\/[^/]+$/).reply(() => SERVER_ERROR);

    await renderApp({ server, url: '/order/scan-1' });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('the video', () => {
  it.each([
    [/^Returns desk hasn't started/, { status: 'acknowledged' }],
    [/^Returns desk is filming/, { status: 'recording' }],
    [/^Returns desk is finishing/, { status: 'stopped' }],
    [/^The 0:51 video is saved on Returns desk/, { ...SAVED, videoState: 'awaiting_upload' }],
    [/^The server refused the file/, { ...SAVED, videoState: 'rejected' }],
    [/^Desktop did not respond/, { status: 'failed', failureReason: 'desktop_no_response' }],
    [
      /^Deleted on 10 Jan/,
      {
        ...SAVED,
        videoState: 'deleted',
        video: { ...VIDEO, url: null, original: null, deletedAt: YESTERDAY },
      },
    ],
  ])('is replaced by %s', async (message, fields) => {
    await renderDetail({ ...OTHER_DESK, ...fields });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play video' })).toBeNull();
  });

  it('is marked when it is partial', async () => {
    await renderDetail({ ...PLAYABLE, isPartial: true });

    expect(screen.getByText('Incomplete video')).toBeOnTheScreen();
  });

  it('appears as soon as it is uploaded', async () => {
    const { server } = await renderDetail({ ...OTHER_DESK, status: 'recording' });

    await runInApp(() => server.updateScan(CODE, PLAYABLE));

    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  });

  it('plays from its signed URL', async () => {
    const { services } = await renderDetail(PLAYABLE);

    await press('Play video');

    expect(fakePlayers).toMatchObject([{ source: services.apiUrl + VIDEO.url, playing: true }]);
  });

  it('pauses when another order opens', async () => {
    await renderDetail({ ...SAVED, id: 'earlier', createdAt: YESTERDAY }, PLAYABLE);
    await press('Play video');

    await press(/Yesterday, 16:12/);

    expect(fakePlayers[0].playing).toBe(false);
  });

  it('keeps its source when a refetch brings a new signature', async () => {
    const { server } = await renderDetail(PLAYABLE);
    await press('Play video');

    await runInApp(() => server.updateScan(CODE, { video: { ...VIDEO, url: '/renewed.mp4' } }));

    expect(fakePlayers[0].source).toMatch(/signature=first$/);
  });

  it('continues at the same position after its URL has expired', async () => {
    const { server, services } = await renderDetail(PLAYABLE);
    await press('Play video');
    fakePlayers[0].currentTime = 12;
    server.scans[0] = { ...server.scans[0], video: { ...VIDEO, url: '/renewed.mp4' } };

    await runInApp(() => fakePlayers[0].fail());

    expect(fakePlayers).toMatchObject([
      { source: `${services.apiUrl}/renewed.mp4`, currentTime: 12, playing: true },
    ]);
  });

  it('can be retried after any other playback error', async () => {
    await renderDetail(PLAYABLE);
    await runInApp(() => fakePlayers[0].fail());
    expect(screen.getByText(/^The video didn't load/)).toBeOnTheScreen();

    await press('Try again');

    expect(fakePlayers[0].playing).toBe(true);
  });
});

describe('deleting a scan', () => {
  it.each([
    ["another user's pending scan", { userId: 'user-2' }],
    ['an acknowledged scan', { status: 'acknowledged' }],
  ])('is not offered for %s', async (_name, fields) => {
    await renderDetail(fields);

    expect(screen.queryByRole('button', { name: 'Delete scan' })).toBeNull();
  });

  it('returns to Orders without the row', async () => {
    const { getPathname } = await renderApp({ server: createOrdersServer([{}]), url: '/orders' });
    await press(new RegExp(CODE));

    await press('Delete scan');
    await pressInDialog('Delete');

    expect(getPathname()).toBe('/orders');
    expect(screen.queryByText(CODE)).toBeNull();
  });

  it('says so when the desktop takes the scan during the confirmation', async () => {
    const { server } = await renderDetail({});
    server.http
      .onDelete(/^\/scans\/[^/]+$/)
      .reply(409, { code: 'scan_not_pending', message: 'status is recording' });
    await press('Delete scan');

    await runInApp(() => server.updateScan(CODE, { status: 'recording' }));
    await pressInDialog('Delete');

    expect(screen.getByText(/^The desktop already has this scan/)).toBeOnTheScreen();
  });
});

describe('a queued scan', () => {
  async function openQueuedScan() {
    const server = createOrdersServer();
    server.setReachable(false);
    const app = await renderApp({ server, url: '/orders' });
    const entry = {
      type: 'scan',
      status: 'queued',
      eventId: 'queued-1',
      userId: 'user-1',
      code: CODE,
      commandType: 'new_packing',
      createdAt: Date.now(),
      ...OTHER_DESK,
    };
    await runInApp(() => app.store.dispatch(commandAdded(entry)));
    await press(new RegExp(CODE));
    return app;
  }

  it('can be deleted offline', async () => {
    const { store } = await openQueuedScan();

    await press('Delete scan');
    await pressInDialog('Delete');

    expect(selectOutboxScans(store.getState())).toEqual([]);
  });

  it("becomes the server's scan once it is sent", async () => {
    const { server } = await openQueuedScan();
    expect(screen.getByText(/^This scan is safe on this phone/)).toBeOnTheScreen();

    await runInApp(() => server.setReachable(true));
    await advanceApp();

    expect(screen.getByText('Waiting for the desktop')).toBeOnTheScreen();
  });
});
