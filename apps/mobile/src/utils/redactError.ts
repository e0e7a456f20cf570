/** Strips an error for a crash report. Messages are dropped, since parsers and drivers quote their input. */

const IDENTIFIER = /^[A-Za-z_]{1,60}$/;
const STACK_FRAME = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/** Keeps the error's type, machine code and stack frames. `operation` is a fixed label, never user data. */
export function redactError(error: unknown, operation: string): Error {
  if (!(error instanceof Error)) return new Error(`${operation}: thrown ${typeof error}`);

  const labels = [error.name, 'code' in error && error.code].filter(
    (label) => typeof label === 'string' && IDENTIFIER.test(label),
  );
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));

  const redactedError = new Error(`${operation}: ${labels.join(' ')}`);
  redactedError.stack = [`Error: ${redactedError.message}`, ...frames].join('\n');
  return redactedError;
}
