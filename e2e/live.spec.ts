import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { expect } from './support/fixtures';
import { connectLive, getLiveTile, LABEL_CODE, test } from './support/live';

const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBinary).buffer } });

/** Decodes the barcode in the frame that the desktop is showing from the phone. */
async function readStreamedCode(desktopPage: Page): Promise<string | undefined> {
  const dataUrl = await getLiveTile(desktopPage)
    .locator('video')
    .evaluate((video: HTMLVideoElement) => {
      const canvas = document.createElement('canvas');
      canvas.width = video.videoWidth || 1;
      canvas.height = video.videoHeight || 1;
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return canvas.toDataURL();
    });
  const [barcode] = await readBarcodes(await (await fetch(dataUrl)).blob());
  return barcode?.text;
}

test('acceptance check 11: the desktop shows the stream from Connect until Disconnect', async ({
  phone,
  desktop,
}) => {
  await connectLive(phone.page);

  await expect(phone.page.getByText(/^(Good|Fair|Poor) quality · \d+p$/)).toBeVisible();
  await expect.poll(() => readStreamedCode(desktop.page)).toBe(LABEL_CODE);
  await phone.camera.showLabel('TH01428XKQ7M2A');
  await expect.poll(() => readStreamedCode(desktop.page)).toBe('TH01428XKQ7M2A');

  await phone.page.getByRole('button', { name: 'Disconnect' }).click();

  await expect(phone.page.getByRole('button', { name: 'Connect', exact: true })).toBeVisible();
  await expect(getLiveTile(desktop.page)).toBeHidden();
});

test('Live leaves a recording whole', async ({ packer, phone, desktop }) => {
  const scan = await packer.createScan('JP4471902238');
  await expect.poll(() => packer.getScan(scan.id)).toMatchObject({ status: 'recording' });

  await connectLive(phone.page);
  await expect.poll(() => readStreamedCode(desktop.page)).toBe(LABEL_CODE);
  await phone.page.getByRole('button', { name: 'Disconnect' }).click();
  await packer.stopScan(scan.id);

  await expect
    .poll(() => packer.getScan(scan.id))
    .toMatchObject({ status: 'saved', isPartial: false, videoState: 'available' });
});

test('an offline desktop is not reachable, and a retry connects once it is back', async ({
  phone,
  openRecorder,
}) => {
  await phone.page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(phone.page.getByText('Desktop not reachable')).toBeVisible();

  const desktop = await openRecorder();
  await expect(desktop.page.getByText('Connected', { exact: true })).toBeVisible();
  await phone.page.getByRole('button', { name: 'Try again' }).click();

  await expect.poll(() => readStreamedCode(desktop.page)).toBe(LABEL_CODE);
});

test('the desktop can end Live', async ({ phone, desktop }) => {
  await connectLive(phone.page);

  await desktop.page.getByRole('button', { name: 'End Live' }).click();

  await expect(phone.page.getByText('Live was closed on the desktop.')).toBeVisible();
});

test('losing the network fails Live at both ends', async ({ phone, desktop }) => {
  await connectLive(phone.page);

  await phone.context.setOffline(true);

  await expect(phone.page.getByText('Connection lost')).toBeVisible();
  await expect(getLiveTile(desktop.page)).toBeHidden();
});

test('closing the desktop fails Live on the phone', async ({ phone, desktop }) => {
  await connectLive(phone.page);

  await desktop.close();

  await expect(phone.page.getByText('Connection lost')).toBeVisible();
});

test('opening Scan ends Live, and the camera then reads the label', async ({
  packer,
  phone,
  desktop,
}) => {
  await connectLive(phone.page);

  await phone.page.getByRole('button', { name: 'Scan', exact: true }).click();

  await expect(phone.page.getByRole('alert').filter({ hasText: 'Live ended' })).toBeVisible();
  await expect(getLiveTile(desktop.page)).toBeHidden();
  await expect.poll(() => packer.listScans()).toMatchObject([{ code: LABEL_CODE }]);
});
