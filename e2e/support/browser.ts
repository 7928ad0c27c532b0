import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const installed = CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  const executablePath = process.env.CHROMIUM_PATH ?? installed;
  if (!executablePath) throw new Error('Chromium is not on the PATH; set CHROMIUM_PATH');
  return executablePath;
}

/** `cameraPath` is a Y4M or MJPEG file that Chromium plays, in a loop, as its only camera. */
export function getLaunchOptions(cameraPath?: string): LaunchOptions {
  const cameraArguments = cameraPath
    ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraPath}`]
    : [];
  return {
    executablePath: findChromium(),
    args: [
      ...cameraArguments,
      '--allow-loopback-in-peer-connection',
      '--autoplay-policy=no-user-gesture-required',
    ],
  };
}
