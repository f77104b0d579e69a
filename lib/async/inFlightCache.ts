/** Returns a function that runs `task`, unless a task with the same `key` is in flight; then it shares that result. */
export function createInFlightCache<Result>(): (key: string, task: () => Promise<Result>) => Promise<Result> {
  const promisesByKey = new Map<string, Promise<Result>>();
  return (key, task) => {
    const promise = promisesByKey.get(key) ?? task().finally(() => promisesByKey.delete(key));
    promisesByKey.set(key, promise);
    return promise;
  };
}
