import { expect, test } from '../support/fixtures';
import { capturePhone } from './capture';

test("A supervisor's Settings", async ({ warehouse, workstation, openPhone }) => {
  const user = await warehouse.supervisor.pair(workstation);
  const { page } = await openPhone({ user, route: '/settings' });
  await expect(page.getByText('1 paired')).toBeVisible();
  await page.evaluate(() => {
    window.devServices.push.permission = 'blocked';
    window.devServices.appState.setForeground(false);
    window.devServices.appState.setForeground(true);
  });
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await capturePhone(page, 'settings-supervisor');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await capturePhone(page, 'settings-sign-out');
});

test("An unpaired packer's Settings", async ({ warehouse, openPhone }) => {
  const user = await warehouse.signIn('packer');
  const { page, context } = await openPhone({ user, route: '/settings' });
  await expect(page.getByText('Not paired with a workstation')).toBeVisible();
  await capturePhone(page, 'settings-unpaired');

  await context.setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await capturePhone(page, 'settings-offline');
});

test('Devices', async ({ warehouse, workstation, openPhone }) => {
  const { page } = await openPhone({ user: warehouse.supervisor, route: '/devices' });
  await expect(page.getByText('No phones are paired')).toBeVisible();
  await capturePhone(page, 'devices-empty');

  await warehouse.supervisor.pair(workstation);
  await (await warehouse.signIn('packer')).pair(workstation);
  await (await warehouse.signIn('packer')).pair(await warehouse.createWorkstation('โต๊ะแพ็คสินค้า 1'));
  await page.reload();
  await expect(page.getByText('This phone')).toBeVisible();
  await capturePhone(page, 'devices');

  await page.route(/\/pairings/, (route) => route.abort());
  await page.getByRole('button', { name: 'Unpair' }).first().click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unpair' }).click();
  await expect(page.getByText('This may be out of date.')).toBeVisible();
  await capturePhone(page, 'devices-unpair-failed');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await capturePhone(page, 'devices-stale');

  await page.reload();
  await expect(page.getByText("This didn't load")).toBeVisible();
  await capturePhone(page, 'devices-error');
});
