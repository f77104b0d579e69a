import { createHmac } from 'node:crypto';

/** The local storage holds only development data, so its signing key is no secret. */
const SIGNING_KEY = 'rinkreel-local-object-storage';

/** Everything that a signed URL permits. */
export type UrlGrant =
  | { method: 'GET'; path: string; fileName?: string }
  | { method: 'PUT'; uploadId: string; partNumber: number; bytes: number };

function computeSignature(urlPath: string, payload: string): string {
  return createHmac('sha256', SIGNING_KEY).update(`${urlPath}\n${payload}`).digest('hex');
}

export function signUrl(baseUrl: string, objectPath: string, grant: UrlGrant, expiresInSeconds: number): string {
  const url = new URL(objectPath, baseUrl);
  const expiresAtMs = Date.now() + expiresInSeconds * 1000;
  const payload = Buffer.from(JSON.stringify({ grant, expiresAtMs })).toString('base64url');
  url.search = new URLSearchParams({ payload, signature: computeSignature(url.pathname, payload) }).toString();
  return url.href;
}

/** Returns null when the URL was altered or has expired. */
export function verifyUrl(url: URL): UrlGrant | null {
  const payload = url.searchParams.get('payload') ?? '';
  if (url.searchParams.get('signature') !== computeSignature(url.pathname, payload)) return null;
  const { grant, expiresAtMs } = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return Date.now() < expiresAtMs ? grant : null;
}
