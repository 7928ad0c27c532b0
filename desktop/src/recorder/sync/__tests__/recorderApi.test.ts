import { createRecorderApi } from '../recorderApi';

test.each([
  ['registerScan', 'scan'],
  ['reportStatus', 'status'],
])("%s waits a minute for its turn in a slow server's queue", (methodName, eventName) => {
  const socket = { request: jest.fn() };

  void createRecorderApi(socket, null)[methodName]({ eventId: 'a' });

  expect(socket.request).toHaveBeenCalledWith(eventName, { eventId: 'a' }, 60_000);
});
