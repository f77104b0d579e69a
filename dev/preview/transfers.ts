import type { TransferOptions } from '@/lib/session/deviceServices';

/** Sends a GET, or a PUT of `body`. It uses XMLHttpRequest, because `fetch` reports no upload progress. */
export function sendRequest(
  url: string,
  body: Blob | null,
  { onProgress, signal }: TransferOptions,
): Promise<{ status: number; body: Blob }> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    (body ? request.upload : request).onprogress = (event) => onProgress?.(event.loaded);
    request.onload = () => resolve({ status: request.status, body: request.response });
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.onabort = () => reject(signal?.reason);
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}
