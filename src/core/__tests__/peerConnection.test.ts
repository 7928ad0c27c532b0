import { FakePeerConnection } from '../../../dev/services/FakeLiveMedia';
import { createLocalSdp, watchConnectionLoss } from '../peerConnection';

jest.useFakeTimers();

describe('createLocalSdp', () => {
  it('returns the SDP once the candidates are gathered', async () => {
    expect(await createLocalSdp(new FakePeerConnection())).toBe('local-sdp');
  });

  it('returns the candidates found so far when gathering stalls', async () => {
    const peer = new FakePeerConnection();
    peer.setLocalDescription = async () => (peer.localDescription = { sdp: 'host-only' });

    const sdp = createLocalSdp(peer);
    await jest.advanceTimersByTimeAsync(2000);

    expect(await sdp).toBe('host-only');
  });
});

describe('watchConnectionLoss', () => {
  it.each([
    [['failed'], 1],
    [['connected', 'disconnected'], 1],
    [['connected', 'disconnected', 'connected'], 0],
  ])('after %j reports %d losses', (states, expectedCount) => {
    const peer = new FakePeerConnection();
    const onLost = jest.fn();
    watchConnectionLoss(peer, onLost);

    states.forEach((state) => peer.setConnectionState(state));
    jest.runAllTimers();

    expect(onLost).toHaveBeenCalledTimes(expectedCount);
  });
});
