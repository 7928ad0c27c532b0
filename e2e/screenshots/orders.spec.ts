import type { Page } from '@playwright/test';

import type { ScanDetail } from '@/api/types';

import { expect, test } from '../support/fixtures';
import { findLongScan, getButton, getOrderRow, playVideo } from '../support/orders';
import { openScan, typeCode } from '../support/scanning';
import { capturePhone } from './capture';

const LONG_CODE = '42078745940011120620640626078792612902338293553000561745ABCDEFGH';
const SCAN_LIST_URL = /\/scans(\?|$)/;

async function captureWhenVisible(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capturePhone(page, name);
}

async function closeSheet(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Close')).toBeHidden();
}

test.describe('with history', () => {
  test.use({ hasHistory: true });

  test('Orders', async ({ warehouse, workstation, connectFakeRecorder, openPhone }) => {
    const recorder = await connectFakeRecorder();
    const user = await warehouse.supervisor.pair(workstation);
    const { code } = await findLongScan(warehouse);
    await user.createScan('GYK8R4NT', { commandAgeMs: 130_000 });
    await recorder.scanCode(code);
    await recorder.scanCode('SPXVN048213577301');
    const { page } = await openPhone({ user, route: '/orders' });
    await captureWhenVisible(page, 'Recording', 'orders');

    await page.getByTestId('order-list').hover();
    await page.mouse.wheel(0, 600);
    await expect(getOrderRow(page, 'SPXVN048213577301')).not.toBeInViewport();
    await recorder.scanCode(LONG_CODE, 'handoff_shipping');
    await captureWhenVisible(page, '1 new scan', 'orders-new-scan');
    await getButton(page, '1 new scan').click();
    await expect(page.getByText(LONG_CODE)).toBeInViewport();
    await capturePhone(page, 'orders-long-code');

    await getButton(page, 'Type: All types').click();
    await captureWhenVisible(page, 'All types', 'orders-type-filter');
    await closeSheet(page);
    await getButton(page, 'Export this list').click();
    await captureWhenVisible(page, 'Export Excel file', 'orders-spreadsheet');
    await closeSheet(page);

    await page.getByRole('searchbox').fill(code.slice(-6));
    await expect(getOrderRow(page, LONG_CODE)).toBeHidden();
    await captureWhenVisible(page, code, 'orders-search');
    await page.getByRole('searchbox').fill('000000X');
    await captureWhenVisible(page, 'No code matches', 'orders-no-match');
    await getButton(page, 'Clear').click();
    await getButton(page, 'Search by scanning a label').click();
    await captureWhenVisible(page, 'Scan a label to find it', 'orders-find');
  });

  test('Order detail with a video', async ({ warehouse, openPhone }) => {
    const scan = await findLongScan(warehouse);
    const { page } = await openPhone({ user: warehouse.supervisor, route: `/order/${scan.id}` });
    await captureWhenVisible(page, 'First scan of this code', 'order');
    await playVideo(page);
    await capturePhone(page, 'order-playing');

    await getButton(page, 'Share link').click();
    await getButton(page, 'Create and share').click();
    await captureWhenVisible(page, /^Works until/, 'order-share-link');
    await getButton(page, 'Turn off').click();
    await captureWhenVisible(page, 'Turn off this link?', 'order-revoke-link');
    await getButton(page, 'Cancel').click();
    await closeSheet(page);

    await getButton(page, 'Export for a marketplace').click();
    await captureWhenVisible(page, 'Export 1:00 clip', 'order-marketplace');
    await closeSheet(page);
    await getButton(page, 'Save a frame').click();
    await captureWhenVisible(page, 'Save photo', 'order-frame');
    await closeSheet(page);

    const job = { id: 'export-1', status: 'running', progress: 0.42, download: null };
    await page.route(/\/exports\//, (route) => route.fulfill({ json: job }));
    await getButton(page, 'Save video').click();
    await captureWhenVisible(page, '42%', 'order-saving');
    job.status = 'failed';
    await captureWhenVisible(page, 'Try again', 'order-save-failed');
    await closeSheet(page);

    await getButton(page, 'Hold this video').click();
    await page
      .getByLabel('Note (optional)')
      .fill('Shopee claim 2701118KQ4: buyer says it was empty');
    await capturePhone(page, 'order-hold');
    await getButton(page, 'Hold video').click();
    await expect(getButton(page, 'Close')).toBeHidden();
    await getButton(page, /^On hold/).scrollIntoViewIfNeeded();
    await capturePhone(page, 'order-held');

    await page.route(/\.mp4/, (route) => route.abort());
    await page.reload();
    await captureWhenVisible(page, /^The video didn't load/, 'order-playback-failed');
  });

  test("Order detail in the video's other states", async ({ warehouse, openPhone }) => {
    const scan = await warehouse.supervisor.getScan((await findLongScan(warehouse)).id);
    const { page } = await openPhone({ user: await warehouse.signIn('packer'), route: '/orders' });
    const deletedVideo = { ...scan.video!, url: null, original: null, deletedAt: scan.updatedAt };
    const scenes: [name: string, text: string, fields: Partial<ScanDetail>][] = [
      ['partial', 'Incomplete video', { isPartial: true }],
      ['uploading', 'Uploading', { videoState: 'awaiting_upload', video: null }],
      ['rejected', "Video can't be played", { videoState: 'rejected', video: null }],
      ['deleted', 'Video deleted', { videoState: 'deleted', video: deletedVideo }],
    ];
    for (const [name, text, fields] of scenes) {
      await page.route(`**/scans/${scan.id}`, (route) =>
        route.fulfill({ json: { ...scan, ...fields } }),
      );
      await page.goto(`/order/${scan.id}`);
      await captureWhenVisible(page, text, `order-${name}`);
    }
  });

  test('Summary', async ({ warehouse, openPhone }) => {
    const { page } = await openPhone({ user: warehouse.supervisor, route: '/summary' });
    await captureWhenVisible(page, 'Scans by hour', 'summary-today');
    await getButton(page, '7 days').click();
    await captureWhenVisible(page, 'Scans by day', 'summary-week');
    await page.getByText('By packer').evaluate((heading) => heading.scrollIntoView());
    await captureWhenVisible(page, 'Video storage', 'summary-storage');
  });
});

test('Orders and Summary without scans', async ({ warehouse, openPhone }) => {
  const { page } = await openPhone({ user: warehouse.supervisor, route: '/orders' });
  await captureWhenVisible(page, /^No scans yet/, 'orders-empty');
  await getButton(page, 'Duplicates').click();
  await captureWhenVisible(page, 'No scans match these filters', 'orders-no-filter-match');
  await getButton(page, 'Summary').click();
  await captureWhenVisible(page, 'No scans today', 'summary-empty');

  await page.route(SCAN_LIST_URL, () => {});
  await page.goto('/orders');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capturePhone(page, 'orders-loading');

  await page.route(SCAN_LIST_URL, (route) => route.abort());
  await page.reload();
  await captureWhenVisible(page, "This didn't load", 'orders-error');

  await page.goto('/order/00000000-0000-4000-8000-000000000000');
  await captureWhenVisible(page, 'This scan no longer exists', 'order-not-found');
});

test('A scan before its video', async ({
  warehouse,
  workstation,
  connectFakeRecorder,
  openPhone,
}) => {
  const recorder = await connectFakeRecorder({ isSilent: true });
  const user = await (await warehouse.signIn('packer')).pair(workstation);
  const { page, context } = await openPhone({ user, route: '/orders' });
  await expect(page.getByText(/^No scans yet/)).toBeVisible();
  const scan = await user.createScan('TH01428XKQ7M2A');
  await getOrderRow(page, scan.code).click();
  await captureWhenVisible(page, 'Delete scan', 'order-pending');
  await captureWhenVisible(page, 'Desktop did not respond', 'order-failed');
  await recorder.reportStatus({ eventId: scan.id, status: 'recording' });
  await captureWhenVisible(page, /is filming/, 'order-recording');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await openScan(page);
  await context.setOffline(true);
  await typeCode(page, 'JP4471902238');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(getOrderRow(page, 'JP4471902238')).toBeVisible();
  await capturePhone(page, 'orders-offline');
  await getOrderRow(page, 'JP4471902238').click();
  await captureWhenVisible(page, /^This scan is safe/, 'order-queued');
  await getButton(page, 'Delete scan').click();
  await captureWhenVisible(page, 'Delete this scan?', 'order-delete');
});
