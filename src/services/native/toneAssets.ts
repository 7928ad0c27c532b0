import type { Tone } from '../types';

export const TONE_ASSETS: Record<Tone, number> = {
  new_order: require('../../../assets/sounds/new_order.wav'),
  duplicate: require('../../../assets/sounds/duplicate.wav'),
  error: require('../../../assets/sounds/error.wav'),
  queued: require('../../../assets/sounds/queued.wav'),
};
