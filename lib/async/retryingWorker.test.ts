import { BASE_RETRY_DELAY_MS, computeRetryDelayMs, createRetryingWorker, MAX_RETRY_DELAY_MS } from './retryingWorker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startFailingWorker() {
  const controller = new AbortController();
  const run = jest.fn(() => Promise.reject(new Error('transient')));
  const worker = createRetryingWorker({ run, signal: controller.signal });
  worker.schedule();
  await jest.advanceTimersByTimeAsync(0);
  return { worker, run, controller };
}

test('doubles the delay with each attempt, up to the maximum', () => {
  const delaysMs = [0, 1, 2, 2_000].map((attemptIndex) => computeRetryDelayMs(attemptIndex, 1));

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, MAX_RETRY_DELAY_MS]);
});

test('retries a failed run after the delay', async () => {
  const { run } = await startFailingWorker();

  await jest.advanceTimersByTimeAsync(BASE_RETRY_DELAY_MS);

  expect(run).toHaveBeenCalledTimes(2);
});

test('schedule does not shorten a backoff delay', async () => {
  const { worker, run } = await startFailingWorker();

  worker.schedule();
  await jest.advanceTimersByTimeAsync(0);

  expect(run).toHaveBeenCalledTimes(1);
});

test('runNow cancels a backoff delay', async () => {
  const { worker, run } = await startFailingWorker();

  worker.runNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(run).toHaveBeenCalledTimes(2);
});

test('stops retrying once the signal aborts', async () => {
  const { run, controller } = await startFailingWorker();

  controller.abort();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(run).toHaveBeenCalledTimes(1);
});
