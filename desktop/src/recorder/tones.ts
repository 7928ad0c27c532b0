import duplicateUrl from '../../../assets/sounds/duplicate.wav';
import errorUrl from '../../../assets/sounds/error.wav';
import newOrderUrl from '../../../assets/sounds/new_order.wav';
import queuedUrl from '../../../assets/sounds/queued.wav';
import type { Observable } from './Observable';

export type PlayTone = (tone: 'newOrder' | 'duplicate' | 'error' | 'queued') => void;

/** Preloads the phone app's tones. */
export function createTonePlayer(isSoundOn: Observable<boolean>): PlayTone {
  const players = {
    newOrder: new Audio(newOrderUrl),
    duplicate: new Audio(duplicateUrl),
    error: new Audio(errorUrl),
    queued: new Audio(queuedUrl),
  };
  return (tone) => {
    if (!isSoundOn.get()) return;
    players[tone].currentTime = 0;
    // The browser refuses until the page has had a click, a key press or an open camera.
    players[tone].play().catch(console.warn);
  };
}
