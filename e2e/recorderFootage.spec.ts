import { setTimeout as delay } from 'node:timers/promises';

import { pressStop, typeCode, waitForVideo } from './recorder/actions';
import { countFramesBetween, expect, test, waitForFrames } from './recorder/fixtures';
import { FRAME_RATE, readPreviewCounter, readVideoCounters } from './recorder/frameCounter';

/** Allows for the preview's lag and a request's travel time. */
const TOLERANCE_FRAMES = FRAME_RATE;
const PARCEL_FRAMES = 6 * FRAME_RATE;
/** The length of the clip under test, which outlasts the start of timer throttling. */
const MINIMIZED_PACKING_MS = 8000;

/** Returns the frames on the preview just before and just after `action`. */
async function bracketAction(page, action) {
  const before = await readPreviewCounter(page);
  await action();
  return { before, after: await readPreviewCounter(page) };
}

/** The clip starts 3 to 4 s before `start` and ends at `end`. */
function expectFootage(counters, start, end) {
  const [first, last] = [counters[0], counters.at(-1)];
  expect(countFramesBetween(first, start.after)).toBeGreaterThan(3 * FRAME_RATE - TOLERANCE_FRAMES);
  expect(countFramesBetween(first, start.before)).toBeLessThan(4 * FRAME_RATE + TOLERANCE_FRAMES);
  expect(countFramesBetween(last, end.before)).toBeLessThan(TOLERANCE_FRAMES);
  expect(countFramesBetween(end.after, last)).toBeLessThan(TOLERANCE_FRAMES);
}

/**
 * The later clip starts with exactly the frames that end the earlier one, so none is lost between
 * them. This holds also when a camera without CPU time skips frames, since both then lack them.
 */
function expectOverlap(earlierCounters, laterCounters) {
  expect(earlierCounters).toContain(laterCounters[0]);
  const overlap = earlierCounters.slice(earlierCounters.lastIndexOf(laterCounters[0]));
  expect(laterCounters.slice(0, overlap.length)).toEqual(overlap);
}

async function readClip(packer, code) {
  return readVideoCounters((await waitForVideo(packer, code)).videoUrl);
}

test('two scans queued offline each get the footage of their own parcel', async ({
  recorder: { page, packer },
  openPhone,
}) => {
  const phone = await openPhone({ user: packer, route: '/scan', permissions: [] });
  const scanOnPhone = async (code) => {
    await phone.page.getByRole('button', { name: 'Type a code' }).click();
    await phone.page.getByLabel('Code on the label').fill(code);
    const send = phone.page.getByRole('button', { name: 'Send' });
    await send.hover();
    return bracketAction(page, () => send.click());
  };
  await phone.page.getByRole('button', { name: 'Type a code' }).waitFor();
  await phone.context.setOffline(true);
  await waitForFrames(page, 4 * FRAME_RATE);
  const firstScan = await scanOnPhone('SPXVN048213577301');
  await waitForFrames(page, PARCEL_FRAMES);
  const secondScan = await scanOnPhone('TH01428XKQ7M2A');
  await waitForFrames(page, PARCEL_FRAMES);
  const stop = await bracketAction(page, () => pressStop(phone.page));
  await waitForFrames(page, 3 * FRAME_RATE);
  expect(await packer.listScans()).toEqual([]);

  await phone.context.setOffline(false);

  const firstClip = await readClip(packer, 'SPXVN048213577301');
  const secondClip = await readClip(packer, 'TH01428XKQ7M2A');
  expectFootage(firstClip, firstScan, secondScan);
  expectFootage(secondClip, secondScan, stop);
  expectOverlap(firstClip, secondClip);
});

test('a late scan gets its footage without interrupting a newer recording', async ({
  recorder: { page, packer },
}) => {
  await waitForFrames(page, 4 * FRAME_RATE);
  let lateScannedAt = 0;
  const lateScan = await bracketAction(page, () => (lateScannedAt = Date.now()));
  await waitForFrames(page, 2 * FRAME_RATE);
  const newerScan = await bracketAction(page, () => typeCode(page, 'NEWER-PARCEL'));
  await waitForFrames(page, 2 * FRAME_RATE);

  await packer.createScan('LATE-PARCEL', { commandAgeMs: Date.now() - lateScannedAt });

  expectFootage(await readClip(packer, 'LATE-PARCEL'), lateScan, newerScan);
  await expect(page.getByRole('region', { name: 'Recording' })).toContainText('NEWER-PARCEL');
});

test('two scan commands 50 ms apart are both saved with a playable video', async ({
  recorder: { page, packer },
}) => {
  await waitForFrames(page, 2 * FRAME_RATE);

  const [, second] = await Promise.all([
    packer.createScan('FIRST-PARCEL', { commandAgeMs: 50 }),
    packer.createScan('SECOND-PARCEL'),
  ]);
  await packer.stopScan(second.id);
  await packer.stopScan((await packer.listScans({ q: 'FIRST-PARCEL' }))[0].id);

  for (const code of ['FIRST-PARCEL', 'SECOND-PARCEL']) {
    const scan = await waitForVideo(packer, code);
    expect(scan).toMatchObject({ status: 'saved', isPartial: false });
    expect((await readVideoCounters(scan.videoUrl)).length).toBeGreaterThan(FRAME_RATE);
  }
});

test('recording continues while the window is minimized', async ({
  recorder: { browser, packer },
}) => {
  await browser.runMinimized(async () => {
    await packer.createScan('FIRST-PARCEL');
    await delay(MINIMIZED_PACKING_MS);
    await packer.stopScan((await packer.createScan('SECOND-PARCEL')).id);
    await waitForVideo(packer, 'SECOND-PARCEL');
  });

  const clips = [await readClip(packer, 'FIRST-PARCEL'), await readClip(packer, 'SECOND-PARCEL')];
  expect(clips[0].length).toBeGreaterThan(6 * FRAME_RATE);
  expectOverlap(clips[0], clips[1]);
});

test('a clip that was recording when the browser was killed is saved after a restart', async ({
  recorder,
}) => {
  const { packer } = recorder;
  await recorder.browser.waitForStoredSetup();
  await packer.createScan('SPXVN048213577301');
  await waitForFrames(recorder.page, 3 * FRAME_RATE);
  const lastCounter = await readPreviewCounter(recorder.page);

  await recorder.restart();

  const scan = await waitForVideo(packer, 'SPXVN048213577301');
  expect(scan).toMatchObject({ status: 'saved', isPartial: true });
  const counters = await readVideoCounters(scan.videoUrl);
  expect(countFramesBetween(counters.at(-1), lastCounter)).toBeLessThanOrEqual(2 * FRAME_RATE);
});
