import * as fc from 'fast-check';

import { KeyboardDecoder } from '../KeyboardDecoder';

const ENTER = { code: 'Enter' };

function toKeys(text) {
  return [...text].map((character) =>
    /\d/.test(character)
      ? { code: `Digit${character}` }
      : { code: `Key${character.toUpperCase()}`, shiftKey: /[A-Z]/.test(character) },
  );
}

function decode(keys, intervalMs = 10) {
  const decoder = new KeyboardDecoder();
  let timeStamp = 0;
  return keys
    .map(({ pauseMs = intervalMs, ...key }) => {
      timeStamp += pauseMs;
      return decoder.push({ shiftKey: false, ...key, timeStamp });
    })
    .filter((text) => text !== null);
}

test.each(['Enter', 'NumpadEnter', 'Tab'])('%s ends a scan', (code) => {
  expect(decode([...toKeys('SPXVN04'), { code }])).toEqual(['SPXVN04']);
});

test('punctuation follows the US layout', () => {
  const punctuation = [{ code: 'Period' }, { code: 'Minus' }, { code: 'Minus', shiftKey: true }];

  expect(decode([...toKeys('S1'), ...punctuation, ENTER])).toEqual(['S1.-_']);
});

test('the Ctrl+] of a GS1 separator is dropped', () => {
  const separator = [{ code: 'ControlLeft' }, { code: 'BracketRight', ctrlKey: true }];

  expect(decode([...toKeys('420'), ...separator, ...toKeys('94'), ENTER])).toEqual(['42094']);
});

test('typing by hand is not a scan', () => {
  expect(decode([...toKeys('SPXVN04'), ENTER], 120)).toEqual([]);
});

test('a key that is held down is not a scan', () => {
  const repeats = toKeys('aaaaaa').map((key) => ({ ...key, repeat: true }));

  expect(decode([...repeats, ENTER], 30)).toEqual([]);
});

test('a stray key before a scan is not part of it', () => {
  const keys = [{ code: 'KeyX' }, { code: 'Digit8', pauseMs: 900 }, ...toKeys('62001'), ENTER];

  expect(decode(keys)).toEqual(['862001']);
});

test('a brief stall inside a scan does not truncate it', () => {
  const keys = [...toKeys('SPXVN'), { code: 'Digit0', pauseMs: 300 }, ...toKeys('48213'), ENTER];

  expect(decode(keys)).toEqual(['SPXVN048213']);
});

test('consecutive scans are decoded as they were typed', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[A-Za-z0-9]{3,64}$/)), (codes) => {
      expect(decode(codes.flatMap((code) => [...toKeys(code), ENTER]))).toEqual(codes);
    }),
    { seed: 1 },
  );
});
