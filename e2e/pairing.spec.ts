import { formatCheckInUrl } from '@/core/checkIn';

import { createCheckInCode } from '../dev/stack/Warehouse';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/signIn';

const GREEN = 'rgb(35, 145, 75)';

test('acceptance check 1: a valid QR code opens Home with the workstation and a green dot', async ({
  warehouse,
  connectFakeRecorder,
  openPhone,
}) => {
  const recorder = await connectFakeRecorder();
  const { page, camera } = await openPhone({ user: await warehouse.signIn('packer') });
  await expect(page.getByRole('heading', { name: 'Check in' })).toBeVisible();

  await camera.showLabel(formatCheckInUrl(await recorder.createCheckInCode()), 'QRCode');

  await expect(page.getByRole('heading', { name: 'Packing desk 3' })).toBeVisible();
  await expect(page.getByTestId('connection-dot')).toHaveCSS('background-color', GREEN);
});

test('acceptance check 2: a used code shows the expired message and creates no pairing', async ({
  warehouse,
  workstation,
  openPhone,
}) => {
  const code = await createCheckInCode(warehouse.url, workstation);
  const { supervisor } = warehouse;
  await supervisor.http.post('/pairings', { code, deviceId: supervisor.deviceId });
  const user = await warehouse.signIn('packer');
  const { page, camera } = await openPhone({ user });

  await camera.showLabel(formatCheckInUrl(code), 'QRCode');

  await expect(page.getByText('Code expired — refresh it on the desktop')).toBeVisible();
  expect((await user.getSession()).pairing).toBeNull();
});

test('a new phone signs in and checks in with a typed code', async ({
  warehouse,
  workstation,
  openPhone,
}) => {
  const code = await createCheckInCode(warehouse.url, workstation);
  const { page } = await openPhone();
  await submitSignIn(page, warehouse.logins.packer);

  await page.getByRole('button', { name: 'Type the code' }).click();
  await page.getByLabel('Check-in code').fill(code.toLowerCase().replace(/.{4}/g, '$& '));
  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(page.getByRole('heading', { name: 'Packing desk 3' })).toBeVisible();
});

test("a supervisor's Unpair returns the packer's phone to Check-in", async ({
  warehouse,
  workstation,
  openPhone,
}) => {
  const packer = await openPhone({
    user: await (await warehouse.signIn('packer')).pair(workstation),
  });
  await expect(packer.page.getByTestId('connection-dot')).toHaveCSS('background-color', GREEN);
  const { page } = await openPhone({ user: warehouse.supervisor, route: '/devices' });

  await page.getByRole('button', { name: /^Unpair .+ phone$/ }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unpair' }).click();

  await expect(page.getByText('No phones are paired')).toBeVisible();
  await expect(packer.page.getByRole('heading', { name: 'Check in' })).toBeVisible();
});
