import { randomBytes } from 'node:crypto';

import { getServiceUrl, getStackAddresses } from '@/dev/stack/stackAddresses';
import type { CallableContract, CallFunction, RequestOf, ResponseOf } from '@/domain/api/callables';
import { AppError, errorDetailsSchema } from '@/domain/errors';
import type { RateLimit } from '@/functions/src/callable/rateLimits';

interface CallableResponse {
  result?: unknown;
  error?: { message: string; details?: unknown };
}

/** Returns a client of the stack's callables that sends `headers`. It validates responses, but sends any request. */
export function createFunctionCaller(headers: Record<string, string> = {}): CallFunction {
  return async <Contract extends CallableContract>(contract: Contract, data: RequestOf<Contract>) => {
    const addresses = getStackAddresses();
    const url = `${getServiceUrl(addresses, 'functions')}/${addresses.projectId}/us-central1/${contract.name}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ data }),
    });
    if (!response.headers.get('content-type')?.includes('json')) {
      throw new Error(`${contract.name} answered HTTP ${response.status}: ${await response.text()}`);
    }

    const { result, error } = (await response.json()) as CallableResponse;
    if (!error) return contract.responseSchema.parse(result) as ResponseOf<Contract>;
    const { code, userMessage } = errorDetailsSchema.parse(error.details ?? { code: 'internal' });
    throw new AppError(code, error.message, { userMessage });
  };
}

/** Stands in for the platform's proxy: each client gets its own documentation-range network, and so its own limits. */
export function createSeparateCaller(headers: Record<string, string> = {}): CallFunction {
  const networkGroups = [randomBytes(2), randomBytes(2)].map((group) => group.toString('hex')).join(':');
  return createFunctionCaller({ ...headers, 'x-forwarded-for': `2001:db8:${networkGroups}::1` });
}

/** Resolves to the error code of each rejected call, and to 'ok' for each successful one. */
export function collectOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  return Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        (error: AppError) => error.code ?? error.message,
      ),
    ),
  );
}

/** Repeats `call` until it is rate limited, and resolves to the number of calls before that. */
export async function countAdmittedCalls(limit: RateLimit, call: () => Promise<unknown>): Promise<number> {
  // A window can end during the loop, which admits up to twice the limit.
  for (let admittedCount = 0; admittedCount <= 2 * limit.maxCount; admittedCount += 1) {
    const [outcome] = await collectOutcomes([call()]);
    if (outcome === 'rateLimited') return admittedCount;
  }
  throw new Error(`More than twice maxCount ${limit.maxCount} calls were admitted`);
}
