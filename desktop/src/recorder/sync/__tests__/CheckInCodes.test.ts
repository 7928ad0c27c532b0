import { installFakeClock } from '../../__tests__/support';
import { Observable } from '../../Observable';
import { CheckInCodes } from '../CheckInCodes';

installFakeClock();

async function startCheckInCodes() {
  const createCheckInCode = jest.fn(async () => ({
    code: `CODE-${createCheckInCode.mock.calls.length}`,
    expiresAt: new Date(Date.now() + 300_000).toISOString(),
  }));
  const isConnected = new Observable(true);
  const codes = new CheckInCodes({ createCheckInCode }, isConnected, () => Date.now());
  void codes.run();
  await jest.advanceTimersByTimeAsync(0);
  return { codes, createCheckInCode, isConnected };
}

test('a code is replaced 15 s before it expires', async () => {
  const { codes } = await startCheckInCodes();

  await jest.advanceTimersByTimeAsync(285_000);

  expect(codes.current.get().code).toBe('CODE-2');
});

test('a failed renewal is retried', async () => {
  const { codes, createCheckInCode } = await startCheckInCodes();
  createCheckInCode.mockRejectedValueOnce(new Error('no connection'));

  codes.renew();
  await jest.advanceTimersByTimeAsync(500);

  expect(codes.current.get().code).toBe('CODE-3');
});

test('no code is displayed without the server', async () => {
  const { codes, isConnected } = await startCheckInCodes();

  isConnected.set(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(codes.current.get()).toBeNull();
});
