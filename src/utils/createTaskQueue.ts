export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time. A task that rejects does not block the next. */
export function createTaskQueue(): TaskQueue {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
