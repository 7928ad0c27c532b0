import { installFakeClock } from '../../__tests__/support';
import { openClipFile } from '../../clips/clipFiles';
import { getLocalTime } from '../../localTime';
import { CaptureEngine } from '../CaptureEngine';
import { CaptureSession } from '../CaptureSession';

jest.mock('../../clips/clipFiles');
jest.mock('../Overlay', () => ({ Overlay: jest.fn() }));
jest.mock('../overlayFonts', () => ({ loadOverlayFonts: jest.fn() }));
jest.mock('../CaptureSession', () => ({
  CaptureSession: jest.fn(() => ({ run: () => new Promise(() => {}) })),
}));

installFakeClock();

/** Opens clip `a` in a session whose encoder has delivered no packet yet. */
async function openClipBeforeFirstPacket() {
  const file = { close: jest.fn() };
  openClipFile.mockResolvedValue(file);
  const onWriteEvent = jest.fn();
  const engine = new CaptureEngine(0, {}, onWriteEvent);
  void engine.runSession(null, 0, () => {});
  await jest.advanceTimersByTimeAsync(100);
  await engine.openClip('a', getLocalTime());
  const onPacket = CaptureSession.mock.lastCall[2];
  const emitPacket = (capturedAt) => onPacket({ capturedAt, isKey: true, data: new Uint8Array(1) });
  return { engine, file, onWriteEvent, emitPacket };
}

test("a clip that ends before a slow encoder's first packet waits for its frames", async () => {
  const { engine, onWriteEvent, emitPacket } = await openClipBeforeFirstPacket();
  const endsAt = getLocalTime() + 2000;

  void engine.closeClip('a', { at: endsAt, interruption: null });
  await jest.advanceTimersByTimeAsync(3000);
  emitPacket(endsAt - 1000);

  expect(onWriteEvent).toHaveBeenCalledWith('a', 'first_write');
});

test('a clip that a fault ended does not wait for the camera to reopen', async () => {
  const { engine, file } = await openClipBeforeFirstPacket();

  await engine.closeClip('a', { at: getLocalTime(), interruption: 'camera_unavailable' });

  expect(file.close).toHaveBeenCalledTimes(1);
});

test("the worker adopts the timeline of a page that missed an hour's system sleep", () => {
  new CaptureEngine(-3_600_000, {}, () => {});

  expect(getLocalTime()).toBe(Date.parse('2027-01-11T01:00:00Z'));
});
