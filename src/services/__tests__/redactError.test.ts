import * as fc from 'fast-check';

import { redactError } from '../redactError';

const FRAME = '    at submit (index.bundle:1:23456)';

function createError(message: string): Error {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${FRAME}`;
  return error;
}

it.each([
  'no scan for SPXVN048213577301',
  'no scan for ABCDEF',
  'no scan for A1',
  'user linh@example.com is inactive',
  'header Bearer eyJhbGciOiJIUzI1NiJ9.e30.abc',
  'no scan\n    at ABCDEF',
])('keeps only the name and the stack frames of an error that says %p', (message) => {
  expect(redactError(createError(message))).toMatchObject({
    name: 'TypeError',
    message: 'TypeError',
    stack: `TypeError\n${FRAME}`,
  });
});

it('drops a thrown value that is not an Error', () => {
  expect(redactError('linh@example.com').message).toBe('Non-Error value thrown');
});

it('gives the same stack for every message', () => {
  fc.assert(
    fc.property(fc.string(), (message) => {
      expect(redactError(createError(message)).stack).toBe(`TypeError\n${FRAME}`);
    }),
    { seed: 1 },
  );
});
