export type TaskQueue = {
  /** Runs `task` after all earlier tasks have settled. A rejection does not stop the queue. */
  enqueueTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
  isIdle: () => boolean;
};

export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  let pendingCount = 0;

  return {
    enqueueTask: task => {
      pendingCount += 1;
      const result = tail.then(task).finally(() => {
        pendingCount -= 1;
      });
      tail = result.catch(() => undefined);
      return result;
    },
    isIdle: () => pendingCount === 0,
  };
}
