import { i18n } from '@/i18n';

import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/signIn';

const THAI_TEXT = /\p{Script=Thai}/u;
const BURMESE_TEXT = /\p{Script=Myanmar}/u;

test('acceptance check 10: a Thai device starts in Thai and switches to Burmese without a restart', async ({
  warehouse,
  openPhone,
}) => {
  const translateThai = i18n.getFixedT('th', ['shell']);
  const { page } = await openPhone({ locale: 'th-TH' });
  await expect(page.getByRole('button').last()).toHaveText(THAI_TEXT);
  await submitSignIn(page, warehouse.logins.packer, 'th');
  await page.getByRole('button', { name: translateThai('tabs.settings'), exact: true }).click();
  const selectedTab = page.getByRole('tab', { selected: true });
  await expect(selectedTab).toHaveText(THAI_TEXT);
  const pageLoadTime = await page.evaluate(() => performance.timeOrigin);

  await page.getByRole('button', { name: 'ไทย' }).click();
  await page.getByRole('radio', { name: 'မြန်မာ' }).click();

  await expect(selectedTab).toHaveText(BURMESE_TEXT);
  await expect(page.getByRole('switch').first()).toHaveText(BURMESE_TEXT);
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(pageLoadTime);
});

test('Sign out ends the session and the pairing on the server', async ({
  warehouse,
  workstation,
  openPhone,
}) => {
  const user = await (await warehouse.signIn('packer')).pair(workstation);
  const { page } = await openPhone({ user, route: '/settings' });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(async () => (await warehouse.supervisor.http.get('/pairings')).data.items)
    .toEqual([]);
  await expect(user.getSession()).rejects.toMatchObject({ code: 'unauthorized' });
});
