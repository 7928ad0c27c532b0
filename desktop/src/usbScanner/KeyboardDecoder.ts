/** Scanners type much faster than this on average, and people slower. */
const MAX_MEAN_KEY_INTERVAL_MS = 60;
/** A pause this long separates stray key presses from a scan that follows them. */
const IDLE_TIMEOUT_MS = 500;
const MIN_CODE_LENGTH = 3;

const TERMINATOR_KEYS = new Set(['Enter', 'NumpadEnter', 'Tab']);

/** Each physical key's characters on a US keyboard: without Shift, then with it. */
const US_LAYOUT: Record<string, string> = {
  ...Object.fromEntries(
    [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => [
      `Key${letter}`,
      letter.toLowerCase() + letter,
    ]),
  ),
  ...Object.fromEntries(
    [...')!@#$%^&*('].flatMap((symbol, digit) => [
      [`Digit${digit}`, `${digit}${symbol}`],
      [`Numpad${digit}`, `${digit}${digit}`],
    ]),
  ),
  Backquote: '`~',
  Backslash: '\\|',
  BracketLeft: '[{',
  BracketRight: ']}',
  Comma: ',<',
  Equal: '=+',
  Minus: '-_',
  NumpadAdd: '++',
  NumpadDecimal: '..',
  NumpadDivide: '//',
  NumpadMultiply: '**',
  NumpadSubtract: '--',
  Period: '.>',
  Quote: `'"`,
  Semicolon: ';:',
  Slash: '/?',
  Space: '  ',
};

type KeyPress = Pick<
  KeyboardEvent,
  'code' | 'shiftKey' | 'ctrlKey' | 'altKey' | 'metaKey' | 'repeat' | 'timeStamp'
>;

/**
 * Recovers the text that a USB scanner types. It reads physical keys, because `KeyboardEvent.key`
 * is whatever the PC's layout or input method turns them into.
 */
export class KeyboardDecoder {
  private text = '';
  private firstKeyAt = 0;
  private lastKeyAt = -Infinity;

  /** Returns the scanned text when `key` completes a scan, and null otherwise. */
  push(key: KeyPress): string | null {
    if (key.timeStamp - this.lastKeyAt > IDLE_TIMEOUT_MS || key.repeat) this.text = '';
    if (TERMINATOR_KEYS.has(key.code)) return this.takeScan(key.timeStamp);

    const character = decodeCharacter(key);
    if (character === null) return null;
    if (this.text === '') this.firstKeyAt = key.timeStamp;
    this.text += character;
    this.lastKeyAt = key.timeStamp;
    return null;
  }

  /** Whether the keys before `timeStamp` look like the start of a scan. */
  isReceivingScan(timeStamp: number): boolean {
    const meanIntervalMs = (timeStamp - this.firstKeyAt) / this.text.length;
    return this.text.length >= MIN_CODE_LENGTH && meanIntervalMs <= MAX_MEAN_KEY_INTERVAL_MS;
  }

  private takeScan(timeStamp: number): string | null {
    const scannedText = this.isReceivingScan(timeStamp) ? this.text : null;
    this.text = '';
    return scannedText;
  }
}

/** Returns null for a key that prints nothing, such as the Ctrl+] that stands for GS1's 0x1D. */
export function decodeCharacter(key: KeyPress): string | null {
  if (key.ctrlKey || key.altKey || key.metaKey) return null;
  return US_LAYOUT[key.code]?.[Number(key.shiftKey)] ?? null;
}
