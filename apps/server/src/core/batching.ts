/** Merges the database calls of concurrent requests. Nothing is cached, and a lone call is not delayed. */
import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/** `runBatch` gets the inputs of one event-loop turn, and returns a result or an error for each, in order. */
export function createBatcher<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    // The default would dispatch after each socket's callback, before the other sockets are read.
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (input) => loader.load(input);
}

/** `selectRows` returns the rows that exist for `keys`, in any order. */
export function createBatchedLookup<Row>(
  selectRows: (keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (key: string) => Promise<Row | undefined> {
  return createBatcher(async (keys: readonly string[]) => {
    const rowByKey = new Map((await selectRows(keys)).map((row) => [getKey(row), row]));
    return keys.map((key) => rowByKey.get(key));
  });
}
