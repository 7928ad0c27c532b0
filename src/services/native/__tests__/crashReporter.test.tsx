import * as firebase from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { createCrashReporter } from '../crashReporter';

const mockCrashlytics = { isCrashlyticsCollectionEnabled: true };

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => mockCrashlytics),
  setUserId: jest.fn(),
  recordError: jest.fn(),
}));

const firebaseHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
  let handler = firebaseHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (nextHandler) => (handler = nextHandler),
  };
});

it('carries on without Firebase', () => {
  TurboModuleRegistry.get.mockReturnValue(null);

  createCrashReporter().recordError(new Error('failure'));

  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
});

it('records the user id, and clears it on sign-out', () => {
  const reporter = createCrashReporter();

  reporter.setUserId('user-1');
  reporter.setUserId(null);

  expect(firebase.setUserId.mock.calls.map(([, userId]) => userId)).toEqual(['user-1', '']);
});

it('redacts a caught error', () => {
  createCrashReporter().recordError(new Error('no user linh@example.com'));

  expect(firebase.recordError.mock.lastCall[1].message).toBe('Error');
});

it('redacts an uncaught error', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new Error('bad code 862000000001'), true);

  expect(firebaseHandler).toHaveBeenCalledWith(new Error('Error'), true);
});
