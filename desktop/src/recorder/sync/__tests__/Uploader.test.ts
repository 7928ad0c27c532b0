import {
  buildSavedClip,
  createRequestError,
  installFakeClock,
  openEmptyIndex,
  runUntil,
  WORKSTATION_ID,
} from '../../__tests__/support';
import { Observable } from '../../Observable';
import { Reporter } from '../Reporter';
import { Uploader } from '../Uploader';

installFakeClock();

const acceptUpload = async (_eventId, _file, sha256) => ({ sha256 });

/** Starts disconnected, with one saved desktop clip for each of `eventIds`, oldest first. */
async function startUploader(eventIds) {
  const index = await openEmptyIndex();
  await Promise.all(
    eventIds.map((id, createdAt) =>
      index.add(buildSavedClip(id, { source: 'desktop', createdAt })),
    ),
  );
  const files = new Set(eventIds);
  const api = {
    registerScan: async () => ({ isDuplicate: false }),
    reportStatus: async () => ({}),
    uploadVideo: jest.fn(acceptUpload),
  };
  const isConnected = new Observable(false);
  const options = { index, api, isConnected, workstationId: WORKSTATION_ID };
  new Reporter({ ...options, getServerTime: Date.now }).start();
  const uploader = new Uploader({
    ...options,
    readVideoFile: async () => new Blob(),
    removeClipFile: async (eventId) => void files.delete(eventId),
  });
  void uploader.run();
  return { ...options, uploader, files };
}

test('after a day offline, 600 waiting clips all upload over a failing connection', async () => {
  const eventIds = Array.from({ length: 600 }, (_, index) => `clip-${index}`);
  const { api, isConnected, files } = await startUploader(eventIds);
  const uploadedIds = new Set();
  api.uploadVideo.mockImplementation(async (eventId, _file, sha256) => {
    if (api.uploadVideo.mock.calls.length % 7 === 0) throw createRequestError('no_connection');
    uploadedIds.add(eventId);
    return { sha256 };
  });
  jest.advanceTimersByTime(24 * 60 * 60 * 1000);

  isConnected.set(true);
  await runUntil(() => files.size === 0);

  expect(uploadedIds.size).toBe(600);
});

test.each(['no_connection', 'checksum_mismatch', 'storage_full', 'unauthorized'])(
  'an upload that fails 50 times with %s keeps its file and is not given up',
  async (errorCode) => {
    const { api, isConnected, files } = await startUploader(['a']);
    api.uploadVideo.mockRejectedValue(createRequestError(errorCode));
    isConnected.set(true);
    await runUntil(() => api.uploadVideo.mock.calls.length === 50, 10_000);
    expect([...files]).toEqual(['a']);

    api.uploadVideo.mockImplementation(acceptUpload);
    await runUntil(() => files.size === 0, 1000);

    expect(api.uploadVideo).toHaveBeenCalledTimes(51);
  },
);

test('a failing clip does not block the others', async () => {
  const { api, isConnected, files } = await startUploader(['a', 'broken', 'b']);
  api.uploadVideo.mockImplementation(async (eventId, _file, sha256) => {
    if (eventId === 'broken') throw createRequestError('internal_error');
    return { sha256 };
  });

  isConnected.set(true);
  await runUntil(() => files.size === 1);

  expect([...files]).toEqual(['broken']);
});

test("a new clip does not wait for another clip's backoff", async () => {
  const { api, index, isConnected } = await startUploader(['broken']);
  api.uploadVideo.mockRejectedValue(createRequestError('internal_error'));
  isConnected.set(true);
  await runUntil(() => api.uploadVideo.mock.calls.length === 8);

  void index.add(buildSavedClip('new', { createdAt: 1000 }));
  await jest.advanceTimersByTimeAsync(0);

  expect(api.uploadVideo.mock.lastCall[0]).toBe('new');
});

test('a receipt with another hash keeps the file', async () => {
  const { api, index, isConnected, files } = await startUploader(['a']);
  api.uploadVideo.mockResolvedValue({ sha256: 'another-hash' });

  isConnected.set(true);
  await runUntil(() => api.uploadVideo.mock.calls.length === 2);

  expect([...files]).toEqual(['a']);
  expect(index.find('a').isUploaded).toBe(false);
});

test.each(['invalid_video', 'video_too_large', 'video_conflict'])(
  'a video refused as %s is kept with the reason and not sent again',
  async (errorCode) => {
    const { api, index, isConnected, files } = await startUploader(['a']);
    api.uploadVideo.mockRejectedValue(createRequestError(errorCode));

    isConnected.set(true);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(index.find('a').rejection).toBe(errorCode);
    expect([...files]).toEqual(['a']);
    expect(api.uploadVideo).toHaveBeenCalledTimes(1);
  },
);

test('a full server is flagged until an upload succeeds', async () => {
  const { api, uploader, isConnected, files } = await startUploader(['a']);
  api.uploadVideo.mockRejectedValueOnce(createRequestError('storage_full'));
  const flags = [];
  uploader.isServerFull.subscribe((flag) => flags.push(flag));

  isConnected.set(true);
  await runUntil(() => files.size === 0 && flags.length === 2);

  expect(flags).toEqual([true, false]);
});
