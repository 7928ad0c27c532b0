import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '../tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('returns the stored token', async () => {
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

it('returns null once the token is deleted', async () => {
  await tokenStorage.setToken('token-1');
  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('keeps the token on this device, readable while the screen is locked', async () => {
  await tokenStorage.setToken('token-1');

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
