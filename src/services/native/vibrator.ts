import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { Tone, Vibrator } from '../types';

/** expo-haptics has no long vibration. */
async function vibrateLong(): Promise<void> {
  // Android alternates pauses and pulses, in ms. iOS lists the delays before fixed 400 ms pulses.
  Vibration.vibrate(Platform.OS === 'android' ? [0, 800] : [0, 400]);
}

const VIBRATIONS: Record<Tone, () => Promise<void>> = {
  new_order: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  duplicate: vibrateLong,
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  queued: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

export const vibrator: Vibrator = {
  vibrate: (tone) => VIBRATIONS[tone](),
};
