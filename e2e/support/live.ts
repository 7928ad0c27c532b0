import type { Locator, Page } from '@playwright/test';

import type { ApiUser } from '../../dev/stack/Warehouse';
import type { Desktop } from './desktop';
import { expect, test as base } from './fixtures';
import type { Phone } from './phone';

interface LiveFixtures {
  packer: ApiUser;
  /** The packer's paired phone, on the Live screen, with a label in view. */
  phone: Phone;
  /** The real recorder, online. */
  desktop: Desktop;
}

export const LABEL_CODE = 'SPXVN048213577301';

export const test = base.extend<LiveFixtures>({
  packer: async ({ warehouse, workstation }, provide) => {
    await provide(await (await warehouse.signIn('packer')).pair(workstation));
  },

  phone: async ({ packer, openPhone }, provide) => {
    const phone = await openPhone({ user: packer, route: '/live' });
    await phone.camera.showLabel(LABEL_CODE);
    await provide(phone);
  },

  desktop: async ({ openRecorder }, provide) => {
    const desktop = await openRecorder();
    await expect(desktop.page.getByRole('heading', { name: 'Ready to record' })).toBeVisible();
    await expect(desktop.page.getByText('Connected', { exact: true })).toBeVisible();
    await provide(desktop);
  },
});

export async function connectLive(phonePage: Page): Promise<void> {
  await phonePage.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(phonePage.getByRole('button', { name: 'Disconnect' })).toBeVisible();
}

export function getLiveTile(desktopPage: Page): Locator {
  return desktopPage.getByRole('region', { name: /^Live camera of/ });
}
