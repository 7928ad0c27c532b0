import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  createShareLink,
  revokeShareLink,
  SEARCH_ROUTE,
  signInToSearch,
  waitUntilPlaying,
} from '../support/videoSearch';
import { captureDesktop, capturePhone } from './capture';

async function waitForPictures(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const videos = [...document.querySelectorAll('video')];
    return videos.length > 0 && videos.every(({ readyState }) => readyState >= 3);
  });
}

test('video search on an empty account', async ({ warehouse, openDesktop }) => {
  const { page } = await openDesktop({ route: SEARCH_ROUTE });
  await captureDesktop(page, 'search-sign-in');
  await signInToSearch(page, warehouse.logins.supervisor);
  await expect(page.getByText('No scans yet')).toBeVisible();
  await captureDesktop(page, 'search-empty');
  await page.getByRole('button', { name: 'Summary' }).click();
  await expect(page.getByText('Video storage')).toBeVisible();
  await captureDesktop(page, 'search-summary-empty');
});

test.describe('with history', () => {
  test.use({ hasHistory: true });

  test('video search and the share page', async ({ warehouse, openDesktop }) => {
    test.slow();
    const { page, context } = await openDesktop({ route: SEARCH_ROUTE });
    await signInToSearch(page, warehouse.logins.supervisor);
    await page.getByLabel('Type').selectOption('Ship Out');
    await page
      .getByRole('button', { name: /\d:\d\d.*Ship Out/ })
      .first()
      .click();
    await page.getByRole('group', { name: 'Ship Out' }).waitFor();
    await waitForPictures(page);
    await captureDesktop(page, 'search-results');

    await page.getByLabel('Type').selectOption('All types');
    await page.getByRole('button', { name: 'No video', exact: true }).click();
    await page.getByLabel('Dates').selectOption('Choose dates');
    await page.getByLabel('From').fill('2020-01-01');
    await expect(page.getByText('Desktop did not respond')).toBeVisible();
    await captureDesktop(page, 'search-no-video');

    await page.getByLabel('Search by code').fill('ZZ9999');
    await expect(page.getByText('No code matches')).toBeVisible();
    await captureDesktop(page, 'search-no-match');

    const returns = await warehouse.supervisor.listScans({ type: 'return_goods' });
    const code = returns.find(({ videoState }) => videoState === 'available')?.code ?? '';
    await page.getByRole('button', { name: 'Clear filters' }).click();
    await page.getByLabel('Search by code').fill(code.slice(-6));
    await page
      .getByRole('button', { name: `${code} Return goods` })
      .first()
      .click();
    await expect(page.locator('video')).toHaveCount(2);
    await waitUntilPlaying(page.locator('video').last());
    await page.getByRole('button', { name: 'Hold video' }).first().click();
    await page.getByLabel('Note').fill('Shopee claim 2701118KQ4: buyer says the box was empty');
    await captureDesktop(page, 'search-hold');
    await page.getByRole('dialog').getByRole('button', { name: 'Hold video' }).click();
    await expect(page.getByRole('button', { name: 'Edit hold' })).toBeVisible();
    await captureDesktop(page, 'search-return');

    await page.getByRole('button', { name: 'Export for a marketplace' }).first().click();
    await page.getByRole('slider', { name: 'Start' }).fill('4');
    await waitForPictures(page);
    await captureDesktop(page, 'search-marketplace');
    const runningExport = { id: 'running', status: 'running', progress: 0.42, download: null };
    await page.route('**/exports/*', (route) => route.fulfill({ json: runningExport }));
    await page.getByRole('button', { name: /^Export \d/ }).click();
    await expect(page.getByText('42%')).toBeVisible();
    await captureDesktop(page, 'search-exporting');
    await page.getByRole('button', { name: 'Cancel' }).click();

    const linkUrl = await createShareLink(page);
    await captureDesktop(page, 'search-share-links');
    const visitor = await context.newPage();
    await visitor.goto(linkUrl);
    await waitForPictures(visitor);
    await captureDesktop(visitor, 'share-video');
    await capturePhone(visitor, 'share-video');
    await revokeShareLink(page);
    await visitor.reload();
    await expect(visitor.getByText('This link was turned off')).toBeVisible();
    await capturePhone(visitor, 'share-revoked');
    await visitor.close();

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Summary' }).click();
    await expect(page.getByText('Video storage')).toBeVisible();
    await captureDesktop(page, 'search-summary-today');
    await page.getByRole('button', { name: '7 days' }).click();
    await expect(page.getByText('Scans by day')).toBeVisible();
    await captureDesktop(page, 'search-summary-week');

    await page.getByRole('button', { name: 'Videos' }).click();
    await waitForPictures(page);
    await context.setOffline(true);
    await expect(page.getByText('may be out of date')).toBeVisible();
    await captureDesktop(page, 'search-offline');
  });
});
