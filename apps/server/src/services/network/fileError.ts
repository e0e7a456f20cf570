/** Reports a failed file operation as something that the operator can correct. */
import { getSystemErrorMap } from 'node:util';
import { OperatorError } from '../../core/operatorError';

/** Throws an `OperatorError` that starts with `summary` for a system error, and any other `error` as it is. */
export function rethrowFileError(error: unknown, summary: string): never {
  const { errno = 0 } = error as NodeJS.ErrnoException;
  const [, description] = getSystemErrorMap().get(errno) ?? [];
  if (!description) throw error;
  throw new OperatorError(`${summary}: ${description}.`, { cause: error });
}
