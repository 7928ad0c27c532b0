import { ClipWriter } from '../ClipWriter';

const RECORD_SIZE = 20;

function createWriter() {
  const file = { write: jest.fn((data) => data.byteLength) };
  const listener = { onFirstWrite: jest.fn(), onSessionChange: jest.fn(), onError: jest.fn() };
  const writer = new ClipWriter(file, listener);
  const append = (sessionId) =>
    writer.append({ sessionId, capturedAt: 0, isKey: true, data: Uint8Array.of(1, 2) });
  return { ...listener, file, append };
}

test('packets are appended, and only the first write is announced', () => {
  const { file, onFirstWrite, append } = createWriter();

  [1, 1].forEach(append);

  expect(file.write.mock.calls.map(([, { at }]) => at)).toEqual([0, RECORD_SIZE]);
  expect(onFirstWrite).toHaveBeenCalledTimes(1);
});

test('a restart of the camera ends the log and is announced once', () => {
  const { file, onSessionChange, append } = createWriter();

  [1, 2, 2].forEach(append);

  expect(file.write).toHaveBeenCalledTimes(1);
  expect(onSessionChange).toHaveBeenCalledTimes(1);
});

test('a short write ends the log as a full disk', () => {
  const { file, onFirstWrite, onError, append } = createWriter();
  file.write.mockReturnValue(RECORD_SIZE - 1);

  [1, 1].forEach(append);

  expect(onError.mock.calls.map(([error]) => error.name)).toEqual(['QuotaExceededError']);
  expect(onFirstWrite).not.toHaveBeenCalled();
});
