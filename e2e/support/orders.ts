import type { Locator, Page } from '@playwright/test';

import type { ScanEvent } from '@/api/types';

import type { Warehouse } from '../../dev/stack/Warehouse';
import { waitUntilPlaying } from './videoSearch';

/** The duration of the seeded history's longest clip, which needs trimming for a marketplace. */
const LONG_VIDEO_DURATION_SEC = 73;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getOrderRow(page: Page, code: string): Locator {
  return page.getByTestId('order-list').getByRole('button', { name: code });
}

/** Returns a duplicate from the seeded history whose video is longer than a minute. */
export async function findLongScan(warehouse: Warehouse): Promise<ScanEvent> {
  const scans = await warehouse.supervisor.listScans({ dup: true });
  return scans.find((scan) => scan.videoDurationSec === LONG_VIDEO_DURATION_SEC)!;
}

export async function playVideo(page: Page): Promise<void> {
  await getButton(page, 'Play video').click();
  await waitUntilPlaying(page.locator('video'));
}
