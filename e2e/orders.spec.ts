import { expect, test } from './support/fixtures';
import { findLongScan, getButton, getOrderRow, playVideo } from './support/orders';
import { downloadFile, probeMedia } from './support/videoSearch';

test.use({ hasHistory: true });

test('the last six digits lead to a playing video, a public link and a marketplace export', async ({
  warehouse,
  openPhone,
  openDesktop,
}) => {
  const { code } = await findLongScan(warehouse);
  const { page } = await openPhone({ user: warehouse.supervisor, route: '/orders' });

  await page.getByRole('searchbox').fill(code.slice(-6));
  await expect(getButton(page, /^Dates/)).toBeHidden();
  await getOrderRow(page, code).filter({ hasText: 'Saved 1:13' }).first().click();
  await playVideo(page);

  await getButton(page, 'Share link').click();
  await getButton(page, 'Create and share').click();
  await expect(page.getByText(/^Works until/)).toBeVisible();
  const [linkUrl] = await page.evaluate(() => window.devServices.sharing.sharedLinks);
  const { page: buyerPage } = await openDesktop();
  await buyerPage.goto(linkUrl!);
  await expect(buyerPage.getByText(code)).toBeVisible();
  await expect(buyerPage.locator('video')).toHaveJSProperty('duration', 73);

  await getButton(page, 'Close').click();
  await getButton(page, 'Export for a marketplace').click();
  const file = await downloadFile(getButton(page, 'Export 1:00 clip'));
  const media = probeMedia(file.path);
  expect(file.name).toContain(code);
  expect(media.codec).toBe('h264');
  expect(media.durationSec).toBeGreaterThan(59);
  expect(media.durationSec).toBeLessThanOrEqual(60);
  expect(media.sizeBytes).toBeLessThanOrEqual(30_000_000);
});

test('a frame and the filtered list reach the share sheet', async ({ warehouse, openPhone }) => {
  const { id } = await findLongScan(warehouse);
  const { page } = await openPhone({
    user: await warehouse.signIn('packer'),
    route: `/order/${id}`,
  });

  await getButton(page, 'Save a frame').click();
  expect(probeMedia((await downloadFile(getButton(page, 'Save photo'))).path).codec).toBe('mjpeg');

  await page.goto('/orders');
  await getButton(page, 'Duplicates').click();
  await getButton(page, 'Export this list').click();
  expect((await downloadFile(getButton(page, 'Export Excel file'))).name).toMatch(/\.xlsx$/);
});

test("another workstation's scan waits above a scrolled list, which doesn't move", async ({
  warehouse,
  connectFakeRecorder,
  openPhone,
}) => {
  const recorder = await connectFakeRecorder();
  const { page } = await openPhone({ user: warehouse.supervisor, route: '/orders' });
  await getButton(page, 'Dates: Today').click();
  await page.getByRole('radio', { name: '7 days' }).click();
  const scans = await warehouse.supervisor.listScans({ range: '7d' });
  const list = page.getByTestId('order-list');
  await getOrderRow(page, scans[0]!.code).first().hover();
  await page.mouse.wheel(0, 800);
  const getScrollOffset = () => list.evaluate((element) => element.scrollTop);
  await expect.poll(getScrollOffset).toBe(800);
  const row = getOrderRow(page, scans[11]!.code).first();
  const rowBounds = await row.boundingBox();

  await recorder.scanCode('GYK8R4NT');

  await expect(getButton(page, '1 new scan')).toBeVisible();
  expect(await row.boundingBox()).toEqual(rowBounds);
  await getButton(page, '1 new scan').click();
  await expect(getOrderRow(page, 'GYK8R4NT')).toBeInViewport();
  await expect(getOrderRow(page, 'GYK8R4NT')).toContainText('Recording');
});

test('a label held to the camera searches without recording', async ({ warehouse, openPhone }) => {
  const { code } = await findLongScan(warehouse);
  const { page, camera } = await openPhone({ user: warehouse.supervisor, route: '/orders' });

  await getButton(page, 'Search by scanning a label').click();
  await camera.showLabel(code, 'Code128');

  await expect(page.getByRole('searchbox')).toHaveValue(code);
  await expect(getOrderRow(page, code).first()).toBeVisible();
});
