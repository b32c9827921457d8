// Runs asynchronous tasks one at a time, in call order.

/** A rejection goes to the task's caller and does not block later tasks. */
export function createSerialRunner() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
