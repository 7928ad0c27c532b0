import type { Page } from '@playwright/test';

import type { Language, Schemas } from '@/api/types';
import { i18n } from '@/i18n';

/** Fills in and submits the phone's Sign-in screen, which is displayed in `language`. */
export async function submitSignIn(
  page: Page,
  { email, password }: Schemas['LoginRequest'],
  language: Language = 'en',
): Promise<void> {
  const t = i18n.getFixedT(language);
  await page.getByLabel(t('email'), { exact: true }).fill(email);
  await page.getByLabel(t('password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: t('signIn'), exact: true }).click();
}
