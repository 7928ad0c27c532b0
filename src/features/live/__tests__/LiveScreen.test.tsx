import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakeCamera } from '@/testing/FakeCamera';
import { advanceApp, press, renderApp, runInApp } from '@/testing/renderApp';

import { createLiveServer } from './liveServer';

const openLive = () => renderApp({ url: '/live', server: createLiveServer() });

async function connectLive() {
  const app = await openLive();
  await press('Connect');
  await runInApp(() => app.services.liveMedia.peers[0].setConnectionState('connected'));
  return app;
}

it('previews the camera and offers Connect while Live is off', async () => {
  await openLive();

  expect(screen.getByText('Show this camera on Packing desk 3.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
  expect(fakeCamera.props.facing).toBe('back');
});

it('switches the preview to the front camera', async () => {
  await openLive();

  await press('Switch camera');

  expect(fakeCamera.props.facing).toBe('front');
});

it('releases the preview while connecting', async () => {
  await openLive();

  await press('Connect');

  expect(screen.getByText('Connecting to Packing desk 3…')).toBeOnTheScreen();
  expect(fakeCamera.props).toBeNull();
});

it('shows the measured quality while live', async () => {
  const { services } = await connectLive();
  services.liveMedia.peers[0].stats = [
    { type: 'outbound-rtp', frameWidth: 1280, frameHeight: 720, framesPerSecond: 6 },
    { type: 'remote-inbound-rtp', fractionLost: 0 },
  ];

  await advanceApp(1000);

  expect(screen.getByText('Fair quality · 720p')).toBeOnTheScreen();
});

it('offers Connect again after Disconnect', async () => {
  await connectLive();

  await press('Disconnect');

  expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});

it('says that the desktop is not reachable, and offers a retry', async () => {
  const { server } = await openLive();
  server.http.onPost('/live').reply(409, { code: 'desktop_unreachable', message: 'offline' });

  await press('Connect');

  expect(screen.getByText('Desktop not reachable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('points to the local network permission on iOS only', async () => {
  await openLive();
  await press('Connect');

  await advanceApp(10_000);

  expect(screen.queryAllByRole('button', { name: 'Open settings' })).toHaveLength(
    { ios: 1, android: 0 }[Platform.OS],
  );
});

it('stays live while the packer looks at Home', async () => {
  const { services } = await connectLive();

  await press('Home', 'tab');

  expect(services.liveMedia.openStreams.size).toBe(1);
});

it('hands the camera to Scan, and says so', async () => {
  const { services } = await connectLive();

  await press('Scan');

  expect(services.liveMedia.openStreams.size).toBe(0);
  expect(fakeCamera.props.onBarcodeScanned).toBeDefined();
  expect(screen.getByText('Live ended because scanning needs the camera.')).toBeOnTheScreen();
});

it('explains a blocked camera and opens the system settings', async () => {
  fakeCamera.permission = 'blocked';
  const { services } = await openLive();

  await press('Open settings');

  expect(services.systemSettings.openCount).toBe(1);
});
