import { expect, test } from '../support/fixtures';
import { openScan, typeCode } from '../support/scanning';
import { capturePhone } from './capture';

const CODE = 'SPXVN048213577301';
const LONG_CODE = '420787459400111206206406260787JD0146000082345678901234567890ABCD';

test('Home', async ({ warehouse, workstation, connectFakeRecorder, openPhone }) => {
  const user = await (await warehouse.signIn('packer')).pair(workstation);
  const { page, context } = await openPhone({ user });
  await expect(page.getByText(/^Connected/)).toBeVisible();
  await capturePhone(page, 'home-desktop-offline');

  const recorder = await connectFakeRecorder();
  await expect(page.getByText('Desktop is offline')).toBeHidden();
  await capturePhone(page, 'home-idle');

  await user.createScan('851204467719', { commandType: 'return_goods' });
  await user.createScan(CODE);
  await expect(page.getByTestId('recording-card')).toContainText(new RegExp(`Recording.*${CODE}`));
  await capturePhone(page, 'home-recording');

  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByTestId('recording-card')).toContainText('Saved');
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await capturePhone(page, 'home-nothing-to-stop');
  await page.getByText('Nothing is recording.').click();

  await openScan(page, 'Handoff to Shipping');
  await context.setOffline(true);
  await typeCode(page, 'TH01428XKQ7M2A');
  await typeCode(page, 'GYK8R4NT');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('2 scans queued')).toBeVisible();
  await capturePhone(page, 'home-queued');

  await context.setOffline(false);
  await expect(page.getByTestId('recording-card')).toContainText(/Recording.*GYK8R4NT/);
  const [scan] = await user.listScans();
  await recorder.setFault('camera_frozen');
  await recorder.reportStatus({ eventId: scan!.id, status: 'failed', error: 'camera_unavailable' });
  await expect(page.getByTestId('notice')).toBeVisible();
  await capturePhone(page, 'home-failure');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await capturePhone(page, 'failure-on-another-screen');
});

test('Scan', async ({ warehouse, workstation, connectFakeRecorder, openPhone }) => {
  const recorder = await connectFakeRecorder({ isSilent: true });
  const user = await (await warehouse.signIn('packer')).pair(workstation);
  const { page, context, camera } = await openPhone({ user });
  const panel = page.getByTestId('scan-panel');
  await openScan(page);
  await capturePhone(page, 'scan-ready');

  await camera.showLabel(CODE);
  await expect(panel).toContainText('Sent');
  await capturePhone(page, 'scan-sent');
  await expect(panel).toContainText('Failed');
  await capturePhone(page, 'scan-failed');

  recorder.options.isSilent = false;
  await camera.showLabel('TH01428XKQ7M2A');
  await expect(panel).toContainText('Recording');
  await capturePhone(page, 'scan-earlier-failure');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await capturePhone(page, 'scan-recording');

  await camera.showLabel('4006381333931', 'EAN13');
  await expect(page.getByRole('button', { name: 'Use this code' })).toBeVisible();
  await capturePhone(page, 'scan-offer');

  await camera.showLabel('TH01428XKQ7M2A');
  await expect(panel).toContainText(/Duplicate.*Recording/);
  await capturePhone(page, 'scan-duplicate');

  await typeCode(page, LONG_CODE);
  await expect(panel).toContainText(LONG_CODE);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(panel).toContainText('Saved');
  await capturePhone(page, 'scan-saved-long-code');

  await page.getByRole('button', { name: 'New packing, change' }).click();
  await capturePhone(page, 'scan-command-types');
  await page.getByRole('radio', { name: 'Handoff to Shipping' }).click();
  await camera.showLabel('JP4471902238');
  await expect(panel).toContainText('No packing scan');
  await capturePhone(page, 'scan-handoff');

  await context.setOffline(true);
  await camera.showLabel('LEXST0098812');
  await expect(panel).toContainText('Queued');
  await capturePhone(page, 'scan-queued');

  await typeCode(page, `${LONG_CODE}7`);
  await expect(page.getByText('This code is too long.')).toBeVisible();
  await capturePhone(page, 'scan-typed-code');
});

test('Scan without camera access', async ({
  warehouse,
  workstation,
  connectFakeRecorder,
  openPhone,
}) => {
  await connectFakeRecorder();
  const user = await (await warehouse.signIn('packer')).pair(workstation);
  const { page, context } = await openPhone({ user, permissions: [] });
  await openScan(page);
  await capturePhone(page, 'scan-camera-denied');

  await typeCode(page, CODE);
  await expect(page.getByTestId('scan-panel')).toContainText('Recording');
  await capturePhone(page, 'scan-camera-denied-recording');

  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByTestId('scan-panel')).toContainText('Saved');
  await context.clearPermissions();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Allow camera' })).toBeVisible();
  await capturePhone(page, 'scan-camera-askable');
});
