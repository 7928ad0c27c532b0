import { fireEvent, screen } from '@testing-library/react-native';

import { createOrdersServer, SAVED, VIDEO } from '@/features/orders/__tests__/ordersServer';
import { fakePlayers } from '@/testing/FakeVideo';
import { advanceApp, press, renderApp } from '@/testing/renderApp';

const DOWNLOAD = {
  url: '/exports/1/file',
  fileName: 'copy.mp4',
  mimeType: 'video/mp4',
  sizeBytes: 1,
};
const READY = { id: 'export-1', status: 'ready', progress: 1, download: DOWNLOAD };
const RUNNING = { id: 'export-1', status: 'running', progress: 0.42, download: null };
const POLL_INTERVAL_MS = 400;

async function renderWithJob(job, url = '/order/scan-1') {
  const server = createOrdersServer([{ ...SAVED, video: VIDEO }]);
  server.http.onAny(/^\/exports\//).reply(() => [200, job]);
  const setJob = (newJob) => (job = newJob);
  return { ...(await renderApp({ server, url })), setJob };
}

const getExportRequest = (server) =>
  JSON.parse(server.http.history.post.findLast(({ url }) => url.startsWith('/exports')).data);

const moveSlider = (label, valueSec) =>
  fireEvent(screen.getByLabelText(label), 'valueChange', valueSec);

describe('Save video', () => {
  it("shows the server's progress", async () => {
    await renderWithJob(RUNNING);

    await press('Save video');

    expect(
      screen.getByRole('progressbar', { name: 'Preparing', value: { now: 42 } }),
    ).toBeOnTheScreen();
  });

  it('shares the labeled copy when it is ready, and closes', async () => {
    const { server, services, setJob } = await renderWithJob(RUNNING);
    await press('Save video');

    setJob(READY);
    await advanceApp(POLL_INTERVAL_MS);

    expect(getExportRequest(server)).toEqual({ scanId: 'scan-1', kind: 'labeled', language: 'en' });
    expect(services.sharing.sharedFiles).toEqual([
      { url: `${services.apiUrl}/exports/1/file`, fileName: 'copy.mp4', mimeType: 'video/mp4' },
    ]);
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('shares only the original when that is chosen', async () => {
    const { services, setJob } = await renderWithJob(RUNNING);
    await press('Save video');

    await press('Save the original (8.4 MB)');
    setJob(READY);
    await advanceApp(POLL_INTERVAL_MS);

    expect(services.sharing.sharedFiles.map(({ fileName }) => fileName)).toEqual(['original.mp4']);
  });

  it('shares nothing after the sheet is closed', async () => {
    const { services, setJob } = await renderWithJob(RUNNING);
    await press('Save video');

    await press('Close');
    setJob(READY);
    await advanceApp(POLL_INTERVAL_MS);

    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('can be retried after the export has failed', async () => {
    const { services, setJob } = await renderWithJob({ ...RUNNING, status: 'failed' });
    await press('Save video');
    expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();

    setJob(READY);
    await press('Try again');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  it('says what to check when the download fails', async () => {
    const { services } = await renderWithJob(READY);
    const error = Object.assign(new Error('disk is full'), { code: 'ERR_UNABLE_TO_DOWNLOAD' });
    jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(error);

    await press('Save video');

    expect(screen.getByText(/^The file wasn't saved/)).toBeOnTheScreen();
  });
});

describe('the marketplace export', () => {
  it('starts with the first minute', async () => {
    const { server } = await renderWithJob(READY);
    await press('Export for a marketplace');

    await press('Export 1:00 clip');

    expect(getExportRequest(server)).toMatchObject({
      kind: 'marketplace',
      startSec: 0,
      endSec: 60,
    });
  });

  it('exports the chosen range', async () => {
    const { server } = await renderWithJob(READY);
    await press('Export for a marketplace');

    await moveSlider('End', 100);
    await moveSlider('Start', 70);
    await press('Export 0:30 clip');

    expect(getExportRequest(server)).toMatchObject({ startSec: 70, endSec: 100 });
  });

  it('previews the edge that was moved last', async () => {
    await renderWithJob(READY);
    await press('Export for a marketplace');

    await moveSlider('End', 100);

    expect(fakePlayers.at(-1).currentTime).toBe(100);
  });
});

describe('a frame', () => {
  it("is taken at the player's position", async () => {
    const { server } = await renderWithJob(READY);
    await press('Play video');
    fakePlayers[0].currentTime = 12.4;

    await press('Save a frame');
    await press('Save photo');

    expect(getExportRequest(server)).toMatchObject({ kind: 'frame', startSec: 12.4 });
  });
});

describe('the spreadsheet', () => {
  it('holds the filtered list', async () => {
    const { server } = await renderWithJob(READY, '/orders');
    await press('Type: All types');
    await press('Handoff to Shipping', 'radio');

    await press('Export this list');
    await press('Export Excel file');

    expect(getExportRequest(server)).toEqual({
      filter: { range: 'today', type: 'handoff_shipping' },
      language: 'en',
    });
  });
});
