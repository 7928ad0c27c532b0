import {
  pressStop,
  submitSupervisorSignIn,
  typeCode,
  waitForCamera,
  waitForReady,
} from '../recorder/actions';
import { expect, test } from '../support/fixtures';
import { captureDesktop } from './capture';

test('Set-up', async ({ warehouse, connectFakeRecorder, openDesktop }) => {
  await connectFakeRecorder();
  const { page } = await openDesktop();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await captureDesktop(page, 'recorder-setup-sign-in');

  await submitSupervisorSignIn(page, warehouse.logins.supervisor);
  await page.getByLabel('Workstation name').waitFor();
  await captureDesktop(page, 'recorder-setup-new');

  await page.getByLabel('Workstation', { exact: true }).selectOption('Packing desk 3');
  await captureDesktop(page, 'recorder-setup-take-over');
});

test('Recorder', async ({ warehouse, workstation, openRecorder }) => {
  const { page, camera } = await openRecorder();
  // Chromium names a fake camera after its file.
  await page.addInitScript(() =>
    Object.defineProperty(MediaDeviceInfo.prototype, 'label', { value: 'Overhead camera' }),
  );
  await page.reload();
  await waitForReady(page);
  await page.getByTestId('check-in-code').waitFor();
  await captureDesktop(page, 'recorder-empty');

  await camera.showLabel('SPXVN048213577301');
  const packer = await (await warehouse.signIn('packer')).pair(workstation);
  const recording = page.getByRole('region', { name: 'Recording' });
  for (const code of ['LEXST0098812', '851204467719', 'LEXST0098812', 'SPXVN048213577301']) {
    await packer.createScan(code);
    await expect(recording).toContainText(code);
  }
  await expect(page.getByText('Saved')).toHaveCount(3);
  await captureDesktop(page, 'recorder-recording');

  await page.getByRole('button', { name: 'Settings' }).click();
  await captureDesktop(page, 'recorder-settings');
  await page.getByRole('button', { name: 'Command barcodes' }).click();
  await captureDesktop(page, 'recorder-barcodes');
  await page.emulateMedia({ media: 'print' });
  await captureDesktop(page, 'recorder-barcodes-print');
});

test('Recorder near the maximum length', async ({ warehouse, workstation, openRecorder }) => {
  await warehouse.supervisor.http.patch('/account', { maxClipLengthSec: 60 });
  const packer = await (await warehouse.signIn('packer')).pair(workstation);
  const { page } = await openRecorder();
  await waitForReady(page);
  await packer.createScan('9400111206206406260787'.repeat(3).slice(0, 64), {
    commandAgeMs: 31_000,
  });
  await page.getByText('Recording stops in').waitFor();
  await typeCode(page, '7'.repeat(65));
  await captureDesktop(page, 'recorder-limit');
});

test('Recorder with upload problems', async ({ warehouse, workstation, openRecorder }) => {
  const { page, context } = await openRecorder();
  await waitForReady(page);
  const recordRefusedClip = async (code, status, errorCode) => {
    const json = { code: errorCode, message: errorCode };
    await context.route('**/scans/*/video', (route) => route.fulfill({ status, json }));
    await typeCode(page, code);
    await pressStop(page);
  };
  await recordRefusedClip('JP4471902238', 413, 'video_too_large');
  await page.getByText('Not uploaded').waitFor();
  await recordRefusedClip('TH01428XKQ7M2A', 507, 'storage_full');
  await page.getByText("The server's storage is full").waitFor();
  await captureDesktop(page, 'recorder-upload-refused');

  await context.setOffline(true);
  await page.getByText("The server can't be reached").waitFor();
  await captureDesktop(page, 'recorder-offline');

  await context.setOffline(false);
  await warehouse.supervisor.http.post(`/workstations/${workstation.workstation.id}/token`);
  await page.getByText('This computer is no longer a workstation').waitFor();
  await captureDesktop(page, 'recorder-revoked');
});

test('Recorder that cannot record', async ({ openRecorder }) => {
  const { page, context } = await openRecorder({ permissions: [] });
  await page.getByText('The camera is blocked').waitFor();
  await typeCode(page, 'SPXVN048213577301');
  await page.getByText('No video for').waitFor();
  await captureDesktop(page, 'recorder-camera-blocked');

  await context.grantPermissions(['camera']);
  await waitForCamera(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/desktop/');
  await secondPage.getByText('The recorder is already open').waitFor();
  await captureDesktop(secondPage, 'recorder-other-tab');

  await secondPage.addInitScript(() => delete window.MediaStreamTrackProcessor);
  await secondPage.reload();
  await secondPage.getByText("This browser can't record").waitFor();
  await captureDesktop(secondPage, 'recorder-unsupported');
});
