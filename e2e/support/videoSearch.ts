import { expect, type Locator, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import type { Login } from '../../dev/stack/Warehouse';
import { submitSupervisorSignIn } from '../recorder/actions';

export const SEARCH_ROUTE = '/desktop/search/';

export async function signInToSearch(page: Page, login: Login): Promise<void> {
  await submitSupervisorSignIn(page, login);
  await expect(page.getByLabel('Search by code')).toBeVisible();
}

export async function waitUntilPlaying(video: Locator): Promise<void> {
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.5);
}

/** Creates a share link for the selected scan, and leaves its dialog open. */
export async function createShareLink(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Share link' }).first().click();
  await page.getByRole('button', { name: 'Create link' }).click();
  return page.getByLabel('Link address').inputValue();
}

export async function revokeShareLink(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Turn off' }).click();
  const confirmation = page.getByRole('dialog', { name: 'Turn off this link?' });
  await confirmation.getByRole('button', { name: 'Turn off' }).click();
  await expect(confirmation).toBeHidden();
}

/** Clicks `trigger` and waits for the download that it leads to. */
export async function downloadFile(trigger: Locator): Promise<{ name: string; path: string }> {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download', { timeout: 90_000 }),
    trigger.click(),
  ]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

/** `location` is a path or a URL. */
export function probeMedia(location: string): {
  codec: string;
  durationSec: number;
  sizeBytes: number;
} {
  const entries = ['-show_entries', 'stream=codec_name:format=duration,size', '-of', 'json'];
  const output = execFileSync('ffprobe', ['-v', 'error', ...entries, location]);
  const { streams, format } = JSON.parse(output.toString());
  return {
    codec: streams[0].codec_name,
    durationSec: Number(format.duration),
    sizeBytes: Number(format.size),
  };
}
