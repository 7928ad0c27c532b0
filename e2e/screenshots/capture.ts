import type { Page, ViewportSize } from '@playwright/test';
import path from 'node:path';

import { ARTIFACTS_DIRECTORY } from '../../dev/stack/paths';
import { DESKTOP_VIEWPORT } from '../support/desktop';
import { PHONE_VIEWPORT } from '../support/phone';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/** Lets React Native's layout callbacks, and the renders that they cause, run. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 12; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Chromium omits the change event if the page reads the query first, so this sends one too. */
async function setColorScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate((matches) => {
    const event = new MediaQueryListEvent('change', { matches });
    matchMedia('(prefers-color-scheme: dark)').dispatchEvent(event);
  }, colorScheme === 'dark');
}

/** Saves `screenshots/<width>-<scheme>/<name>.png`, and ends on the last viewport, in light. */
async function captureVariants(page: Page, name: string, viewports: ViewportSize[]): Promise<void> {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await waitForLayout(page);
      const directory = path.join(
        ARTIFACTS_DIRECTORY,
        `screenshots/${viewport.width}-${colorScheme}`,
      );
      await page.screenshot({ path: path.join(directory, `${name}.png`), animations: 'disabled' });
    }
  }
}

export function capturePhone(page: Page, name: string): Promise<void> {
  return captureVariants(page, name, [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]);
}

export function captureDesktop(page: Page, name: string): Promise<void> {
  return captureVariants(page, name, [DESKTOP_VIEWPORT]);
}
