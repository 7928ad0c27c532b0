import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundPlayer } from '../sounds';

const mockCalls = [];

jest.mock('../toneAssets', () => ({
  TONE_ASSETS: { new_order: 'new', duplicate: 'duplicate', error: 'error', queued: 'queued' },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn((source) => ({
    seekTo: async (seconds) => mockCalls.push(`seek ${source} to ${seconds}`),
    play: () => mockCalls.push(`play ${source}`),
  })),
}));

beforeEach(() => jest.clearAllMocks());

it('loads every tone before the first scan', () => {
  createSoundPlayer();

  expect(createAudioPlayer.mock.calls.map(([source]) => source)).toEqual([
    'new',
    'duplicate',
    'error',
    'queued',
  ]);
});

it('is audible in silent mode and leaves other audio playing', () => {
  createSoundPlayer();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('rewinds a tone before playing it', async () => {
  await createSoundPlayer().play('duplicate');

  expect(mockCalls).toEqual(['seek duplicate to 0', 'play duplicate']);
});
