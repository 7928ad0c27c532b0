import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { SoundPlayer, Tone } from '../types';
import { TONE_ASSETS } from './toneAssets';

function loadTone(tone: Tone): AudioPlayer {
  // Deactivating the iOS audio session after a tone would interrupt a playing video.
  return createAudioPlayer(TONE_ASSETS[tone], { keepAudioSessionActive: true });
}

/** Loads every tone at once, so that the first scan's tone isn't late. */
export function createSoundPlayer(): SoundPlayer {
  const audioModeReady = setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  const players: Record<Tone, AudioPlayer> = {
    new_order: loadTone('new_order'),
    duplicate: loadTone('duplicate'),
    error: loadTone('error'),
    queued: loadTone('queued'),
  };

  return {
    async play(tone) {
      await audioModeReady;
      // A player stays at the end of its last playback.
      await players[tone].seekTo(0);
      players[tone].play();
    },
  };
}
