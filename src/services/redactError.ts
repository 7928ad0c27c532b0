const STACK_FRAME = /^\s+at /;

/**
 * Returns a copy of `error` with only its name and stack frames, which are safe to send to a third
 * party. The message is dropped, because no pattern tells a scanned code from an ordinary word.
 */
export function redactError(error: unknown): Error {
  const redacted = new Error('Non-Error value thrown');
  if (!(error instanceof Error)) return redacted;

  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  redacted.name = error.name;
  // Crashlytics titles a report by its message.
  redacted.message = error.name;
  redacted.stack = [error.name, ...lines.filter((line) => STACK_FRAME.test(line))].join('\n');
  return redacted;
}
