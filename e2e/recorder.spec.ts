import {
  pressStop,
  submitSupervisorSignIn,
  typeCode,
  waitForCamera,
  waitForReady,
  waitForVideo,
} from './recorder/actions';
import { runFfmpeg } from './recorder/frameCounter';
import { expect, test } from './support/fixtures';

const SHIFT_MODIFIER = 8;
/** Where the name is drawn in a 720p frame. */
const NAME_AREA = { x: 28, y: 658, width: 80, height: 48 };

/** Sends the physical keys of `code`, 5 ms apart, as a layout that types `keys` reports them. */
async function sendScannerKeys(page, code, keys = [...code]) {
  const session = await page.context().newCDPSession(page);
  const presses = [...code].map((character, index) => ({
    code: { '-': 'Minus' }[character] ?? (/\d/.test(character) ? 'Digit' : 'Key') + character,
    modifiers: /[A-Z]/.test(character) ? SHIFT_MODIFIER : 0,
    key: keys[index],
    text: keys[index] === 'Process' ? undefined : keys[index],
  }));
  const enter = { code: 'Enter', key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 };
  const startedAt = Date.now();
  for (const [index, press] of [...presses, enter].entries()) {
    const timestamp = (startedAt + index * 5) / 1000;
    await session.send('Input.dispatchKeyEvent', { type: 'keyDown', timestamp, ...press });
  }
}

test('set-up creates the workstation and ends the session of the supervisor', async ({
  warehouse,
  openDesktop,
}) => {
  const { page } = await openDesktop();
  const loginResponse = page.waitForResponse('**/auth/login');
  await submitSupervisorSignIn(page, warehouse.logins.supervisor);
  const { token } = await (await loginResponse).json();

  await page.getByLabel('Workstation name').fill('Returns bench');
  await page.getByRole('button', { name: 'Finish set-up' }).click();

  await waitForReady(page);
  await expect(page.getByRole('heading', { name: 'Returns bench' })).toBeVisible();
  const headers = { Authorization: `Bearer ${token}` };
  expect((await page.request.get('/session', { headers })).status()).toBe(401);
});

test('a packer cannot set up a workstation', async ({ warehouse, openDesktop }) => {
  const { page } = await openDesktop();

  await submitSupervisorSignIn(page, warehouse.logins.packer);

  await expect(page.getByRole('alert')).toContainText('Only a supervisor can sign in here.');
});

test('a used check-in code is replaced, and the packer is shown', async ({
  warehouse,
  openRecorder,
}) => {
  const { page } = await openRecorder();
  const code = await page.getByTestId('check-in-code').innerText();
  const packer = await warehouse.signIn('packer');

  await packer.http.post('/pairings', { code, deviceId: packer.deviceId });

  await expect(page.getByTestId('check-in-code')).not.toHaveText(code);
  await expect(page.getByText('Linh Tran is checked in')).toBeVisible();
});

test('a USB scanner gives the right code under any layout or input method', async ({
  openRecorder,
}) => {
  const { page } = await openRecorder();
  await waitForCamera(page);
  const field = page.getByLabel('Scan or type a code');
  const cases = [
    { code: 'SPXVN04', keys: [...'ฆญ)ฮ์จภ'], focus: page.getByRole('button', { name: 'Settings' }) },
    { code: 'GYAW12DD', keys: Array(8).fill('Process'), focus: field },
    { code: 'SPXVN04', keys: [...'ှဏဌဠည၀၄'], focus: field },
    { code: 'RE1234', keys: [...'RE1234'], focus: page.getByLabel('Command for scans') },
  ];

  for (const { code, keys, focus } of cases) {
    await focus.focus();
    await sendScannerKeys(page, code, keys);

    await expect(page.getByRole('region', { name: 'Recording' })).toContainText(
      new RegExp(`\\d${code}(Duplicate)?New packing`),
    );
    await expect(field).toBeEmpty();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('the printed barcodes choose the command type and stop the recording', async ({
  warehouse,
  openRecorder,
}) => {
  const { page } = await openRecorder();
  await waitForReady(page);

  for (const code of ['PACKREEL-RETURN', 'JP4471902238', 'PACKREEL-STOP']) {
    await sendScannerKeys(page, code);
  }

  const scan = await waitForVideo(warehouse.supervisor, 'JP4471902238');
  expect(scan).toMatchObject({ commandType: 'return_goods', source: 'desktop', status: 'saved' });
  await expect(page.getByRole('listitem')).toContainText('Saved');
});

test('an uploaded video is deleted from the PC', async ({ openRecorder }) => {
  const { page } = await openRecorder();
  await waitForReady(page);
  const listClipFiles = () =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      return Array.fromAsync((await root.getDirectoryHandle('clips', { create: true })).keys());
    });
  await typeCode(page, 'JP4471902238');
  await expect.poll(listClipFiles).toHaveLength(1);

  await pressStop(page);

  await expect(page.getByRole('listitem')).toContainText('Saved');
  await expect.poll(listClipFiles).toEqual([]);
});

for (const [script, name] of [
  ['Thai', 'โต๊ะแพ็คสินค้า'],
  ['Burmese', 'ထုပ်ပိုးစားပွဲ'],
]) {
  test(`a ${script} workstation name is drawn correctly from frame 0`, async ({
    warehouse,
    openDesktop,
  }) => {
    const { account } = await warehouse.supervisor.getSession();
    const workstation = await warehouse.createWorkstation(name);
    const { page } = await openDesktop({ installation: { ...workstation, account } });
    await typeCode(page, 'JP4471902238');
    await waitForCamera(page);
    await pressStop(page);
    const { videoUrl } = await waitForVideo(warehouse.supervisor, 'JP4471902238');

    const { x, y, width, height } = NAME_AREA;
    const pixels = await runFfmpeg([
      ...['-i', videoUrl, '-frames:v', '1', '-vf', `crop=${width}:${height}:${x}:${y}`],
      ...['-pix_fmt', 'gray', '-f', 'rawvideo', 'pipe:'],
    ]);

    // The reference is the same name in the fonts that the page's heading has loaded.
    const expectedPixels = await page.evaluate(
      async ({ name, width, height }) => {
        await document.fonts.ready;
        const context = new OffscreenCanvas(width, height).getContext('2d');
        context.font = `600 24px ${getComputedStyle(document.body).fontFamily}`;
        context.textBaseline = 'middle';
        context.fillText(name, 0, height / 2);
        return [...context.getImageData(0, 0, width, height).data].filter((_, at) => at % 4 === 3);
      },
      { name, width, height },
    );
    const inkCount = expectedPixels.filter((level) => level > 128).length;
    const wrongCount = expectedPixels.filter(
      (level, at) => Math.abs(level - pixels[at]) > 128,
    ).length;
    expect(wrongCount / inkCount).toBeLessThan(0.05);
  });
}

test('the maximum length is announced, and Continue keeps the clip recording', async ({
  warehouse,
  workstation,
  openRecorder,
}) => {
  const packer = await (await warehouse.signIn('packer')).pair(workstation);
  await warehouse.supervisor.http.patch('/account', { maxClipLengthSec: 60 });
  const { page } = await openRecorder();
  await waitForReady(page);
  await packer.createScan('JP4471902238', { commandAgeMs: 31_000 });
  await expect(page.getByText('Recording stops in')).toBeVisible();

  await page.getByRole('button', { name: 'Continue recording' }).click();

  await expect(page.getByText('Recording stops in')).toBeHidden();
  await expect(page.getByRole('region', { name: 'Recording' })).toContainText('JP4471902238');
});
