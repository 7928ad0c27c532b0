import {
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type Page,
} from '@playwright/test';
import path from 'node:path';

import type { Account } from '@/api/types';

import type { WorkstationCredentials } from '../../dev/stack/Warehouse';
import { getLaunchOptions } from './browser';
import { DESK_CAMERA, FakeCamera } from './FakeCamera';

export const DESKTOP_VIEWPORT = { width: 1366, height: 768 };
const INSTALLATION_KEY = 'packreel.recorder.installation';
/** Chromium names a fake camera by its file's path, which would show in screenshots. */
const NAME_CAMERA = `if (window.MediaDeviceInfo) {
  Object.defineProperty(MediaDeviceInfo.prototype, 'label', { value: 'Overhead camera' });
}`;

export interface Desktop {
  page: Page;
  context: BrowserContext;
  camera: FakeCamera;
  /** Holds the browser profile. Launch again with it to restart the same PC. */
  directory: string;
  close: () => Promise<void>;
}

export interface DesktopOptions extends BrowserContextOptions {
  /** The PC starts set up as this workstation. Omit for a new PC. */
  installation?: WorkstationCredentials & { account: Account };
  /** A video file to use in place of `camera`. */
  cameraPath?: string;
  route?: string;
}

/** Opens a desktop page in a browser with a profile on disk, as on a workstation. */
export async function launchDesktop(
  { apiUrl, directory }: { apiUrl: string; directory: string },
  { installation, cameraPath, route = '/desktop/', ...contextOptions }: DesktopOptions = {},
): Promise<Desktop> {
  const camera = new FakeCamera(path.join(directory, 'desk.y4m'), DESK_CAMERA);
  const context = await chromium.launchPersistentContext(path.join(directory, 'profile'), {
    ...getLaunchOptions(cameraPath ?? camera.path),
    baseURL: apiUrl,
    viewport: DESKTOP_VIEWPORT,
    locale: 'en-US',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  await context.addInitScript(NAME_CAMERA);
  const page = context.pages()[0] ?? (await context.newPage());
  if (installation) {
    await page.goto('/health');
    const item = {
      key: INSTALLATION_KEY,
      json: JSON.stringify({ version: 1, value: installation }),
    };
    await page.evaluate(({ key, json }) => localStorage.setItem(key, json), item);
  }
  await page.goto(route);
  return { page, context, camera, directory, close: () => context.close() };
}
