import type { Page } from '@playwright/test';

import type { ScanDetail } from '@/api/types';

import type { ApiUser, Login } from '../../dev/stack/Warehouse';
import { waitUntil } from '../../dev/stack/waitUntil';

export async function submitSupervisorSignIn(page: Page, login: Login): Promise<void> {
  await page.getByLabel('Email').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Sets the PC up as an existing workstation, from the sign-in form. */
export async function takeOverWorkstation(page: Page, login: Login, name: string): Promise<void> {
  await submitSupervisorSignIn(page, login);
  await page.getByLabel('Workstation', { exact: true }).selectOption({ label: name });
  await page.getByRole('button', { name: 'Finish set-up' }).click();
}

export async function waitForCamera(page: Page): Promise<void> {
  await page.getByLabel('Camera picture').waitFor();
}

export async function waitForReady(page: Page): Promise<void> {
  await waitForCamera(page);
  await page.getByText('Connected', { exact: true }).waitFor();
}

export async function typeCode(page: Page, code: string): Promise<void> {
  const field = page.getByLabel('Scan or type a code');
  await field.fill(code);
  await field.press('Enter');
}

export async function pressStop(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Stop recording' }).click();
}

/** Waits until the scan of `code` has an uploaded video; its `videoUrl` is absolute. */
export async function waitForVideo(
  user: ApiUser,
  code: string,
): Promise<ScanDetail & { videoUrl: string }> {
  let scanId = '';
  await waitUntil(`the video of ${code} is uploaded`, async () => {
    const scan = (await user.listScans({ q: code })).find((it) => it.code === code);
    scanId = scan?.id ?? '';
    return scan?.videoState === 'available';
  });
  const scan = await user.getScan(scanId);
  return { ...scan, videoUrl: `${user.http.defaults.baseURL}${scan.video?.url}` };
}
