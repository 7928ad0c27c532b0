import { getApiUrl } from '../apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

afterEach(() => {
  globalThis.__DEV__ = true;
  delete process.env.EXPO_PUBLIC_API_URL;
});

it("defaults to Metro's computer in a development build", () => {
  expect(getApiUrl()).toBe('http://192.168.1.20:8000');
});

it('uses EXPO_PUBLIC_API_URL in a release build', () => {
  globalThis.__DEV__ = false;
  process.env.EXPO_PUBLIC_API_URL = 'https://pack.example.com';

  expect(getApiUrl()).toBe('https://pack.example.com');
});

it('has no default in a release build', () => {
  globalThis.__DEV__ = false;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
