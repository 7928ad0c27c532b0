import { i18n } from '@/i18n';
import { startPhone } from '@/testing/startPhone';

import { createFakeServices } from '../../../../dev/services/createFakeServices';
import { languageSelected } from '../settingsSlice';

describe('startLanguageListener', () => {
  it('applies the device locale on first run', async () => {
    const services = createFakeServices();
    services.device.locales = ['th-TH'];

    await startPhone({ services, isSignedIn: false });

    expect(i18n.language).toBe('th');
  });

  it("applies the user's choice", async () => {
    const { store } = await startPhone();

    store.dispatch(languageSelected('my'));

    expect(i18n.language).toBe('my');
  });
});
