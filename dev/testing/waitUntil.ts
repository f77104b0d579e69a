import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const DEFAULT_TIMEOUT_MS = 90_000;

/** Polls `readValue` until its result is truthy and resolves to that result. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<NonNullable<Exclude<Value, false>>> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value as NonNullable<Exclude<Value, false>>;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was not met within timeoutMs ${timeoutMs}: ${readValue.toString()}`);
}
