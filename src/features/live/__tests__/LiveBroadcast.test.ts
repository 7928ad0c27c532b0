import { signOut } from '@/features/auth/authThunks';
import { advanceTime, startPhone } from '@/testing/startPhone';

import { cameraSwitched, liveEnded, liveRequested, selectLiveStatus } from '../liveSlice';
import { createLiveServer, SESSION } from './liveServer';

async function requestLive(prepare = () => {}) {
  const phone = await startPhone({ server: createLiveServer() });
  prepare(phone);
  phone.store.dispatch(liveRequested());
  await advanceTime();
  return {
    ...phone,
    media: phone.services.liveMedia,
    getStatus: () => selectLiveStatus(phone.store.getState()),
    listReports: () =>
      phone.server.socket.requests
        .filter(({ name }) => name === 'live:state')
        .map(({ payload }) => payload.state),
  };
}

async function startLive() {
  const phone = await requestLive();
  phone.media.peers[0].setConnectionState('connected');
  await advanceTime();
  return phone;
}

it("applies the desktop's answer, and stays connecting until the peers connect", async () => {
  const { media, getStatus } = await requestLive();

  expect(media.peers[0].remoteDescription).toEqual({ type: 'answer', sdp: 'answer-sdp' });
  expect(getStatus().state).toBe('connecting');
});

it('rates the quality from the statistics', async () => {
  const { media, getStatus } = await startLive();
  media.peers[0].stats = [
    { type: 'outbound-rtp', frameWidth: 1280, frameHeight: 720, framesPerSecond: 15 },
    { type: 'remote-inbound-rtp', fractionLost: 0 },
  ];

  await advanceTime(1000);

  expect(getStatus()).toEqual({ state: 'live', quality: { level: 'good', resolution: 720 } });
});

it('repeats its report while live, and stops after Disconnect', async () => {
  const { store, listReports } = await startLive();

  await advanceTime(20_000);
  store.dispatch(liveEnded(null));
  await advanceTime(60_000);

  expect(listReports()).toEqual(['live', 'live', 'off']);
});

it('opens one session for a double tap', async () => {
  const { media } = await requestLive(({ store }) => store.dispatch(liveRequested()));

  expect(media.peers).toHaveLength(1);
});

it('switches the camera without a new session', async () => {
  const { store, media } = await startLive();
  const [track] = [...media.openStreams][0].getVideoTracks();
  const applyConstraints = jest.spyOn(track, 'applyConstraints');

  store.dispatch(cameraSwitched());

  expect(applyConstraints.mock.lastCall[0].facingMode).toBe('user');
});

it('releases a camera that opens after Cancel', async () => {
  const { media } = await requestLive(({ store, services: { liveMedia } }) => {
    const openCamera = liveMedia.openCamera.bind(liveMedia);
    liveMedia.openCamera = (facing) => {
      store.dispatch(liveEnded(null));
      return openCamera(facing);
    };
  });

  expect([media.openStreams.size, media.peers.length]).toEqual([0, 0]);
});

it("ignores a previous attempt's connection after a retry", async () => {
  const { store, media, getStatus } = await startLive();
  store.dispatch(liveEnded(null));
  store.dispatch(liveRequested());
  await advanceTime();

  media.peers[0].setConnectionState('closed');

  expect(getStatus().state).toBe('connecting');
});

it.each([
  [
    'the server knows that the desktop is offline',
    ({ server }) =>
      server.http.onPost('/live').reply(409, { code: 'desktop_unreachable', message: '' }),
    'desktop_unreachable',
  ],
  [
    'the desktop never answers',
    ({ server }) => delete server.socket.handlers['live:start'],
    'desktop_unreachable',
  ],
  ['the server is unreachable', ({ server }) => server.setReachable(false), 'server_unreachable'],
  [
    'the camera does not open',
    ({ services }) => jest.spyOn(services.liveMedia, 'openCamera').mockRejectedValue(new Error()),
    'camera_unavailable',
  ],
  ['the peers never connect', () => {}, 'peer_unreachable'],
])('fails within 10 s when %s', async (_condition, prepare, failure) => {
  const { media, getStatus } = await requestLive(prepare);

  await advanceTime(10_000);

  expect(getStatus()).toEqual({ state: 'failed', failure });
  expect(media.openStreams.size).toBe(0);
});

it.each([
  [
    'the network drops',
    ({ services }) => services.network.setConnected(false),
    { state: 'failed', failure: 'connection_lost' },
  ],
  [
    'the peer connection fails',
    ({ media }) => media.peers[0].setConnectionState('failed'),
    { state: 'failed', failure: 'connection_lost' },
  ],
  [
    'the desktop closes it',
    ({ server }) => server.socket.emit('live:state', { ...SESSION, state: 'off' }),
    { state: 'off', endCause: 'desktop' },
  ],
  [
    'the app leaves the screen',
    ({ services }) => services.appState.setForeground(false),
    { state: 'off', endCause: 'background' },
  ],
  [
    'a supervisor unpairs the phone',
    ({ server }) => server.socket.emit('pairing', { pairing: null }),
    { state: 'off', endCause: null },
  ],
  [
    'the user signs out',
    ({ store }) => store.dispatch(signOut()),
    { state: 'off', endCause: null },
  ],
])('ends and releases the camera when %s', async (_condition, interrupt, expectedStatus) => {
  const phone = await startLive();

  interrupt(phone);

  expect(phone.getStatus()).toEqual(expectedStatus);
  expect(phone.media.openStreams.size).toBe(0);
  expect(phone.media.peers[0].connectionState).toBe('closed');
});
