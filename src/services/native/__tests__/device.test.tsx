import { getDeviceInfo } from '../device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-device', () => ({ modelName: 'Galaxy A15' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'th-TH' }, { languageTag: 'en-US' }],
}));

it('reports the model, app version and preferred locales', () => {
  expect(getDeviceInfo()).toEqual({
    name: 'Galaxy A15',
    appVersion: '1.2.3',
    locales: ['th-TH', 'en-US'],
  });
});
