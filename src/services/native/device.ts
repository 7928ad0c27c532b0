import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../types';

export function getDeviceInfo(): DeviceInfo {
  return {
    name: Device.modelName ?? Platform.OS,
    appVersion: Constants.expoConfig?.version ?? '',
    locales: getLocales().map((locale) => locale.languageTag),
  };
}
