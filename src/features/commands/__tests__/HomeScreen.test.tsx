import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { commandTypeSelected } from '@/features/settings/settingsSlice';
import { FakeServer } from '@/testing/FakeServer';
import { advanceApp, press, renderApp, runInApp } from '@/testing/renderApp';

import { submitScan } from '../commandThunks';

const CODE = 'SPXVN048213577301';
const FAILURE = { status: 'failed', failureReason: 'camera_unavailable' } as const;

const getRecordingCard = () => within(screen.getByTestId('recording-card'));

describe('header', () => {
  it('shows the workstation, the user and a green dot', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Packing desk 3' })).toBeOnTheScreen();
    expect(screen.getByText('Connected · Linh Tran')).toBeOnTheScreen();
    expect(screen.getByTestId('connection-dot')).toHaveStyle({ backgroundColor: '#23914B' });
  });

  it('shows an amber dot while reconnecting', async () => {
    const { server } = await renderApp();

    await runInApp(() => server.setReachable(false));

    expect(screen.getByText('Reconnecting · Linh Tran')).toBeOnTheScreen();
    expect(screen.getByTestId('connection-dot')).toHaveStyle({ backgroundColor: '#B86E00' });
  });

  it('shows a red dot when the server stays unreachable', async () => {
    const { server } = await renderApp();

    await runInApp(() => server.setReachable(false));
    await advanceApp(10_000);

    expect(screen.getByText('No connection · Linh Tran')).toBeOnTheScreen();
    expect(screen.getByTestId('connection-dot')).toHaveStyle({ backgroundColor: '#E5392B' });
  });
});

describe('recording state', () => {
  it("counts the elapsed time on the server's clock", async () => {
    const server = new FakeServer();
    server.clockOffsetMs = 360_000;
    server.addScan({ status: 'recording' });
    await renderApp({ server });

    await advanceApp(42_000);

    expect(getRecordingCard().getByText('0:42')).toBeOnTheScreen();
    expect(getRecordingCard().getByText(CODE)).toBeOnTheScreen();
  });

  it('stops the recording from the menu and shows the saved duration', async () => {
    const { server, getPathname } = await renderApp();
    await runInApp(() => server.addScan({ status: 'recording' }));

    await press('Stop recording');
    expect(getRecordingCard().getByText(`${CODE} · Stopped`)).toBeOnTheScreen();
    await runInApp(() => server.updateScan(CODE, { status: 'saved', videoDurationSec: 51 }));

    expect(getRecordingCard().getByText(`${CODE} · Saved 0:51`)).toBeOnTheScreen();
    expect(getPathname()).toBe('/');
  });

  it('says so when there is nothing to stop', async () => {
    const { server } = await renderApp();

    await press('Stop recording');

    expect(screen.getByText('Nothing is recording.')).toBeOnTheScreen();
    expect(server.commands).toEqual([]);
  });
});

describe('command menu', () => {
  it("shows today's counts and marks the active tile", async () => {
    const server = new FakeServer();
    server.todayCounts = [{ commandType: 'new_packing', count: 128 }];
    await renderApp({ server });

    expect(screen.getByRole('button', { name: /New packing.*128 today/ })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Refund' })).not.toBeSelected();
  });

  it('opens Scan with the pressed command type', async () => {
    const { getPathname } = await renderApp();

    await press('Receive In');

    expect(getPathname()).toBe('/scan');
    expect(screen.getByRole('button', { name: 'Receive In, change' })).toBeOnTheScreen();
  });

  it('scrolls the active tile into view', async () => {
    const { store } = await renderApp();
    const layOut = (element: Parameters<typeof fireEvent>[0], y: number, height: number) =>
      fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y, width: 288, height } } });
    await layOut(screen.getByTestId('command-menu'), 0, 250);
    await layOut(screen.getByRole('button', { name: 'Handoff to Shipping' }).parent!, 390, 65);

    await runInApp(() => store.dispatch(commandTypeSelected('handoff_shipping')));

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 221 }),
    );
  });
});

describe('banners', () => {
  it.each([
    [{ online: false }, 'Desktop is offline'],
    [{ fault: 'camera_frozen' as const }, 'Desktop camera has frozen'],
    [{ fault: 'storage_low' as const }, 'Desktop storage is almost full'],
  ])('warns of %j', async (fields, expected) => {
    const { server } = await renderApp();

    await runInApp(() => server.updateWorkstation(fields));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('counts queued scans, and says when they are too old for a video', async () => {
    const { server, store } = await renderApp();
    await runInApp(() => {
      server.setReachable(false);
      store.dispatch(submitScan('A1', 'new_packing'));
      store.dispatch(submitScan('B2', 'new_packing'));
    });
    expect(screen.getByText('2 scans queued')).toBeOnTheScreen();
    expect(screen.getByText(/Reconnect within 2 minutes/)).toBeOnTheScreen();

    await advanceApp(121_000);

    expect(screen.getByText(/Scans older than 2 minutes get no video/)).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  async function failScans(url: string, ...codes: string[]) {
    const app = await renderApp({ url });
    for (const code of codes) {
      await runInApp(() => app.server.addScan({ id: code, code, status: 'recording' }));
      await runInApp(() => app.server.updateScan(code, FAILURE));
    }
    return app;
  }

  it.each(['/', '/settings'])('is shown at %s with its code and reason', async (url) => {
    await failScans(url, CODE);

    expect(screen.getByTestId('notice')).toHaveTextContent(
      `This parcel has no video${CODE}Desktop camera was not working`,
    );
  });

  it('gives way to the earlier one when dismissed', async () => {
    await failScans('/', 'A1', 'B2');

    await press('Dismiss');

    expect(within(screen.getByTestId('notice')).getByText('A1')).toBeOnTheScreen();
  });

  it('can be dismissed with all the others', async () => {
    await failScans('/', 'A1', 'B2');

    await press('Dismiss all (2)');

    expect(screen.queryByTestId('notice')).toBeNull();
  });

  it('opens its order when pressed', async () => {
    const { getPathname } = await failScans('/', 'A1');

    await press(/This parcel has no video/);

    expect(getPathname()).toBe('/order/A1');
  });
});
