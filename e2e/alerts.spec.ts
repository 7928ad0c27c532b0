import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const CODE = 'SPXVN048213577301';
const DAY_MS = 24 * 60 * 60 * 1000;

const getPlayedTones = (page: Page) => page.evaluate(() => window.devServices.sounds.playedTones);
const getNotifications = (page: Page) => page.evaluate(() => window.devServices.push.notifications);

test('acceptance check 3: a fresh code plays the new-order tone', async ({
  warehouse,
  workstation,
  connectFakeRecorder,
  openPhone,
}) => {
  await connectFakeRecorder();
  const user = await (await warehouse.signIn('packer')).pair(workstation);
  const { page, camera } = await openPhone({ user });
  await expect(page.getByText(/^Connected/)).toBeVisible();
  await page.getByRole('button', { name: /^New packing/ }).click();

  await camera.showLabel(CODE);

  await expect.poll(() => user.listScans()).toMatchObject([{ status: 'recording' }]);
  await expect.poll(() => getPlayedTones(page)).toEqual(['new_order']);
});

test('acceptance check 4: a code from yesterday plays the duplicate tone', async ({
  warehouse,
  workstation,
  connectFakeRecorder,
  openPhone,
}) => {
  await connectFakeRecorder();
  const user = await (await warehouse.signIn('packer')).pair(workstation);
  await user.createScan(CODE, { commandAgeMs: DAY_MS });
  const { page, camera } = await openPhone({ user });
  await expect(page.getByText(/^Connected/)).toBeVisible();
  await page.getByRole('button', { name: /^New packing/ }).click();

  await camera.showLabel(CODE);

  await expect.poll(() => getPlayedTones(page)).toEqual(['duplicate']);
});

test('acceptance check 9: a desktop scan notifies a phone in the background, and a tap opens it', async ({
  warehouse,
  workstation,
  openRecorder,
  openPhone,
}) => {
  const desktop = await openRecorder();
  await expect(desktop.page.getByRole('heading', { name: 'Ready to record' })).toBeVisible();
  const user = await (await warehouse.signIn('packer')).pair(workstation);
  const { page } = await openPhone({ user });
  await expect(page.getByText(/^Connected/)).toBeVisible();
  await page.evaluate(() => window.devServices.appState.setForeground(false));

  await desktop.page.getByLabel('Scan or type a code').fill(CODE);
  await desktop.page.getByLabel('Scan or type a code').press('Enter');

  await expect
    .poll(() => getNotifications(page))
    .toMatchObject([{ title: `New order: ${CODE}`, tone: 'new_order', hasSound: true }]);

  await page.evaluate(() => {
    const { appState, push } = window.devServices;
    appState.setForeground(true);
    push.tapNotification(push.notifications[0]!.scanId!);
  });

  const [scan] = await user.listScans();
  await expect(page).toHaveURL(`/order/${scan!.id}`);
  await expect(page.getByText('Timeline')).toBeVisible();
  expect(await getPlayedTones(page)).toEqual([]);
});
