import type { Page } from '@playwright/test';

import { ApiUser } from '../../dev/stack/Warehouse';
import { expect } from '../support/fixtures';
import { test } from '../support/mail';
import { captureDesktop, capturePhone } from './capture';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function capture(page: Page, name: string, expectedText: string | RegExp): Promise<void> {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await capturePhone(page, name);
}

test('Workstations', async ({ warehouse, workstation, connectFakeRecorder, openPhone }) => {
  const { http } = warehouse.supervisor;
  await connectFakeRecorder();
  await (await (await warehouse.signIn('packer')).pair(workstation)).createScan('862000000001');
  await warehouse.createWorkstation('Packing desk 10');
  const revoked = await warehouse.createWorkstation('โต๊ะแพ็คสินค้าชั้นสอง ฝั่งประตูรับของ');
  await http.delete(`/workstations/${revoked.workstation.id}/token`);
  const archived = await warehouse.createWorkstation('Peak season desk');
  await http.patch(`/workstations/${archived.workstation.id}`, { isArchived: true });

  const { page } = await openPhone({ user: warehouse.supervisor, route: '/admin/workstations' });
  await capture(page, 'workstations', 'Recording');
  await pressButton(page, 'Packing desk 3');
  await capture(page, 'workstation', 'Checked in');
  await pressButton(page, 'Revoke access');
  await capture(page, 'workstation-revoke', 'Its PC stops recording');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Name');
  await capture(page, 'workstation-rename', 'Change the name');
});

test('An empty account', async ({ warehouse, openPhone }) => {
  const { page } = await openPhone({ user: warehouse.supervisor });
  await capture(page, 'welcome', 'Meanwhile');
  await page.goto('/admin/workstations');
  await capture(page, 'workstations-empty', 'No workstations yet');
});

test('Team', async ({ warehouse, openPhone }) => {
  const { http } = warehouse.supervisor;
  const members = [
    ['Aung Min', 'aung@example.com', 'email', 'supervisor'],
    [
      'Nguyễn Thị Minh Khai',
      'nguyen.thi.minh.khai@lotus-fulfilment.example.com',
      'email',
      'packer',
    ],
    ['สมชาย ใจดี', 'somchai@lotus', 'temporary_password', 'packer'],
    ['Dewi Lestari', 'dewi@lotus', 'temporary_password', 'packer'],
    ['Jose Reyes', 'jose@example.com', 'email', 'packer'],
  ];
  for (const [displayName, email, method, role] of members) {
    await http.post('/users', { displayName, email, method, role });
  }

  const { page } = await openPhone({ user: warehouse.supervisor, route: '/admin/team' });
  await capture(page, 'team', 'Aung Min');
  await pressButton(page, 'Linh Tran');
  await capture(page, 'member', 'Deactivate');
  await pressButton(page, 'Give a temporary password');
  await pressButton(page, 'Reset');
  await capture(page, 'member-reset', 'Give this to');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add a person');
  await capture(page, 'member-new', 'First sign-in');
  await page.getByRole('textbox', { name: 'Name' }).fill('Budi Santoso');
  await page.getByRole('textbox', { name: 'Email' }).fill('aung@example.com');
  await pressButton(page, 'Send invitation');
  await capture(page, 'member-new-refused', 'Someone already signs in');
  await page.getByRole('textbox', { name: 'Email' }).fill('budi@example.com');
  await pressButton(page, 'Send invitation');
  await capture(page, 'member-invited', 'is on the team');
});

test('Account', async ({ warehouse, openPhone }) => {
  const { page } = await openPhone({ user: warehouse.supervisor, route: '/admin/account' });
  await capture(page, 'account', 'Keep videos');
  await pressButton(page, 'Keep videos');
  await capture(page, 'account-retention', 'Older videos are deleted');
  await page.getByRole('radio', { name: '90 days' }).click();
  await capture(page, 'account-retention-confirm', 'Delete videos older than');
  await page.goto('/admin/account/time-zone');
  await capture(page, 'account-time-zone', 'Bangkok');
});

test('Password screens', async ({ server, warehouse, openPhone }) => {
  const { page } = await openPhone({ route: '/forgot-password?email=nobody@example.com' });
  await capture(page, 'password-forgot', 'Send the link');
  await pressButton(page, 'Send the link');
  await capture(page, 'password-forgot-sent', 'Check your email');

  const voluntary = await openPhone({ user: warehouse.supervisor, route: '/change-password' });
  await pressButton(voluntary.page, 'Save password');
  await capture(voluntary.page, 'password-change', 'Enter your current password.');

  const member = { email: 'eko@lotus', displayName: 'Eko', role: 'packer' };
  const { data } = await warehouse.supervisor.http.post('/users', {
    ...member,
    method: 'temporary_password',
  });
  const user = await ApiUser.signIn(server.url, { ...member, password: data.temporaryPassword });
  await capture((await openPhone({ user })).page, 'password-required', 'Choose your password');
});

test('An invitation and its page', async ({ warehouse, inbox, page }) => {
  const member = { email: 'sari@example.com', displayName: 'Sari Dewi', role: 'packer' };
  await warehouse.supervisor.http.post('/users', { ...member, method: 'email' });
  await page.goto(await inbox.waitForEmail(member.email));
  await capture(page, 'email-invitation', 'Hello Sari Dewi');
  await page.getByRole('link', { name: 'Choose a password' }).click();
  await capture(page, 'password-page', 'Save password');
  await captureDesktop(page, 'password-page');
  await page.getByLabel('New password').fill('mango ladder river');
  await pressButton(page, 'Save password');
  await capture(page, 'password-page-saved', 'Open the Packreel app');
  await page.reload();
  await capture(page, 'password-page-expired', 'It has been used');
});
