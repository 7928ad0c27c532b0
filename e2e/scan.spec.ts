import type { ApiUser } from '../dev/stack/Warehouse';
import { test as base, expect } from './support/fixtures';
import { getPlayedTones, openScan, typeCode } from './support/scanning';

const CODE = 'SPXVN048213577301';
const DAY_MS = 24 * 60 * 60 * 1000;

const test = base.extend<{ user: ApiUser }>({
  user: async ({ warehouse, workstation }, provide) => {
    await provide(await (await warehouse.signIn('packer')).pair(workstation));
  },
});

/** Returns "code status" for each stored scan, oldest first. */
async function listStatuses(user: ApiUser): Promise<string[]> {
  return (await user.listScans()).map(({ code, status }) => `${code} ${status}`).reverse();
}

test('acceptance check 3: a fresh code shows Sent, then Recording, and is listed in Orders', async ({
  user,
  connectFakeRecorder,
  openPhone,
}) => {
  await connectFakeRecorder({ acknowledgementDelayMs: 2000 });
  const { page, camera } = await openPhone({ user });
  await openScan(page);

  await camera.showLabel(CODE);

  await expect(page.getByTestId('scan-panel')).toContainText('Sent');
  await expect(page.getByTestId('scan-panel')).toContainText('Recording', { timeout: 10_000 });
  expect(await getPlayedTones(page)).toEqual(['new_order']);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('button', { name: new RegExp(`^${CODE}`) })).toContainText(
    'Recording',
  );
});

test("acceptance check 4: yesterday's code is a duplicate that links the first scan", async ({
  user,
  connectFakeRecorder,
  openPhone,
}) => {
  await connectFakeRecorder();
  const firstScan = await user.createScan(CODE, { commandAgeMs: DAY_MS });
  const { page, camera } = await openPhone({ user });
  await openScan(page);

  await camera.showLabel(CODE);

  await expect(page.getByTestId('scan-panel')).toContainText(
    /Duplicate.*Recording.*First scanned yesterday/,
  );
  expect(await getPlayedTones(page)).toEqual(['duplicate']);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('recording-card').click();
  await page.getByRole('button', { name: /Yesterday/ }).click();
  await expect(page).toHaveURL(`/order/${firstScan.id}`);
});

test('acceptance check 5: a packed code scanned with Refund is not a duplicate', async ({
  user,
  connectFakeRecorder,
  openPhone,
}) => {
  await connectFakeRecorder();
  await user.createScan(CODE, { commandAgeMs: DAY_MS });
  const { page, camera } = await openPhone({ user });
  await openScan(page, 'Refund');

  await camera.showLabel(CODE);

  await expect(page.getByTestId('scan-panel').getByRole('heading')).toHaveText('Recording');
  expect(await user.listScans({ type: 'refund' })).toMatchObject([{ isDuplicate: false }]);
});

test('acceptance check 6: Stop recording gives stopped, then saved with a duration', async ({
  user,
  connectFakeRecorder,
  openPhone,
}) => {
  const recorder = await connectFakeRecorder();
  const scan = await user.createScan(CODE);
  const { page } = await openPhone({ user });
  const card = page.getByTestId('recording-card');
  await expect(card).toContainText('Recording');
  recorder.options.isSilent = true;

  await page.getByRole('button', { name: 'Stop recording' }).click();

  await expect(card).toContainText('Stopped');
  // The server delivers the Stop again until the recorder answers.
  recorder.options.isSilent = false;
  await expect(card).toContainText(/Saved \d:\d\d/);
  expect((await user.getScan(scan.id)).status).toBe('saved');
});

test('acceptance check 7: a scan fails when the desktop is offline', async ({
  user,
  openPhone,
}) => {
  const { page, camera } = await openPhone({ user });
  await expect(page.getByText('Desktop is offline')).toBeVisible();
  await openScan(page);

  await camera.showLabel(CODE);

  await expect(page.getByTestId('scan-panel')).toContainText('Sent');
  await expect(page.getByTestId('scan-panel')).toContainText(/Failed.*Desktop did not respond/);
  await expect.poll(() => listStatuses(user)).toEqual([`${CODE} failed`]);
  expect(await getPlayedTones(page)).toEqual(['new_order', 'error']);
});

test('acceptance check 8: two scans in airplane mode are sent in order on reconnection', async ({
  user,
  connectFakeRecorder,
  openPhone,
}) => {
  const recorder = await connectFakeRecorder();
  const { page, context, camera } = await openPhone({ user });
  await openScan(page, 'Refund');
  // A first read loads the preview's barcode decoder, which is built in on a phone.
  await camera.showLabel('https://example.com/a/1', 'QRCode');
  await expect(page.getByRole('button', { name: 'Use this code' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('No connection').last()).toBeVisible();

  await camera.showLabel('PARCEL0001');
  await expect(page.getByTestId('scan-panel')).toContainText('QueuedPARCEL0001');
  await camera.showLabel('PARCEL0002');
  await expect(page.getByTestId('scan-panel')).toContainText('QueuedPARCEL0002');
  await context.setOffline(false);

  await expect(page.getByTestId('scan-panel')).toContainText(/Recording.*PARCEL0002/);
  await expect.poll(() => listStatuses(user)).toEqual(['PARCEL0001 saved', 'PARCEL0002 recording']);
  expect([...new Set(recorder.commands.map(({ code }) => code))]).toEqual([
    'PARCEL0001',
    'PARCEL0002',
  ]);
});

test('acceptance check 12: a denied camera shows an explanation and a settings button', async ({
  user,
  openPhone,
}) => {
  const { page } = await openPhone({ user, permissions: [] });
  await openScan(page);

  await page.getByRole('button', { name: 'Open settings' }).click();

  await expect(page.getByRole('heading', { name: 'Camera is off for Packreel' })).toBeVisible();
  expect(await page.evaluate(() => window.devServices.systemSettings.openCount)).toBe(1);
});

test('each of the five barcode formats is read through the camera', async ({
  user,
  connectFakeRecorder,
  openPhone,
}) => {
  await connectFakeRecorder();
  const { page, camera } = await openPhone({ user });
  await openScan(page);
  const labels = [
    ['0036000291452', 'EAN13'],
    ['JD123456789012-1-2-', 'Code128'],
    ['GYK8R4NT', 'Code39'],
    ['TH01428XKQ7M2A', 'QRCode'],
    ['S1.A1.1737345', 'DataMatrix'],
  ] as const;

  for (const [code, format] of labels) {
    await camera.showLabel(code, format);
    await expect(page.getByTestId('scan-panel')).toContainText(code);
  }

  await expect
    .poll(async () => (await user.listScans()).map(({ code }) => code).reverse())
    .toEqual(labels.map(([code]) => code));
});

test('a typed spelling of a scanned code is a duplicate', async ({
  user,
  connectFakeRecorder,
  openPhone,
}) => {
  await connectFakeRecorder();
  await user.createScan(CODE);
  const { page } = await openPhone({ user });
  await openScan(page);

  await typeCode(page, ' spxvn 0482 1357 7301 ');

  await expect(page.getByTestId('scan-panel').getByRole('heading')).toHaveText('Duplicate');
});

test('a phone whose clock is 6 minutes slow records, and shows the right elapsed time', async ({
  user,
  connectFakeRecorder,
  openPhone,
}) => {
  await connectFakeRecorder();
  const { page } = await openPhone({ user });
  await page.clock.setSystemTime(Date.now() - 360_000);
  await page.reload();
  await openScan(page);

  await typeCode(page, CODE);

  await expect(page.getByTestId('scan-panel')).toContainText(/Recording0:0[1-9]/);
});
