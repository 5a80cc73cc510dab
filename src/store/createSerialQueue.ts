/** Runs `task` after every earlier task has settled. A task must not await another task of the same queue. */
export type Enqueue = <Value>(task: () => Value | Promise<Value>) => Promise<Value>;

export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // The caller receives a rejection through `result`; later tasks still run.
    tail = Promise.allSettled([result]);
    return result;
  };
}
