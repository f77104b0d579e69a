import { createHmac } from 'node:crypto';

/** Returns the HMAC-SHA-256 of `values` in hexadecimal. `purpose` keeps the hashes of different uses unrelated. */
export function computeKeyedHash(hashKey: string, purpose: 'caller' | 'email' | 'code', ...values: string[]): string {
  return createHmac('sha256', hashKey)
    .update(JSON.stringify([purpose, ...values]))
    .digest('hex');
}
