import { execFileSync } from 'node:child_process';
import path from 'node:path';

import {
  DESKTOP_BUILD_DIRECTORY,
  getNodeExecutable,
  PREVIEW_BUILD_DIRECTORY,
  ROOT_DIRECTORY,
} from './paths';

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** SKIP_BUILD=desktop,preview reuses earlier builds. */
function isSkipped(buildName: string): boolean {
  return process.env.SKIP_BUILD?.split(',').includes(buildName) ?? false;
}

export function buildDesktop(): void {
  if (isSkipped('desktop')) return;
  const output = ['--outDir', DESKTOP_BUILD_DIRECTORY, '--emptyOutDir'];
  execFileSync(getNodeExecutable('vite'), ['build', 'desktop', '--logLevel', 'error', ...output], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

export function buildPreview(): void {
  if (isSkipped('preview')) return;
  const options = ['--platform', 'web', '--output-dir', PREVIEW_BUILD_DIRECTORY];
  execFileSync(getNodeExecutable('expo'), ['export', ...options], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
