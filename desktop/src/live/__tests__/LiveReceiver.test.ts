import { FakePeerConnection } from '../../../../dev/services/FakeLiveMedia';
import { LiveReceiver } from '../LiveReceiver';

jest.useFakeTimers();
globalThis.RTCPeerConnection = FakePeerConnection;
globalThis.MediaStream = class {};

async function startReceiver(...sessionIds) {
  const listeners = {};
  const socket = {
    on: (name, listener) => {
      listeners[name] = listener;
      return () => delete listeners[name];
    },
    request: jest.fn(async () => null),
  };
  const receiver = new LiveReceiver(socket);
  receiver.start();
  for (const sessionId of sessionIds) {
    listeners['live:start']({ sessionId, sdp: 'offer', userName: 'Linh', iceServers: [] });
  }
  await jest.advanceTimersByTimeAsync(0);
  const listSessionIds = () => receiver.feeds.get().map((feed) => feed.sessionId);
  return { receiver, socket, listeners, listSessionIds };
}

it('answers an offer', async () => {
  const { socket } = await startReceiver('a');

  expect(socket.request.mock.calls).toEqual([
    ['live:answer', { sessionId: 'a', sdp: 'local-sdp' }],
  ]);
});

it("keeps another phone's feed when one session ends", async () => {
  const { listeners, listSessionIds } = await startReceiver('a', 'b');

  listeners['live:state']({ id: 'a', state: 'off' });

  expect(listSessionIds()).toEqual(['b']);
});

it('reports and removes a feed whose phone has vanished', async () => {
  const { receiver, socket, listSessionIds } = await startReceiver('a');

  receiver.feeds.get()[0].peer.setConnectionState('failed');

  expect(socket.request).toHaveBeenLastCalledWith('live:state', {
    sessionId: 'a',
    state: 'failed',
  });
  expect(listSessionIds()).toEqual([]);
});

it('fails a session whose offer is not valid SDP', async () => {
  jest
    .spyOn(FakePeerConnection.prototype, 'setRemoteDescription')
    .mockRejectedValueOnce(new Error('invalid SDP'));

  const { socket } = await startReceiver('a');

  expect(socket.request.mock.calls).toEqual([['live:state', { sessionId: 'a', state: 'failed' }]]);
});
