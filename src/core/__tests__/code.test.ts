import * as fc from 'fast-check';

import { formatCheckInUrl, parseCheckInUrl } from '../checkIn';
import { getCodeKey, normalizeCode, parseCode } from '../code';

describe('normalizeCode', () => {
  it.each([
    [']C142078745\u001d9400111206206406260787', '420787459400111206206406260787'],
    [']d201040063813339', '01040063813339'],
    [' ]Q3SPXVN04\r\n', 'SPXVN04'],
    [' spxvn 0482 1357 7301 ', 'spxvn048213577301'],
    ['e\u200b\u0301', '\u00e9'],
    ['ＳＰＸ１２３\u3000４', 'SPX1234'],
    ['\ufeffSPX\u200b12\u00a03\u0000', 'SPX123'],
  ])('turns %j into %j', (input, expected) => {
    expect(normalizeCode(input)).toBe(expected);
  });

  it.each(['004123456789', 'S1.A1.1737345', 'JD123456789012-1-2-', '=1+1', 'พัสดุ123'])(
    'leaves %s unchanged',
    (code) => {
      expect(normalizeCode(code)).toBe(code);
    },
  );

  it('is idempotent', () => {
    const input = fc.string({ unit: fc.constantFrom(']', 'C', '1', 'x', ' ', '\u001d', '１') });

    fc.assert(
      fc.property(input, (text) => normalizeCode(normalizeCode(text)) === normalizeCode(text)),
      { seed: 1, numRuns: 500 },
    );
  });

  it('ignores whitespace at any index', () => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.string(),
        fc.constantFrom(' ', '\t', '\n'),
        (head, tail, space) => {
          expect(normalizeCode(head + space + tail)).toBe(normalizeCode(head + tail));
        },
      ),
      { seed: 1 },
    );
  });
});

describe('parseCode', () => {
  it('accepts 64 characters, counted after normalization', () => {
    expect(parseCode('7 '.repeat(64))).toEqual({ isValid: true, code: '7'.repeat(64) });
  });

  it('counts code points, as the server does', () => {
    expect(parseCode('𠀀'.repeat(64)).isValid).toBe(true);
  });

  it('refuses 65 characters', () => {
    expect(parseCode('7'.repeat(65))).toEqual({ isValid: false, reason: 'too_long' });
  });

  it('refuses a code of spaces only', () => {
    expect(parseCode('   ')).toEqual({ isValid: false, reason: 'empty' });
  });
});

it('gives a typed and a scanned spelling of one code the same key', () => {
  expect(getCodeKey(normalizeCode(' spxvn 0482 1357 7301 '))).toBe('SPXVN048213577301');
});

describe('check-in URL', () => {
  it('holds the check-in code', () => {
    expect(formatCheckInUrl('K7M2Q9XA4B8C3D6E')).toBe('packreel://check-in/K7M2Q9XA4B8C3D6E');
    expect(parseCheckInUrl('packreel://check-in/K7M2Q9XA4B8C3D6E')).toBe('K7M2Q9XA4B8C3D6E');
  });

  it('is not found in another URL', () => {
    expect(parseCheckInUrl('https://example.com/check-in/K7M2Q9XA4B8C3D6E')).toBeNull();
  });
});
