import { installFakeClock } from '../../__tests__/support';
import { getLocalTime } from '../../localTime';
import { Observable } from '../../Observable';
import { handleCommand } from '../handleCommand';
import { ServerClock } from '../ServerClock';

const SIX_MINUTES_MS = 360_000;

installFakeClock();

function createSlowPcClock(pcClockErrorMs = new Observable(0)) {
  const clock = new ServerClock(pcClockErrorMs);
  clock.addSample(Date.now() + SIX_MINUTES_MS, getLocalTime(), getLocalTime());
  return clock;
}

const formatServerTime = (clock) => new Date(clock.getServerTime()).toISOString();

test("a PC that is 6 minutes slow gets the server's time", () => {
  expect(formatServerTime(createSlowPcClock())).toBe('2027-01-11T02:06:00.000Z');
});

test('a slow reply does not spoil a good estimate', () => {
  const clock = createSlowPcClock();

  clock.addSample(clock.getServerTime(), getLocalTime() - 10, getLocalTime() + 4000);

  expect(formatServerTime(clock)).toBe('2027-01-11T02:06:00.000Z');
});

test("changing the PC's clock does not change the server's time", () => {
  const clock = createSlowPcClock();

  jest.setSystemTime(Date.parse('2020-01-01T00:00:00Z'));

  expect(formatServerTime(clock)).toBe('2027-01-11T02:06:00.000Z');
});

test('after a reload without the server, the last measured difference applies', () => {
  const storedErrorMs = new Observable(0);
  createSlowPcClock(storedErrorMs);

  expect(formatServerTime(new ServerClock(storedErrorMs))).toBe('2027-01-11T02:06:00.000Z');
});

test("a command's times are converted to local time", () => {
  const recorder = { record: jest.fn(), stop: jest.fn() };
  const command = {
    eventId: 'a',
    scannedAt: '2027-01-11T02:05:00.000Z',
    stoppedAt: '2027-01-11T02:05:40.000Z',
  };

  handleCommand(command, recorder, createSlowPcClock());

  expect(getLocalTime() - recorder.record.mock.lastCall[0].scannedAt).toBe(60_000);
  expect(getLocalTime() - recorder.stop.mock.lastCall[1]).toBe(20_000);
});
