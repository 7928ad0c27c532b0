import * as fc from 'fast-check';

import { redactError } from '../redactError';

it.each([
  ['no scan for SPXVN048213577301', 'no scan for [redacted]'],
  ['user linh@example.com is inactive', 'user [redacted] is inactive'],
  ['header Bearer eyJhbGciOiJIUzI1NiJ9.e30.abc', 'header Bearer [redacted]'],
  ['Request failed with status code 500', 'Request failed with status code 500'],
])('turns %p into %p', (message, expectedMessage) => {
  expect(redactError(new Error(message)).message).toBe(expectedMessage);
});

it('keeps the name and stack frames', () => {
  const error = new TypeError('bad code 862000000001');
  error.stack = 'TypeError: bad code 862000000001\n    at submit (index.bundle:1:23456)';

  expect(redactError(error)).toMatchObject({
    name: 'TypeError',
    stack: 'TypeError: bad code [redacted]\n    at submit (index.bundle:1:23456)',
  });
});

it('redacts a thrown value that is not an Error', () => {
  expect(redactError('linh@example.com').message).toBe('[redacted]');
});

it('never keeps an email address', () => {
  fc.assert(
    fc.property(fc.string(), fc.emailAddress(), fc.string(), (prefix, email, suffix) => {
      const { message, stack } = redactError(new Error(prefix + email + suffix));
      expect(`${message}${stack}`).not.toContain(email);
    }),
    { seed: 1 },
  );
});
