import { buildClip, installFakeClock, openEmptyIndex } from '../../__tests__/support';
import { Observable } from '../../Observable';
import { DesktopScanner } from '../DesktopScanner';

installFakeClock();

async function createScanner({ isConnected = true } = {}) {
  const index = await openEmptyIndex();
  const tones = [];
  const recorder = {
    record: (request) => void index.add(buildClip(request.eventId, request)),
    stopOpenClip: jest.fn(() => false),
    extendOpenClip: jest.fn(() => true),
  };
  const scanner = new DesktopScanner({
    recorder,
    index,
    clock: { toServerTime: (time) => time },
    workstationId: 'workstation-1',
    commandType: new Observable('new_packing'),
    isConnected: new Observable(isConnected),
    hasCameraFault: () => false,
    playTone: (tone) => tones.push(tone),
  });
  return {
    scanner,
    recorder,
    tones,
    getClips: index.clips.get,
    register: (isDuplicate) =>
      index.update(index.clips.get()[0].eventId, { isRegistered: true, isDuplicate }),
  };
}

test('one code sent twice, 0.5 s apart, gives one clip', async () => {
  const { scanner, getClips } = await createScanner();

  scanner.submit('SPXVN04');
  jest.advanceTimersByTime(500);
  scanner.submit('SPXVN04');

  expect(getClips()).toHaveLength(1);
});

test('a label left under a hands-free scanner gives one clip', async () => {
  const { scanner, getClips } = await createScanner();

  for (let readCount = 0; readCount < 10; readCount += 1) {
    scanner.submit('SPXVN04');
    jest.advanceTimersByTime(1000);
  }

  expect(getClips()).toHaveLength(1);
});

test('the same code after 1.5 s is a new scan', async () => {
  const { scanner, getClips } = await createScanner();

  scanner.submit('SPXVN04');
  jest.advanceTimersByTime(1500);
  scanner.submit('SPXVN04');

  expect(getClips()).toHaveLength(2);
});

test('a code is normalized as on the phone', async () => {
  const { scanner, getClips } = await createScanner();

  scanner.submit(']C1 spxvn 0482 ');

  expect(getClips()[0].code).toBe('spxvn0482');
});

test.each([
  ['   ', 'empty'],
  ['7'.repeat(65), 'too_long'],
  ['PACKREEL-STOP', 'not_recording'],
])('%j is refused as %s, with the error tone', async (input, expected) => {
  const { scanner, tones, getClips } = await createScanner();

  expect(scanner.submit(input)).toBe(expected);
  expect(tones).toEqual(['error']);
  expect(getClips()).toEqual([]);
});

test('the check-in QR code is ignored', async () => {
  const { scanner, getClips } = await createScanner();

  scanner.submit('packreel://check-in/K7M2Q9XW4TB8HD3R');

  expect(getClips()).toEqual([]);
});

test('a command barcode, in either letter case, sets the type of later scans', async () => {
  const { scanner, getClips } = await createScanner();

  scanner.submit('packreel-return');
  scanner.submit('SPXVN04');

  expect(getClips()).toMatchObject([{ code: 'SPXVN04', commandType: 'return_goods' }]);
});

test('the Continue barcode extends the open clip', async () => {
  const { scanner, recorder } = await createScanner();

  scanner.submit('PACKREEL-CONTINUE');

  expect(recorder.extendOpenClip).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 'newOrder'],
  [true, 'duplicate'],
])('a verdict of isDuplicate %s plays the %s tone', async (isDuplicate, expected) => {
  const { scanner, tones, register } = await createScanner();
  scanner.submit('SPXVN04');

  await register(isDuplicate);

  expect(tones).toEqual([expected]);
});

test('a scan without the server plays the queued cue, and nothing when it syncs', async () => {
  const { scanner, tones, register } = await createScanner({ isConnected: false });
  scanner.submit('SPXVN04');

  await register(true);

  expect(tones).toEqual(['queued']);
});

test('a scan whose verdict takes over 2 s plays the queued cue', async () => {
  const { scanner, tones } = await createScanner();
  scanner.submit('SPXVN04');

  await jest.advanceTimersByTimeAsync(2000);

  expect(tones).toEqual(['queued']);
});
