import { useEffect, useEffectEvent } from 'react';

import { decodeCharacter, KeyboardDecoder } from './KeyboardDecoder';

/** Calls `onScan` for each code that a USB scanner types, whichever element has the focus. */
export function useUsbScanner(onScan: (text: string) => void): void {
  const handleScan = useEffectEvent(onScan);
  useEffect(() => {
    const decoder = new KeyboardDecoder();
    const handleKeyDown = (event: KeyboardEvent): void => {
      // Otherwise a scan's keys would press the focused button or run a browser shortcut.
      if (decoder.isReceivingScan(event.timeStamp) && !isTextEntry(event)) event.preventDefault();
      if (event.target instanceof HTMLSelectElement && isTypeAhead(event)) event.preventDefault();

      const text = decoder.push(event);
      if (text === null) return;
      event.preventDefault();
      handleScan(text);
    };
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}

function isTextEntry(event: KeyboardEvent): boolean {
  return event.target instanceof HTMLInputElement && !event.ctrlKey;
}

/** A select jumps to the option that starts with a typed letter, from the first key of a scan. */
function isTypeAhead(event: KeyboardEvent): boolean {
  return event.code !== 'Space' && decodeCharacter(event) !== null;
}
