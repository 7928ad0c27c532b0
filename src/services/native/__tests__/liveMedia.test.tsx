import { render, screen } from '@testing-library/react-native';
import { mediaDevices } from 'react-native-webrtc';

import { liveMedia } from '../liveMedia';

jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  mediaDevices: { getUserMedia: jest.fn() },
}));

it('opens the back camera without the microphone', async () => {
  await liveMedia.openCamera('back');

  expect(mediaDevices.getUserMedia.mock.lastCall[0]).toMatchObject({
    audio: false,
    video: { facingMode: 'environment' },
  });
});

it('releases the stream, which frees the camera for Scan', () => {
  const stream = { release: jest.fn() };

  liveMedia.closeCamera(stream);

  expect(stream.release).toHaveBeenCalledTimes(1);
});

it('shows a stream by its native URL', async () => {
  const streamUrl = liveMedia.getStreamUrl({ toURL: () => 'stream-1' });

  await render(<liveMedia.StreamView streamUrl={streamUrl} isMirrored />);

  expect(screen.toJSON().props).toMatchObject({ streamURL: 'stream-1', mirror: true });
});
