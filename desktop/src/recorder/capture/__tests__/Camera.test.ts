import { installFakeClock } from '../../__tests__/support';
import { Observable } from '../../Observable';
import { Camera } from '../Camera';

installFakeClock();

function createCamera() {
  let session;
  const track = {
    getSettings: () => ({ deviceId: 'overhead' }),
    stop: () => session?.resolve('track_ended'),
  };
  const mediaDevices = Object.assign(new EventTarget(), {
    getUserMedia: jest.fn(async () => ({ getVideoTracks: () => [track] })),
    enumerateDevices: async () => [],
  });
  const runSession = jest.fn((_track, _bitrate, onFirstPacket) => {
    session = Promise.withResolvers();
    onFirstPacket();
    return session.promise;
  });
  const settings = new Observable({ deviceId: null, quality: '720p' });
  const camera = new Camera(mediaDevices, settings, runSession);
  const faults = [];
  camera.state.subscribe(({ fault }) => fault !== faults.at(-1) && faults.push(fault));
  return {
    mediaDevices,
    runSession,
    settings,
    faults,
    endSession: (reason) => session.resolve(reason),
    async start() {
      void camera.run();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

test.each([
  ['stalled', 'camera_frozen'],
  ['track_ended', 'camera_missing'],
  ['error', 'recorder_error'],
])('a session that ends as %s raises %s until the camera reopens', async (reason, expected) => {
  const { faults, endSession, start } = createCamera();
  await start();

  endSession(reason);
  await jest.advanceTimersByTimeAsync(500);

  expect(faults).toEqual([null, expected, null]);
});

test.each([
  ['NotAllowedError', 'camera_denied'],
  ['NotFoundError', 'camera_missing'],
  ['NotReadableError', 'camera_missing'],
])('%s on opening raises %s', async (errorName, expected) => {
  const { mediaDevices, faults, start } = createCamera();
  mediaDevices.getUserMedia.mockRejectedValue(new DOMException('refused', errorName));

  await start();

  expect(faults).toEqual([expected]);
});

test('an unanswered permission prompt raises camera_denied', async () => {
  const { mediaDevices, faults, start } = createCamera();
  mediaDevices.getUserMedia.mockReturnValue(new Promise(() => {}));
  await start();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(faults).toEqual(['camera_denied']);
});

test('a camera that opens and then fails, repeatedly, is reopened with backoff', async () => {
  const { runSession, start } = createCamera();
  const startedAt = Date.now();
  const openTimes = [];
  runSession.mockImplementation(async (_track, _bitrate, onFirstPacket) => {
    openTimes.push(Date.now() - startedAt);
    onFirstPacket();
    return 'track_ended';
  });
  await start();

  await jest.advanceTimersByTimeAsync(40_000);

  expect(openTimes).toEqual([0, 500, 1500, 3500, 7500, 15_500, 25_500, 35_500]);
});

test('plugging a camera in ends the backoff', async () => {
  const { mediaDevices, faults, start } = createCamera();
  mediaDevices.getUserMedia.mockRejectedValueOnce(new DOMException('absent', 'NotFoundError'));
  await start();

  mediaDevices.dispatchEvent(new Event('devicechange'));
  await jest.advanceTimersByTimeAsync(0);

  expect(faults).toEqual(['camera_missing', null]);
});

test('reopening asks for the same camera', async () => {
  const { mediaDevices, endSession, start } = createCamera();
  await start();

  endSession('track_ended');
  await jest.advanceTimersByTimeAsync(500);

  expect(mediaDevices.getUserMedia.mock.lastCall[0].video.deviceId).toEqual({ exact: 'overhead' });
});

test('changing the quality reopens the camera without a fault', async () => {
  const { mediaDevices, settings, faults, start } = createCamera();
  await start();

  settings.set({ deviceId: null, quality: '1080p' });
  await jest.advanceTimersByTimeAsync(0);

  expect(mediaDevices.getUserMedia.mock.lastCall[0].video.height.ideal).toBe(1080);
  expect(faults).toEqual([null]);
});
