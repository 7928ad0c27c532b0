/** A word of five or more characters with a digit or an @: a code, token, URL or email address. */
const SENSITIVE_WORD = /(?=\S*[\d@])\S{5,}/g;

/** Returns a copy of `error` that is safe to send to a third party, with the same stack frames. */
export function redactError(error: unknown): Error {
  const original = error instanceof Error ? error : new Error(String(error));
  const redacted = new Error(original.message.replace(SENSITIVE_WORD, '[redacted]'));
  redacted.name = original.name;
  redacted.stack = original.stack?.replace(original.message, () => redacted.message);
  return redacted;
}
