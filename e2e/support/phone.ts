import {
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type Page,
} from '@playwright/test';
import path from 'node:path';

import { createDocuments } from '@/store/documents';

import { createFakeServices } from '../../dev/services/createFakeServices';
import { FakeStorage, FakeTokenStorage } from '../../dev/services/FakeStorage';
import type { ApiUser } from '../../dev/stack/Warehouse';
import { getLaunchOptions } from './browser';
import { FakeCamera, PHONE_CAMERA } from './FakeCamera';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Gives each media query one object, so that a test can send an event to the app's listeners. */
const SHARE_MEDIA_QUERIES = `{
  const createQuery = matchMedia;
  const queries = {};
  window.matchMedia = (text) => (queries[text] ??= createQuery(text));
}`;

export interface Phone {
  page: Page;
  context: BrowserContext;
  camera: FakeCamera;
  close: () => Promise<void>;
}

export interface PhoneOptions extends BrowserContextOptions {
  /** The app starts signed in as this user, on that user's device. Omit for a fresh install. */
  user?: ApiUser;
  route?: string;
}

/** Returns what the app would have stored after signing in as `user`. */
async function buildStorageItems(user: ApiUser): Promise<{ name: string; value: string }[]> {
  const storage = new FakeStorage();
  const documents = createDocuments(createFakeServices({ storage }));
  await new FakeTokenStorage(storage).setToken(user.token);
  await documents.device.save({ id: user.deviceId });
  await documents.session.save({ ...(await user.getSession()), clockOffsetMs: 0 });
  return [...storage.items].map(([name, value]) => ({ name, value }));
}

/** Opens the phone preview in a browser of its own, since a browser has one fake camera. */
export async function launchPhone(
  addresses: { apiUrl: string; previewUrl: string; directory: string },
  { user, route = '/', ...contextOptions }: PhoneOptions = {},
): Promise<Phone> {
  const camera = new FakeCamera(path.join(addresses.directory, 'phone.y4m'), PHONE_CAMERA);
  const browser = await chromium.launch(getLaunchOptions(camera.path));
  const localStorage = user ? await buildStorageItems(user) : [];
  const context = await browser.newContext({
    baseURL: addresses.previewUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: addresses.previewUrl, localStorage }] },
    ...contextOptions,
  });
  await context.addInitScript((url) => Object.assign(window, { devApiUrl: url }), addresses.apiUrl);
  await context.addInitScript(SHARE_MEDIA_QUERIES);
  const page = await context.newPage();
  await page.goto(route);
  return { page, context, camera, close: () => browser.close() };
}
