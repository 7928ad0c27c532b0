import { formatCheckInUrl } from '@/core/checkIn';

import { expect, test } from '../support/fixtures';
import { submitSignIn } from '../support/signIn';
import { capturePhone } from './capture';

test('Sign-in', async ({ warehouse, openPhone }) => {
  const { page, context } = await openPhone();
  await expect(page.getByRole('heading', { name: 'Packreel' })).toBeVisible();
  await capturePhone(page, 'sign-in');

  await submitSignIn(page, { ...warehouse.logins.packer, password: 'not-the-password' });
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await capturePhone(page, 'sign-in-wrong-password');

  await context.setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await capturePhone(page, 'sign-in-offline');

  await page.getByRole('button', { name: 'Language: English' }).click();
  await capturePhone(page, 'sign-in-language');
});

test('Check-in', async ({ warehouse, openPhone }) => {
  const { page, camera } = await openPhone({ user: await warehouse.signIn('packer') });
  await expect(page.locator('video')).toBeVisible();
  await capturePhone(page, 'check-in');

  await camera.showLabel(formatCheckInUrl('2222333344445555'), 'QRCode');
  await expect(page.getByText('Code expired')).toBeVisible();
  await capturePhone(page, 'check-in-expired');

  await page.getByRole('button', { name: 'Type the code' }).click();
  await page.getByLabel('Check-in code').fill('K7M2 Q9XA 4B8C');
  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('You typed 12.')).toBeVisible();
  await capturePhone(page, 'check-in-typed');
});

test('Check-in without camera access', async ({ warehouse, openPhone }) => {
  const { page } = await openPhone({ user: await warehouse.signIn('packer'), permissions: [] });
  await expect(page.getByText('The camera reads the QR code')).toBeVisible();
  await capturePhone(page, 'check-in-no-camera');
});

test('Not found', async ({ openPhone }) => {
  const { page } = await openPhone({ route: '/no-such-page' });
  await expect(page.getByRole('button', { name: 'Go to Home' })).toBeVisible();
  await capturePhone(page, 'not-found');
});
