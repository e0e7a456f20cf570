/** Merges the database calls of concurrent requests. Nothing is cached, and a lone call is not delayed. */
import { setImmediate, setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;
// A batch that is stuck, as on a row lock, delays the next one by no more than this.
const MAX_WAIT_MS = 25;

/**
 * Inputs that arrive while a batch is running form the next batch. `runBatch` returns a result or an
 * error for each input, in order.
 */
export function createBatcher<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
): (input: Input) => Promise<Result> {
  let latestBatch = Promise.resolve<(Result | Error)[]>([]);

  function startBatch(inputs: readonly Input[]): Promise<(Result | Error)[]> {
    latestBatch = runBatch(inputs);
    return latestBatch;
  }

  async function waitForInputs(): Promise<void> {
    await Promise.race([Promise.allSettled([latestBatch]), setTimeout(MAX_WAIT_MS)]);
    // Lets the event loop read every socket that is ready.
    await setImmediate();
  }

  const loader = new DataLoader(startBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => void waitForInputs().then(dispatch),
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
