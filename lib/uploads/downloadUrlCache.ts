import type { CallFunction, ResponseOf } from '@/domain/api/callables';
import { getDownloadUrlsContract, MAX_DOWNLOAD_KEY_COUNT } from '@/domain/api/uploads';
import { AppError } from '@/domain/errors';

/** Requests within this interval share one call, as the thumbnails of a list do. */
const BATCH_INTERVAL_MS = 20;

/** A URL is reused for this fraction of its lifetime, so that the last user still has time to play it. */
const REUSABLE_LIFETIME_FRACTION = 0.5;

interface Batch {
  keys: Set<string>;
  response: Promise<ResponseOf<typeof getDownloadUrlsContract>>;
}

/** Returns a function that gets the signed URL of a key. Reusing a URL lets the iOS video cache serve it again. */
export function createDownloadUrlCache(callFunction: CallFunction): (key: string) => Promise<string> {
  const cachedUrls = new Map<string, { url: string; requestedAtMs: number; reusableMs: number }>();
  let openBatch: Batch | undefined;

  function startBatch(): Batch {
    const keys = new Set<string>();
    const response = new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS)).then(() => {
      if (openBatch?.keys === keys) openBatch = undefined;
      return callFunction(getDownloadUrlsContract, { keys: [...keys] });
    });
    return { keys, response };
  }

  return async (key) => {
    const nowMs = Date.now();
    const cached = cachedUrls.get(key);
    // A clock that was set back gives a negative age, and the true age is then unknown.
    if (cached && nowMs >= cached.requestedAtMs && nowMs - cached.requestedAtMs < cached.reusableMs) return cached.url;

    if (!openBatch || openBatch.keys.size === MAX_DOWNLOAD_KEY_COUNT) openBatch = startBatch();
    openBatch.keys.add(key);
    const { urlsByKey, expiresInMs } = await openBatch.response;
    const url = urlsByKey[key];
    if (url === undefined) throw new AppError('notFound', `No object is stored under key "${key}"`);
    cachedUrls.set(key, { url, requestedAtMs: nowMs, reusableMs: expiresInMs * REUSABLE_LIFETIME_FRACTION });
    return url;
  };
}
