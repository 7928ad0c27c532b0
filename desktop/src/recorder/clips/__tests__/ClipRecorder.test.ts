import {
  buildClip,
  buildRequest,
  buildSavedClip,
  installFakeClock,
  openEmptyIndex,
  runUntil,
} from '../../__tests__/support';
import { getLocalTime } from '../../localTime';
import { ClipRecorder } from '../ClipRecorder';

const WRITTEN_VIDEO = { durationMs: 41_600, hasGap: false, sha256: 'hash' };

installFakeClock();

async function startRecorder(storedClips = []) {
  const index = await openEmptyIndex();
  await Promise.all(storedClips.map((clip) => index.add(clip)));
  const options = {
    index,
    capture: {
      openClip: jest.fn(async (eventId) => {
        await Promise.resolve();
        recorder.handleWriteEvent(eventId, 'first_write');
      }),
      closeClip: jest.fn(async () => {}),
    },
    writeVideo: jest.fn(async () => WRITTEN_VIDEO),
    removeClipFile: jest.fn(async () => {}),
    getServerTime: getLocalTime,
    getMaxLengthMs: () => 600_000,
    hasCameraFault: jest.fn(() => false),
    onFootageLost: jest.fn(),
  };
  const recorder = new ClipRecorder(options);
  recorder.start();

  const statuses = [];
  index.clips.subscribe(() => {
    const status = index.find('a')?.status;
    if (status !== statuses.at(-1)) statuses.push(status);
  });
  return {
    ...options,
    recorder,
    statuses,
    record: (eventId) => recorder.record(buildRequest(eventId, { scannedAt: getLocalTime() })),
    waitForStatus: (status) => runUntil(() => index.find('a').status === status),
  };
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a stopped clip passes through each status and is saved with its duration', async () => {
  const { recorder, index, statuses, record, waitForStatus } = await startRecorder();
  record('a');
  await waitForStatus('recording');

  recorder.stopOpenClip();
  await waitForStatus('saved');

  expect(statuses).toEqual(['acknowledged', 'recording', 'stopped', 'saved']);
  expect(index.find('a').video).toEqual({ durationSec: 42, isPartial: false, sha256: 'hash' });
});

test('a redelivered scan opens one clip', async () => {
  const { capture, record } = await startRecorder();

  record('a');
  record('a');

  expect(capture.openClip).toHaveBeenCalledTimes(1);
});

test('a redelivered Stop does not move a saved clip back', async () => {
  const { recorder, index, record, waitForStatus } = await startRecorder();
  record('a');
  recorder.stopOpenClip();
  await waitForStatus('saved');

  recorder.stop('a', getLocalTime());

  expect(index.find('a').status).toBe('saved');
});

test('a clip ends at the maximum length', async () => {
  const { writeVideo, record, waitForStatus } = await startRecorder();
  const scannedAt = getLocalTime();
  record('a');

  jest.advanceTimersByTime(600_000);
  await waitForStatus('saved');

  expect(writeVideo).toHaveBeenCalledWith('a', scannedAt, scannedAt + 600_000);
});

test('Continue keeps a clip recording past the maximum length', async () => {
  const { recorder, index, record, waitForStatus } = await startRecorder();
  record('a');
  await waitForStatus('recording');
  jest.advanceTimersByTime(590_000);

  recorder.extendOpenClip();
  jest.advanceTimersByTime(590_000);

  expect(index.find('a').status).toBe('recording');
});

test('a camera fault saves the clip as partial and sounds the alarm', async () => {
  const { index, hasCameraFault, onFootageLost, record, waitForStatus } = await startRecorder();
  record('a');
  await waitForStatus('recording');

  hasCameraFault.mockReturnValue(true);
  await waitForStatus('saved');

  expect(index.find('a').video.isPartial).toBe(true);
  expect(onFootageLost).toHaveBeenCalledTimes(1);
});

test('a scan without a camera fails and is never reported as recording', async () => {
  const { index, statuses, hasCameraFault, writeVideo, record, waitForStatus } =
    await startRecorder();
  hasCameraFault.mockReturnValue(true);
  writeVideo.mockResolvedValue(null);

  record('a');
  await waitForStatus('failed');

  expect(statuses).toEqual(['acknowledged', 'failed']);
  expect(index.find('a').failureReason).toBe('camera_unavailable');
});

test('a full disk ends the clip, which is saved as partial once there is space', async () => {
  const { recorder, index, writeVideo, record, waitForStatus } = await startRecorder();
  const quotaError = Object.assign(new Error('disk is full'), { name: 'QuotaExceededError' });
  writeVideo.mockRejectedValueOnce(quotaError).mockRejectedValueOnce(quotaError);
  record('a');

  recorder.handleWriteEvent('a', 'storage_full');
  expect(recorder.isStorageFull.get()).toBe(true);
  await waitForStatus('saved');

  expect(index.find('a').video.isPartial).toBe(true);
  expect(recorder.isStorageFull.get()).toBe(false);
});

test('a clip is saved complete after one failed attempt to write its MP4', async () => {
  const { recorder, index, writeVideo, record, waitForStatus } = await startRecorder();
  writeVideo.mockRejectedValueOnce(new Error('read failed'));
  record('a');

  recorder.stopOpenClip();
  await waitForStatus('saved');

  expect(index.find('a').video.isPartial).toBe(false);
});

test('a clip whose MP4 cannot be written fails and keeps its log', async () => {
  const { recorder, index, writeVideo, removeClipFile, record, waitForStatus } =
    await startRecorder();
  writeVideo.mockRejectedValue(new Error('malformed packet'));
  record('a');

  recorder.stopOpenClip();
  await waitForStatus('failed');

  expect(index.find('a').failureReason).toBe('recorder_error');
  expect(removeClipFile).not.toHaveBeenCalled();
});

test('a clip that was recording at a crash is saved as partial', async () => {
  const { index, waitForStatus } = await startRecorder([buildClip('a', { status: 'recording' })]);

  await waitForStatus('saved');

  expect(index.find('a').video.isPartial).toBe(true);
});

test('a clip that had ended before a crash is saved complete, up to its end', async () => {
  const end = { at: 9000, interruption: null };
  const { index, writeVideo, waitForStatus } = await startRecorder([buildClip('a', { end })]);

  await waitForStatus('saved');

  expect(writeVideo).toHaveBeenCalledWith('a', 0, 9000);
  expect(index.find('a').video.isPartial).toBe(false);
});

test('start-up deletes leftover files, but not a video that awaits upload', async () => {
  const { removeClipFile } = await startRecorder([
    buildSavedClip('waiting'),
    buildSavedClip('uploaded', { isUploaded: true }),
  ]);

  expect(removeClipFile.mock.calls).toEqual([
    ['waiting', 'log'],
    ['uploaded', 'log'],
    ['uploaded', 'mp4'],
  ]);
});
