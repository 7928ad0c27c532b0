import {
  buildClip,
  buildSavedClip,
  createRequestError,
  installFakeClock,
  openEmptyIndex,
  runUntil,
  WORKSTATION_ID,
} from '../../__tests__/support';
import { Observable } from '../../Observable';
import { Reporter } from '../Reporter';

installFakeClock();

/** Starts disconnected, with the server's clock at 60 s. */
async function startReporter(storedClips = []) {
  const index = await openEmptyIndex();
  await Promise.all(storedClips.map((clip) => index.add(clip)));
  const api = {
    registerScan: jest.fn(async () => ({ isDuplicate: false })),
    reportStatus: jest.fn(async () => ({})),
  };
  const isConnected = new Observable(false);
  const getServerTime = () => 60_000;
  const options = { index, api, isConnected, workstationId: WORKSTATION_ID, getServerTime };
  const reporter = new Reporter(options);
  reporter.start();
  return {
    ...options,
    reporter,
    getReports: () => api.reportStatus.mock.calls.map(([it]) => `${it.eventId} ${it.status}`),
    getRegistrations: () => api.registerScan.mock.calls.map(([{ eventId }]) => eventId),
  };
}

const buildDesktopClip = (eventId, createdAt) =>
  buildSavedClip(eventId, { source: 'desktop', createdAt });

test('recording is reported without waiting for the reply to acknowledged', async () => {
  const { index, api, isConnected, getReports } = await startReporter();
  api.reportStatus.mockReturnValue(new Promise(() => {}));
  isConnected.set(true);

  void index.add(buildClip('a'));
  void index.update('a', { status: 'recording' });

  expect(getReports()).toEqual(['a acknowledged', 'a recording']);
});

test('a queued report carries its age', async () => {
  const { api, isConnected } = await startReporter([
    buildSavedClip('a', { statusChangedAt: 20_000 }),
  ]);

  isConnected.set(true);

  expect(api.reportStatus).toHaveBeenCalledWith({
    eventId: 'a',
    status: 'saved',
    videoDurationSec: 42,
    isPartial: false,
    error: null,
    statusAgeMs: 40_000,
  });
});

test('desktop scans are sent oldest first, and a failed one is retried before the next', async () => {
  const { api, isConnected, getRegistrations, getReports } = await startReporter([
    buildDesktopClip('second', 2000),
    buildDesktopClip('first', 1000),
  ]);
  api.registerScan.mockRejectedValueOnce(createRequestError('no_connection'));

  isConnected.set(true);
  await runUntil(() => getReports().length === 2);

  expect(getRegistrations()).toEqual(['first', 'first', 'second']);
  expect(api.registerScan.mock.lastCall[0].commandAgeMs).toBe(58_000);
});

test.each(['internal_error', 'invalid_code'])(
  'a desktop scan that always fails with %s does not block the later ones',
  async (errorCode) => {
    const { api, isConnected, getReports } = await startReporter([
      buildDesktopClip('broken', 1000),
      buildDesktopClip('next', 2000),
    ]);
    api.registerScan.mockImplementation(async ({ eventId }) => {
      if (eventId === 'broken') throw createRequestError(errorCode);
      return { isDuplicate: false };
    });

    isConnected.set(true);
    await runUntil(() => getReports().length > 0);

    expect(getReports()).toEqual(['next saved']);
  },
);

test("a phone's scan is reported while a backlog of desktop scans waits", async () => {
  const { index, api, isConnected, getReports } = await startReporter([buildDesktopClip('old', 0)]);
  api.registerScan.mockReturnValue(new Promise(() => {}));
  isConnected.set(true);

  void index.add(buildClip('fresh', { createdAt: 60_000, status: 'recording' }));

  expect(getReports()).toEqual(['fresh recording']);
});

test('acknowledged is omitted when recording follows at once', async () => {
  const { index, isConnected, getReports } = await startReporter();
  isConnected.set(true);

  void index.add(buildClip('a', { statusChangedAt: 60_000 }));
  void index.update('a', { status: 'recording' });

  expect(getReports()).toEqual(['a recording']);
});

test('a scan stays open until the server acknowledges its final status', async () => {
  const { reporter, api, isConnected, getReports } = await startReporter([buildSavedClip('a')]);
  api.reportStatus.mockRejectedValueOnce(createRequestError('unavailable'));

  isConnected.set(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(reporter.listOpenEventIds()).toEqual(['a']);
  await runUntil(() => reporter.listOpenEventIds().length === 0);

  expect(getReports()).toEqual(['a saved', 'a saved']);
});

test('a clip whose final status was refused is marked as rejected', async () => {
  const { index, api, isConnected } = await startReporter([buildSavedClip('a')]);
  api.reportStatus.mockRejectedValue(createRequestError('not_found'));

  isConnected.set(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(index.find('a').rejection).toBe('not_found');
});

test('a reconnect repeats recording for the open clip only', async () => {
  const { isConnected, getReports } = await startReporter([
    buildSavedClip('done', { confirmedStatus: 'saved' }),
    buildClip('open', { status: 'recording', confirmedStatus: 'recording' }),
  ]);

  isConnected.set(true);

  expect(getReports()).toEqual(['open recording']);
});

test('a scan recorded as another workstation is never sent', async () => {
  const foreignClip = buildSavedClip('a', { source: 'desktop', workstationId: 'workstation-2' });
  const { isConnected, getRegistrations } = await startReporter([foreignClip]);

  isConnected.set(true);

  expect(getRegistrations()).toEqual([]);
});
