/** @jest-environment jsdom */
import { fireEvent, render, screen } from '@testing-library/react';
import { createRef } from 'react';

import { VideoPlayer } from '../VideoPlayer';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key: string) => key }) }));

function renderPlayer() {
  const videoRef = createRef<HTMLVideoElement>();
  const view = render(<VideoPlayer videoRef={videoRef} url="/first" code="A" />);
  const renewUrl = () => view.rerender(<VideoPlayer videoRef={videoRef} url="/second" code="A" />);
  return { video: videoRef.current!, renewUrl };
}

it('keeps playing from the first URL when a newer one arrives', () => {
  const { video, renewUrl } = renderPlayer();

  renewUrl();

  expect(video.getAttribute('src')).toBe('/first');
});

it('continues from the same time and speed on the newer URL once the first has expired', () => {
  const { video, renewUrl } = renderPlayer();
  fireEvent.change(screen.getByRole('combobox'), { target: { value: '4' } });
  video.currentTime = 42;
  renewUrl();

  fireEvent.error(video);
  Object.assign(video, { currentTime: 0, playbackRate: 1 });
  fireEvent.loadedMetadata(video);

  expect([video.getAttribute('src'), video.currentTime, video.playbackRate]).toEqual([
    '/second',
    42,
    4,
  ]);
});

it('offers a retry when the latest URL fails', () => {
  const { video } = renderPlayer();

  fireEvent.error(video);
  fireEvent.click(screen.getByRole('button', { name: 'common:retry' }));

  expect(screen.getByLabelText('player.label').getAttribute('src')).toBe('/first');
});
