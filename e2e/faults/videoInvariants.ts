/** Checks the uploaded videos, as a user would download them. */
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { ScanEvent } from '@/api/types';

import { FakeRecorder } from '../../dev/recorder/FakeRecorder';
import type { ApiUser } from '../../dev/stack/Warehouse';
import type { ExpectedScan } from './Packer';
import { joinScans, type StationResult } from './scanInvariants';

/** The recorder marks a clip as partial if it misses more than this. */
const MAX_GAP_SEC = 1.5;

function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Lists the saved scans of a station whose recorder produces files. */
export function listClips(result: StationResult): [ExpectedScan, ScanEvent][] {
  const { recorder } = result;
  if (recorder instanceof FakeRecorder && !recorder.options.video) return [];
  return joinScans(result).filter(([, stored]) => stored.status === 'saved');
}

export function checkUploads(result: StationResult): string[] {
  return listClips(result)
    .filter(([, { videoState }]) => videoState !== 'available')
    .map(([, { code, videoState }]) => `${code} has videoState ${videoState}`);
}

export async function checkVideoFiles(
  result: StationResult,
  supervisor: ApiUser,
  directory: string,
): Promise<string[]> {
  const violations: string[] = [];
  for (const [expected, { id, code, isPartial }] of listClips(result)) {
    const { video } = await supervisor.getScan(id);
    if (!video?.url) continue;
    const { data } = await supervisor.http.get<Buffer>(video.url, { responseType: 'arraybuffer' });
    if (computeSha256(data) !== video.sha256) violations.push(`${code} has another SHA-256`);

    const { recorder } = result;
    if (recorder instanceof FakeRecorder) {
      if (!recorder.options.video?.equals(data)) violations.push(`${code} differs from its upload`);
      continue;
    }
    const decodingError = await findDecodingError(data, path.join(directory, `${id}.mp4`));
    if (decodingError) violations.push(`${code} doesn't decode: ${decodingError}`);
    const packingSec = (expected.endedAt - expected.scannedAt) / 1000;
    if (!isPartial && video.durationSec < packingSec - MAX_GAP_SEC) {
      violations.push(`${code} lasts ${video.durationSec} s, but packing took ${packingSec} s`);
    }
  }
  return violations;
}

async function findDecodingError(content: Buffer, videoPath: string): Promise<string> {
  await writeFile(videoPath, content);
  // Without a fixed output rate, the null muxer reports variable frame times as errors.
  const commandArguments = [
    '-v',
    'error',
    '-xerror',
    '-i',
    videoPath,
    '-vf',
    'fps=15',
    '-f',
    'null',
    '-',
  ];
  return promisify(execFile)('ffmpeg', commandArguments).then(({ stderr }) => stderr, String);
}
