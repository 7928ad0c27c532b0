import { expect } from '../support/fixtures';
import { connectLive, getLiveTile, test } from '../support/live';
import { captureDesktop, capturePhone } from './capture';

test('Live, from Connect to a lost connection', async ({ phone: { page, context }, desktop }) => {
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await capturePhone(page, 'live-off');

  await connectLive(page);
  await expect(page.getByText(/quality/)).toBeVisible();
  await capturePhone(page, 'live-on');

  await expect(getLiveTile(desktop.page).getByText(/^Live · /)).toBeVisible();
  await captureDesktop(desktop.page, 'recorder-live');
  await desktop.page.getByRole('button', { name: 'Enlarge' }).click();
  await captureDesktop(desktop.page, 'recorder-live-enlarged');

  await context.setOffline(true);
  await expect(page.getByText('Connection lost')).toBeVisible();
  await capturePhone(page, 'live-connection-lost');
});

test('Live with a desktop that does not answer', async ({
  phone: { page },
  connectFakeRecorder,
}) => {
  await connectFakeRecorder();

  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await capturePhone(page, 'live-connecting');

  await expect(page.getByText('Desktop not reachable')).toBeVisible();
  await capturePhone(page, 'live-desktop-unreachable');
});

test('Live without camera access', async ({ packer, openPhone }) => {
  const { page } = await openPhone({ user: packer, route: '/live', permissions: [] });

  await expect(page.getByText("Live shows this phone's camera")).toBeVisible();
  await capturePhone(page, 'live-camera-permission');
});
