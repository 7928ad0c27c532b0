import MockAdapter from 'axios-mock-adapter';

import { createHttpClient } from '../httpClient';
import { runExport } from '../runExport';

const DOWNLOAD = { url: '/file', fileName: 'A.mp4', mimeType: 'video/mp4', sizeBytes: 9 };
const QUEUED = { id: 'e1', kind: 'labeled', status: 'queued', progress: 0, download: null };
const READY = { ...QUEUED, status: 'ready', progress: 1, download: DOWNLOAD };

function startExport(arrange: (server: MockAdapter) => void) {
  const http = createHttpClient({ baseUrl: '', getToken: () => null, onUnauthorized: jest.fn() });
  const server = new MockAdapter(http);
  server.onPost('/exports/video').reply(202, QUEUED);
  arrange(server);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const request = { scanId: 's1', kind: 'labeled', language: 'en' } as const;
  const outcome = runExport({ http, request, onProgress, signal: controller.signal }).catch(
    (error) => error.code,
  );
  return { server, controller, onProgress, outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports progress until the file is ready', async () => {
  const { onProgress, outcome } = startExport((server) => {
    server.onGet('/exports/e1').replyOnce(200, { ...QUEUED, status: 'running', progress: 0.4 });
    server.onGet('/exports/e1').replyOnce(200, READY);
  });

  await jest.runAllTimersAsync();

  expect(await outcome).toEqual(DOWNLOAD);
  expect(onProgress.mock.calls).toEqual([[0], [0.4]]);
});

it('keeps waiting through a short outage', async () => {
  const { outcome } = startExport((server) => {
    server.onGet('/exports/e1').networkErrorOnce();
    server.onGet('/exports/e1').replyOnce(200, READY);
  });

  await jest.runAllTimersAsync();

  expect(await outcome).toEqual(DOWNLOAD);
});

it('rejects when the outage lasts', async () => {
  const { outcome } = startExport((server) => server.onGet('/exports/e1').networkError());

  await jest.runAllTimersAsync();

  expect(await outcome).toBe('no_connection');
});

it('rejects when the job fails', async () => {
  const { outcome } = startExport((server) =>
    server.onGet('/exports/e1').reply(200, { ...QUEUED, status: 'failed' }),
  );

  await jest.runAllTimersAsync();

  expect(await outcome).toBe('internal_error');
});

it('stops polling once it is aborted', async () => {
  const { server, controller } = startExport((server) =>
    server.onGet('/exports/e1').reply(200, QUEUED),
  );
  await jest.advanceTimersByTimeAsync(500);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(server.history.get).toHaveLength(1);
});
