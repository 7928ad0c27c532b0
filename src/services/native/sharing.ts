import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../types';

/** Path separators, and characters that a file URI or a receiving file system would misread. */
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

/**
 * The receiving app may read a file after the share sheet has closed, so a file is deleted only
 * when the next one is shared.
 */
function resetShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}

export const sharing: Sharing = {
  async shareFile({ url, fileName, mimeType, onProgress, signal }) {
    const safeFileName = fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '_');
    const file = await File.downloadFileAsync(url, new File(resetShareDirectory(), safeFileName), {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (totalBytes > 0) {
          onProgress?.(bytesWritten / totalBytes);
        }
      },
    });
    await shareAsync(file.uri, { mimeType });
  },

  async shareLink(url) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
