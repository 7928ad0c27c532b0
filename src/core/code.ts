const MAX_CODE_LENGTH = 64;
/** The server matches a shorter search at the start of a code only. */
export const MIN_SUBSTRING_LENGTH = 3;

export type CodeRejection = 'empty' | 'too_long';
type ParsedCode = { isValid: true; code: string } | { isValid: false; reason: CodeRejection };

const NON_PRINTING_CHARACTERS = /[\p{C}\p{Z}]/gu;
/** ISO/IEC 15424 symbology identifiers, such as `]C1` for GS1-128, which some scanners prepend. */
const AIM_PREFIX = /^(\][A-Za-z][0-9])+/;

/** Returns the same text for a label however it was scanned or typed. Letter case is kept. */
export function normalizeCode(input: string): string {
  const printableText = input.normalize('NFKC').replace(NON_PRINTING_CHARACTERS, '');
  // The removal can leave a letter beside its combining mark.
  return printableText.normalize('NFKC').replace(AIM_PREFIX, '');
}

/** Normalizes `input` and checks its length in code points. A long code is never truncated. */
export function parseCode(input: string): ParsedCode {
  const code = normalizeCode(input);
  if (code === '') return { isValid: false, reason: 'empty' };
  if ([...code].length > MAX_CODE_LENGTH) return { isValid: false, reason: 'too_long' };
  return { isValid: true, code };
}

/** Returns the case-insensitive key under which two normalized codes count as the same. */
export function getCodeKey(code: string): string {
  return code.toUpperCase();
}
