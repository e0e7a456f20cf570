/** Runs asynchronous tasks one after another, in call order. */

export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();

  /** A task's failure reaches its own caller and does not stop later tasks. */
  return function runSerially<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
