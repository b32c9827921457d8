// Runs asynchronous operations one at a time, in call order.

type Operation = () => Promise<void>;

/** A rejection goes to the operation's caller and does not block later operations. */
export function createSerialQueue(): (operation: Operation) => Promise<void> {
  let lastResult = Promise.resolve();
  return operation => {
    lastResult = lastResult.then(operation, operation);
    return lastResult;
  };
}
