/** Returns a function that starts each task after the previous one has resolved or rejected. */
export function createTaskQueue() {
  let queueTail: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
