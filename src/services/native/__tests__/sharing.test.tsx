import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharing } from '../sharing';

const mockDirectory = { uri: 'file:///cache/shared', exists: true, delete: jest.fn(), create() {} };

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => mockDirectory),
  File: Object.assign(
    jest.fn((directory, name) => ({ uri: `${directory.uri}/${name}` })),
    { downloadFileAsync: jest.fn(async (url, file) => file) },
  ),
}));

const REQUEST = { url: 'https://pack.example.com/v', fileName: 'A1.mp4', mimeType: 'video/mp4' };

beforeEach(() => jest.clearAllMocks());

it('opens the share sheet with the downloaded file', async () => {
  await sharing.shareFile(REQUEST);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/A1.mp4', { mimeType: 'video/mp4' });
});

it('keeps a code with path separators inside the share directory', async () => {
  await sharing.shareFile({ ...REQUEST, fileName: '../A/1?.mp4' });

  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/shared/.._A_1_.mp4');
});

it('deletes the previously shared file', async () => {
  await sharing.shareFile(REQUEST);

  expect(mockDirectory.delete).toHaveBeenCalledTimes(1);
});

it('reports progress only when the size is known', async () => {
  const onProgress = jest.fn();
  await sharing.shareFile({ ...REQUEST, onProgress });
  const options = File.downloadFileAsync.mock.lastCall[2];

  options.onProgress({ bytesWritten: 10, totalBytes: -1 });
  options.onProgress({ bytesWritten: 10, totalBytes: 40 });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it('shares nothing when the download fails', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('status 403'));

  await expect(sharing.shareFile(REQUEST)).rejects.toThrow('status 403');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('shares a link in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockImplementation();

  await sharing.shareLink('https://pack.example.com/s/1');

  const field = { android: 'message', ios: 'url' }[Platform.OS];
  expect(share).toHaveBeenCalledWith({ [field]: 'https://pack.example.com/s/1' });
});
