import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from './support/fixtures';
import {
  createShareLink,
  downloadFile,
  probeMedia,
  revokeShareLink,
  SEARCH_ROUTE,
  signInToSearch,
  waitUntilPlaying,
} from './support/videoSearch';

const CODE = 'SPXVN048213577301';

function encodeVideo(directory: string, durationSec: number, ...options: string[]): Buffer {
  const outputPath = path.join(directory, 'clip.mp4');
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-f', 'lavfi', '-i', `testsrc2=640x360:15:${durationSec}`],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '15', ...options, outputPath],
  ]);
  return readFileSync(outputPath);
}

test("a supervisor answers a claim from the last six digits of the parcel's code", async ({
  warehouse,
  connectFakeRecorder,
  createTemporaryDirectory,
  openDesktop,
  browser,
}) => {
  // Padded to a constant 4 Mbit/s, so the original breaks both of the marketplace's limits.
  const constantRate = ['-b:v', '4M', '-maxrate', '4M', '-bufsize', '4M', '-x264opts', 'filler'];
  const original = encodeVideo(await createTemporaryDirectory(), 75, ...constantRate);
  expect(original.length).toBeGreaterThan(30_000_000);
  const recorder = await connectFakeRecorder({ video: original });
  await recorder.scanCode(CODE);
  await recorder.stopRecording();
  await recorder.scanCode('JP4471902238');
  const { page } = await openDesktop({ route: SEARCH_ROUTE });
  await signInToSearch(page, warehouse.logins.supervisor);

  await test.step('the digits lead to a playing video', async () => {
    await page.getByLabel('Search by code').fill('577301');

    await expect(page.getByRole('heading', { name: '1 scan' })).toBeVisible();
    await waitUntilPlaying(page.getByLabel(`Video of ${CODE}`));
  });

  await test.step('the marketplace copy is H.264 within 30 MB and one minute', async () => {
    await page.getByRole('button', { name: 'Export for a marketplace' }).click();
    await page.getByRole('slider', { name: 'End' }).fill('70');
    const file = await downloadFile(page.getByRole('button', { name: 'Export 1:00 clip' }));

    const { codec, durationSec, sizeBytes } = probeMedia(file.path);
    expect([codec, durationSec]).toEqual(['h264', 60]);
    expect(sizeBytes).toBeLessThanOrEqual(30_000_000);
    expect(file.name).toMatch(/^SPXVN048213577301_\d{4}-\d\d-\d\d_\d{4}_10s-70s\.mp4$/);
  });

  const visitor = await browser.newPage();

  await test.step('the share link plays for someone who is signed out', async () => {
    await visitor.goto(await createShareLink(page));

    await expect(visitor.getByRole('heading')).toContainText(CODE);
    await expect(visitor.getByText(hash('sha256', original))).toBeVisible();
    await expect(visitor.locator('meta[name=robots]')).toHaveAttribute('content', /noindex/);
    await visitor.locator('video').press('Space');
    await waitUntilPlaying(visitor.locator('video'));
  });

  await test.step('the link stops working once it is turned off', async () => {
    await revokeShareLink(page);
    await visitor.reload();

    await expect(visitor.getByText('This link was turned off')).toBeVisible();
    await visitor.close();
  });
});

test('a scanned return is shown beside its packing video, and can be saved and held', async ({
  warehouse,
  connectFakeRecorder,
  createTemporaryDirectory,
  openDesktop,
}) => {
  const original = encodeVideo(await createTemporaryDirectory(), 6);
  const recorder = await connectFakeRecorder({ video: original });
  for (const commandType of ['new_packing', 'return_goods'] as const) {
    await recorder.scanCode(CODE, commandType);
    await recorder.stopRecording();
  }
  const { page } = await openDesktop({ route: SEARCH_ROUTE });
  await signInToSearch(page, warehouse.logins.supervisor);

  await test.step('a USB scan finds the parcel whatever the filter was', async () => {
    await page.getByRole('button', { name: 'No video' }).click();
    await expect(page.getByText('No scans match these filters')).toBeVisible();
    await page.keyboard.type(`${CODE}\n`);

    await expect(page.getByRole('figure')).toHaveText([/^New packing/, /^Return goods/]);
  });

  const returnVideo = page.getByRole('group', { name: 'Return goods' });

  await test.step('the copy, the original, a frame and the list download', async () => {
    const copy = await downloadFile(returnVideo.getByRole('button', { name: 'Save video' }));
    const untouched = await downloadFile(returnVideo.getByRole('link', { name: 'Original' }));
    const frame = await downloadFile(returnVideo.getByRole('button', { name: 'Save this frame' }));
    const list = await downloadFile(page.getByRole('button', { name: 'Export Excel file' }));

    expect(probeMedia(copy.path)).toMatchObject({
      codec: 'h264',
      durationSec: expect.closeTo(6, 0),
    });
    expect(readFileSync(untouched.path).equals(original)).toBe(true);
    expect(probeMedia(frame.path).codec).toBe('mjpeg');
    expect(list.name).toMatch(/^Packreel_[\d-]+\.xlsx$/);
  });

  await test.step('a hold keeps its note as text, also after a reload', async () => {
    await returnVideo.getByRole('button', { name: 'Hold video' }).click();
    await page.getByLabel('Note').fill('<b>Claim 4471</b>');
    await page.getByRole('dialog').getByRole('button', { name: 'Hold video' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.reload();

    await expect(page.getByText('<b>Claim 4471</b>')).toBeVisible();
  });

  await test.step('signing out leaves no token in the browser', async () => {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.reload();

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
