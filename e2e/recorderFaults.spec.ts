import {
  pressStop,
  takeOverWorkstation,
  typeCode,
  waitForCamera,
  waitForReady,
  waitForVideo,
} from './recorder/actions';
import { expect, test, waitForFrames } from './recorder/fixtures';
import { FRAME_RATE, readVideoCounters } from './recorder/frameCounter';

async function getFault(packer) {
  return (await packer.getSession()).pairing.workstation.fault;
}

test('a frozen camera alarms the desktop and the phone, keeps the partial video and reopens', async ({
  recorder: { browser, page, packer },
  openPhone,
}) => {
  const phone = await openPhone({ user: packer });
  await packer.createScan('SPXVN048213577301');
  await waitForFrames(page, 2 * FRAME_RATE);

  await browser.signalCamera('SIGSTOP');

  await expect(page.getByRole('heading', { name: 'The camera has frozen' })).toBeVisible();
  await expect(phone.page.getByText('Desktop camera has frozen')).toBeVisible();
  const scan = await waitForVideo(packer, 'SPXVN048213577301');
  expect(scan).toMatchObject({ status: 'saved', isPartial: true });
  await browser.signalCamera('SIGCONT');
  await waitForCamera(page);
  await expect(phone.page.getByText('Desktop camera has frozen')).toBeHidden();
});

test('an unplugged camera keeps the partial video, and the next scan records', async ({
  recorder: { browser, page, packer },
}) => {
  await packer.createScan('FIRST-PARCEL');
  await waitForFrames(page, 2 * FRAME_RATE);

  await browser.signalCamera('SIGKILL');

  const scan = await waitForVideo(packer, 'FIRST-PARCEL');
  expect(scan.isPartial).toBe(true);
  expect((await readVideoCounters(scan.videoUrl)).length).toBeGreaterThan(FRAME_RATE);
  await expect(page.getByText('The video of FIRST-PARCEL is incomplete')).toBeVisible();
  await waitForCamera(page);
  await typeCode(page, 'SECOND-PARCEL');
  await pressStop(page);
  expect((await waitForVideo(packer, 'SECOND-PARCEL')).isPartial).toBe(false);
});

test('a blocked camera is reported, and a scan fails with that reason', async ({
  warehouse,
  workstation,
  openRecorder,
}) => {
  const packer = await (await warehouse.signIn('packer')).pair(workstation);
  const { page } = await openRecorder({ permissions: [] });
  await expect(page.getByRole('heading', { name: 'The camera is blocked' })).toBeVisible();
  await expect.poll(() => getFault(packer)).toBe('camera_denied');

  const { id } = await packer.createScan('SPXVN048213577301');

  await expect
    .poll(async () => (await packer.getScan(id)).failureReason)
    .toBe('camera_unavailable');
  await expect(page.getByText('No video for SPXVN048213577301')).toBeVisible();
});

test('a browser that cannot record says so, on the desktop and to the phones', async ({
  warehouse,
  workstation,
  openRecorder,
}) => {
  const packer = await (await warehouse.signIn('packer')).pair(workstation);
  const { page } = await openRecorder();
  await page.addInitScript(() => delete window.MediaStreamTrackProcessor);

  await page.reload();

  await expect(page.getByRole('heading', { name: "This browser can't record" })).toBeVisible();
  await expect.poll(() => getFault(packer)).toBe('unsupported_browser');
});

test('a full disk keeps the partial video and reports low storage', async ({
  server,
  recorder: { page, packer },
}) => {
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await packer.createScan('SPXVN048213577301');
  await waitForFrames(page, FRAME_RATE);

  await setQuota(1);

  await expect(page.getByText("This computer's storage is almost full")).toBeVisible();
  await expect.poll(() => getFault(packer)).toBe('storage_low');
  await setQuota(undefined);
  expect((await waitForVideo(packer, 'SPXVN048213577301')).isPartial).toBe(true);
});

test('the recorder starts and records with the server down, and syncs later', async ({
  server,
  recorder: { page, packer },
}) => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.processes.api.stop();
  try {
    await page.reload();
    await waitForCamera(page);
    await typeCode(page, 'SPXVN048213577301');
    await pressStop(page);
    await expect(page.getByRole('listitem')).toContainText('Waiting to upload');
    await page.reload();
  } finally {
    server.processes.api.start();
    await server.waitUntilHealthy();
  }

  const scan = await waitForVideo(packer, 'SPXVN048213577301');
  expect(scan).toMatchObject({ status: 'saved', source: 'desktop', isPartial: false });
});

test('a revoked recorder keeps its clips, which upload after it is set up again', async ({
  warehouse,
  workstation,
  recorder: { page, packer },
}) => {
  await warehouse.supervisor.http.post(`/workstations/${workstation.workstation.id}/token`);
  await expect(page.getByText('This computer is no longer a workstation')).toBeVisible();
  await typeCode(page, 'SPXVN048213577301');
  await pressStop(page);
  await expect(page.getByRole('listitem')).toContainText('Waiting to upload');

  await page.getByRole('link', { name: 'Set up again' }).click();
  await takeOverWorkstation(page, warehouse.logins.supervisor, 'Packing desk 3');

  expect((await waitForVideo(packer, 'SPXVN048213577301')).status).toBe('saved');
});

test('a second tab waits, and takes over when the first one closes', async ({ openRecorder }) => {
  const { page, context } = await openRecorder();
  await waitForReady(page);
  const secondPage = await context.newPage();

  await secondPage.goto('/desktop/');

  await expect(secondPage.getByText('The recorder is already open')).toBeVisible();
  await page.close();
  await expect(secondPage.getByRole('heading', { name: 'Ready to record' })).toBeVisible();
});

test('an address without HTTPS is refused before anyone signs in', async ({
  server,
  openDesktop,
}) => {
  const { page } = await openDesktop({
    args: ['--host-resolver-rules=MAP packreel.test 127.0.0.1'],
    baseURL: server.url.replace('localhost', 'packreel.test'),
  });

  await expect(page.getByText("This address can't use the camera")).toBeVisible();
});
