import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { vibrator } from '../vibrator';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

it('gives a duplicate a long vibration', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  await vibrator.vibrate('duplicate');

  expect(vibrate).toHaveBeenCalledWith({ android: [0, 800], ios: [0, 400] }[Platform.OS]);
});

it('gives a new order one firm tap', async () => {
  await vibrator.vibrate('new_order');

  expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');
});

it('gives a failure the error pattern', async () => {
  await vibrator.vibrate('error');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});
