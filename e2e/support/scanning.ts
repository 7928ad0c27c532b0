import { expect, type Page } from '@playwright/test';

import type { Tone } from '@/services/types';

/** Opens Scan from Home, once the phone is connected. */
export async function openScan(page: Page, commandTypeName = 'New packing'): Promise<void> {
  await expect(page.getByText(/^Connected · /)).toBeVisible();
  await page.getByTestId('command-menu').getByRole('button', { name: commandTypeName }).click();
  await expect(page.getByRole('button', { name: 'Type a code' })).toBeVisible();
}

export async function typeCode(page: Page, code: string): Promise<void> {
  await page.getByRole('button', { name: 'Type a code' }).click();
  await page.getByLabel('Code on the label').fill(code);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export function getPlayedTones(page: Page): Promise<Tone[]> {
  return page.evaluate(() => window.devServices.sounds.playedTones);
}
