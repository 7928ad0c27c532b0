/** @jest-environment jsdom */
import { act, renderHook, waitFor } from '@testing-library/react';

import { useSharedVideo } from '../useSharedVideo';

const mockPost = jest.fn();
jest.mock('../../http', () => ({ createPageClient: () => ({ post: mockPost }) }));

it.each([
  ['no_connection', { code: 'A' }],
  ['share_link_revoked', undefined],
])('after a refresh fails with %s, the video is %j', async (code, expectedVideo) => {
  mockPost
    .mockResolvedValueOnce({ data: { code: 'A' } })
    .mockRejectedValueOnce({ code, message: '' });
  const { result } = renderHook(() => useSharedVideo('token'));
  await waitFor(() => expect(result.current.video).toBeDefined());

  await act(async () => result.current.refresh());

  expect([result.current.video, result.current.error?.code]).toEqual([expectedVideo, code]);
});
