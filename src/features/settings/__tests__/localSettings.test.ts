import { FakeServer } from '@/testing/FakeServer';
import { buildUser } from '@/testing/fixtures';
import { advanceTime, startPhone } from '@/testing/startPhone';

import { createFakeServices } from '../../../../dev/services/createFakeServices';
import {
  commandTypeSelected,
  languageSelected,
  selectLanguage,
  selectSettings,
  soundToggled,
} from '../settingsSlice';

const createThaiServices = () =>
  createFakeServices({ device: { name: 'Test phone', appVersion: '1.0.0', locales: ['th-TH'] } });

it("uses the device's language until the user chooses one", async () => {
  const { store, server } = await startPhone({ services: createThaiServices() });

  expect([selectLanguage(store.getState()), server.user.language]).toEqual(['th', null]);
});

it("prefers the language on the user's record to the device's", async () => {
  const server = new FakeServer();
  server.user = buildUser({ language: 'my' });

  const { store } = await startPhone({ server, services: createThaiServices() });

  expect(selectLanguage(store.getState())).toBe('my');
});

it("saves a language chosen offline to the user's record after reconnecting", async () => {
  const server = new FakeServer();
  server.user = buildUser({ language: 'my' });
  const { store } = await startPhone({ server });
  server.setReachable(false);
  store.dispatch(languageSelected('vi'));
  await advanceTime();

  server.setReachable(true);
  await advanceTime();

  expect([selectLanguage(store.getState()), server.user.language]).toEqual(['vi', 'vi']);
});

it('keeps the settings across restarts', async () => {
  const phone = await startPhone();
  phone.store.dispatch(soundToggled(false));
  phone.store.dispatch(commandTypeSelected('refund'));
  await advanceTime();

  const { store } = await phone.restart();

  expect(selectSettings(store.getState())).toMatchObject({
    soundOn: false,
    vibrateOn: true,
    lastCommandType: 'refund',
  });
});
