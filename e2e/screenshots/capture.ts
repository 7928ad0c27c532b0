import type { Page, ViewportSize } from '@playwright/test';
import path from 'node:path';

import { ARTIFACTS_DIRECTORY } from '../../dev/stack/paths';
import { DESKTOP_VIEWPORT } from '../support/desktop';
import { PHONE_VIEWPORT } from '../support/phone';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
/** SCREENSHOT_LANGUAGES=th,my captures these languages instead of the English variants. */
const LANGUAGES = process.env.SCREENSHOT_LANGUAGES?.split(',');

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

/** The phone preview publishes its i18next instance, and a desktop page has a language picker. */
async function setLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate((code) => void window.devI18n?.changeLanguage(code), language);
  for (const picker of await page.locator('select:has(option[value=th])').all()) {
    await picker.selectOption(language, { force: true });
  }
}

/** Saves `screenshots/<width>-<variant>/<name>.png`. */
async function saveScreenshot(page: Page, name: string, variant: string): Promise<void> {
  await waitForLayout(page);
  const filePath = `screenshots/${page.viewportSize()?.width}-${variant}/${name}.png`;
  await page.screenshot({ path: path.join(ARTIFACTS_DIRECTORY, filePath), animations: 'disabled' });
}

/**
 * Ends in English, in which the scenes locate their controls. Text that was translated before the
 * call, such as a toast or a field error, stays in English.
 */
async function captureLanguages(page: Page, name: string, languages: string[]): Promise<void> {
  for (const language of languages) {
    await setLanguage(page, language);
    await saveScreenshot(page, name, language);
  }
  await setLanguage(page, 'en');
}

/** Ends in light. */
async function captureColorSchemes(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await saveScreenshot(page, name, colorScheme);
  }
}

/** Ends on the last viewport. Languages are captured on the first, which is the narrowest. */
async function captureVariants(page: Page, name: string, viewports: ViewportSize[]): Promise<void> {
  for (const [index, viewport] of viewports.entries()) {
    await page.setViewportSize(viewport);
    if (!LANGUAGES) await captureColorSchemes(page, name);
    else if (index === 0) await captureLanguages(page, name, LANGUAGES);
  }
}

export function capturePhone(page: Page, name: string): Promise<void> {
  return captureVariants(page, name, [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]);
}

export function captureDesktop(page: Page, name: string): Promise<void> {
  return captureVariants(page, name, [DESKTOP_VIEWPORT]);
}
