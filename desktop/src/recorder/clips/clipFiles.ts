const DIRECTORY_NAME = 'clips';

/** `log` is the packet log of an unfinished clip; `mp4` is the saved video. */
type ClipFileType = 'log' | 'mp4';

async function getClipDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(DIRECTORY_NAME, { create: true });
}

/** Opens a clip's file for synchronous access, creating it if absent. Only a worker can call it. */
export async function openClipFile(
  eventId: string,
  type: ClipFileType,
): Promise<FileSystemSyncAccessHandle> {
  const directory = await getClipDirectory();
  const handle = await directory.getFileHandle(`${eventId}.${type}`, { create: true });
  return handle.createSyncAccessHandle();
}

/** Throws `QuotaExceededError` on a short write, which is how a full disk can be reported. */
export function writeBytes(file: FileSystemSyncAccessHandle, data: Uint8Array, at: number): void {
  const writtenSize = file.write(data, { at });
  if (writtenSize !== data.byteLength) {
    const message = `wrote ${writtenSize} of ${data.byteLength} bytes at offset ${at}`;
    throw new DOMException(message, 'QuotaExceededError');
  }
}

export async function readVideoFile(eventId: string): Promise<File> {
  const directory = await getClipDirectory();
  const handle = await directory.getFileHandle(`${eventId}.mp4`);
  return handle.getFile();
}

/** Succeeds if the file is already absent. */
export async function removeClipFile(eventId: string, type: ClipFileType): Promise<void> {
  const directory = await getClipDirectory();
  try {
    await directory.removeEntry(`${eventId}.${type}`);
  } catch (error) {
    if (!hasErrorName(error, 'NotFoundError')) throw error;
  }
}

export function isStorageFullError(error: unknown): boolean {
  return hasErrorName(error, 'QuotaExceededError');
}

/** After a reload, the previous page's worker can hold a file for a moment. */
export function isFileLockedError(error: unknown): boolean {
  return hasErrorName(error, 'NoModificationAllowedError');
}

function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof Error && error.name === name;
}
