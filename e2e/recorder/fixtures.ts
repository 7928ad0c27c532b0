import type { Page } from '@playwright/test';
import path from 'node:path';

import type { ApiUser } from '../../dev/stack/Warehouse';
import { waitUntil } from '../../dev/stack/waitUntil';
import { test as base } from '../support/fixtures';
import { takeOverWorkstation, waitForReady } from './actions';
import { getFrameDistance, readPreviewCounter, writeCounterVideo } from './frameCounter';
import { UnmanagedBrowser } from './UnmanagedBrowser';

/** Small, so that encoding keeps up on a slow machine. */
export const COUNTER_FORMAT = { width: 320, height: 180, frameCount: 1024 };

interface CounterRecorder {
  browser: UnmanagedBrowser;
  page: Page;
  /** A packer who is checked in at the workstation. */
  packer: ApiUser;
  /** Kills the browser and starts it again. */
  restart: () => Promise<void>;
}

export const test = base.extend<{ recorder: CounterRecorder }>({
  /** The real recorder, filming the frame counter. */
  recorder: async ({ server, warehouse, workstation, createTemporaryDirectory }, provide) => {
    const directory = await createTemporaryDirectory();
    const cameraPath = path.join(directory, 'counter.y4m');
    await writeCounterVideo(cameraPath, COUNTER_FORMAT);
    const packer = await (await warehouse.signIn('packer')).pair(workstation);
    const launch = async () => {
      const browser = await UnmanagedBrowser.launch(directory, cameraPath);
      await browser.page.goto(`${server.url}/desktop/`);
      return { browser, page: browser.page };
    };
    const recorder: CounterRecorder = {
      ...(await launch()),
      packer,
      async restart() {
        await recorder.browser.kill();
        Object.assign(recorder, await launch());
      },
    };
    await takeOverWorkstation(recorder.page, warehouse.logins.supervisor, 'Packing desk 3');
    await waitForReady(recorder.page);
    await provide(recorder);
    await recorder.browser.kill();
  },
});

export { expect } from '@playwright/test';

export function countFramesBetween(earlier: number, later: number): number {
  return getFrameDistance(earlier, later, COUNTER_FORMAT.frameCount);
}

/** Waits until the preview has shown `frameCount` more frames. */
export async function waitForFrames(page: Page, frameCount: number): Promise<void> {
  const firstCounter = await readPreviewCounter(page);
  await waitUntil(
    `the camera has delivered ${frameCount} frames`,
    async () => countFramesBetween(firstCounter, await readPreviewCounter(page)) >= frameCount,
  );
}
