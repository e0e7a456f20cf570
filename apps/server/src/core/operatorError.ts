/** Failures that the person running a command can correct, and how an entry point reports them. */

export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/** Runs an entry point. An `OperatorError` ends the process with its message and no stack trace. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}

/** Converts a failure of `server.listen` into an `OperatorError` that names the address. */
export function toListenError(error: unknown, host: string, port: number): OperatorError {
  const { code } = error as NodeJS.ErrnoException;
  const reason = code === 'EADDRINUSE' ? 'the port is in use' : String(error);
  return new OperatorError(`Cannot listen on ${host}:${port}: ${reason}.`, { cause: error });
}
