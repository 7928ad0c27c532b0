import type { Page } from '@playwright/test';

import { submitSupervisorSignIn, waitForReady } from './recorder/actions';
import { expect } from './support/fixtures';
import { test } from './support/mail';
import { submitSignIn } from './support/signIn';

const NEW_PASSWORD = 'mango ladder river';

async function savePassword(page: Page, password = NEW_PASSWORD): Promise<void> {
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
}

async function fillNewMember(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByLabel('Name').fill('Budi Santoso');
  await page.getByLabel('Email', { exact: true }).fill(email);
}

test('an empty account gets a workstation and an invited packer who signs in', async ({
  server,
  warehouse,
  inbox,
  openPhone,
  openDesktop,
}) => {
  const { page: supervisorPhone } = await openPhone({ user: warehouse.supervisor });
  await expect(supervisorPhone.getByText(server.url)).toBeVisible();

  const { page: desktop } = await openDesktop({ route: server.url });
  await submitSupervisorSignIn(desktop, warehouse.logins.supervisor);
  await desktop.getByLabel('Workstation name').fill('Packing desk 1');
  await desktop.getByRole('button', { name: 'Finish set-up' }).click();
  await waitForReady(desktop);
  await expect(supervisorPhone.getByRole('heading', { name: 'Check in' })).toBeVisible();

  await supervisorPhone.goto('/admin/team');
  await fillNewMember(supervisorPhone, ' Budi@Invited.example.com ');
  await supervisorPhone.getByRole('button', { name: 'Send invitation' }).click();

  const browserTab = await desktop.context().newPage();
  await browserTab.goto(await inbox.waitForEmail('budi@invited.example.com'));
  await browserTab.getByRole('link', { name: 'Choose a password' }).click();
  await savePassword(browserTab);
  await expect(browserTab.getByRole('heading', { name: 'Password saved' })).toBeVisible();

  const { page: packerPhone } = await openPhone();
  await submitSignIn(packerPhone, { email: 'budi@invited.example.com', password: NEW_PASSWORD });
  await expect(packerPhone.getByRole('heading', { name: 'Check in' })).toBeVisible();
});

test('a packer without a mailbox replaces a temporary password', async ({
  warehouse,
  openPhone,
}) => {
  const { page } = await openPhone({ user: warehouse.supervisor, route: '/admin/team' });
  await fillNewMember(page, 'budi@lotus');
  await page.getByRole('radio', { name: 'Give a temporary password' }).click();
  await page.getByRole('button', { name: 'Add to team' }).click();
  const password = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  const { page: packerPhone } = await openPhone();
  await submitSignIn(packerPhone, { email: 'budi@lotus', password });
  await savePassword(packerPhone);

  await expect(packerPhone.getByRole('heading', { name: 'Check in' })).toBeVisible();
});

test('a forgotten password is reset by a link that works once', async ({
  warehouse,
  inbox,
  openPhone,
}) => {
  const { email } = warehouse.logins.packer;
  const { page, context } = await openPhone();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send the link' }).click();

  const browserTab = await context.newPage();
  await browserTab.goto(await inbox.waitForEmail(email));
  await browserTab.getByRole('link', { name: 'Choose a new password' }).click();
  await savePassword(browserTab, 'password1');
  await expect(browserTab.getByText(/too easy to guess/)).toBeVisible();
  await savePassword(browserTab);
  await expect(browserTab.getByRole('heading', { name: 'Password saved' })).toBeVisible();
  await browserTab.reload();
  await expect(browserTab.getByText('This link no longer works')).toBeVisible();
  await browserTab.close();

  await page.getByRole('button', { name: 'Back to sign-in' }).click();
  await submitSignIn(page, { email, password: NEW_PASSWORD });
  await expect(page.getByRole('heading', { name: 'Check in' })).toBeVisible();
});

test("deactivation signs the packer's phone out at once", async ({
  warehouse,
  workstation,
  openPhone,
}) => {
  const packer = await (await warehouse.signIn('packer')).pair(workstation);
  const { page: packerPhone } = await openPhone({ user: packer });
  await expect(packerPhone.getByText(/^Connected/)).toBeVisible();
  const { page } = await openPhone({ user: warehouse.supervisor, route: '/admin/team' });

  await page.getByRole('button', { name: 'Linh Tran' }).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(packerPhone.getByText('You were signed out. Sign in again.')).toBeVisible();
});

test('Workstations follows a recorder from offline to recording', async ({
  warehouse,
  workstation,
  connectFakeRecorder,
  openPhone,
}) => {
  const { page } = await openPhone({ user: warehouse.supervisor, route: '/admin/workstations' });
  const row = page.getByRole('button', { name: 'Packing desk 3' });
  await expect(row).toContainText('Offline');

  await connectFakeRecorder();
  const packer = await (await warehouse.signIn('packer')).pair(workstation);
  await packer.createScan('SPXVN048213577301');

  await expect(row).toContainText(/Linh Tran.*Recording/);
});
