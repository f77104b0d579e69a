import { type CallableFunction, type CallableOptions, type CallableRequest, onCall } from 'firebase-functions/https';

import type { CallableContract, ParsedRequestOf, ResponseOf } from '@/domain/api/callables';
import { AppError } from '@/domain/errors';
import type { Account } from '@/domain/records/account';
import { requireAccount } from '@/functions/src/database/records';
import { getAccountCollection, getRootCollection } from '@/functions/src/database/references';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import { computeKeyedHash } from '@/functions/src/keyedHash';
import { logError } from '@/functions/src/logging';

import { getCallerNetwork } from './callerNetwork';
import { toHttpsError } from './httpsErrors';
import { enforceRateLimit, type RateLimit } from './rateLimits';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** Runtime options such as `memory` and `timeoutSeconds`, and the limit per caller. */
interface Options extends CallableOptions {
  rateLimit: RateLimit;
}

function parseRequest<Contract extends CallableContract>(contract: Contract, data: unknown): ParsedRequestOf<Contract> {
  const result = contract.requestSchema.safeParse(data);
  if (result.success) return result.data as ParsedRequestOf<Contract>;
  const fieldNames = result.error.issues.map((issue) => String(issue.path[0] ?? 'request'));
  throw new AppError('invalidRequest', `${contract.name} received invalid values for: ${fieldNames.join(', ')}`);
}

function createCallable(
  name: string,
  options: CallableOptions,
  handleCall: (call: CallableRequest<unknown>) => Promise<unknown>,
): Callable {
  return onCall(options, async (call) => {
    try {
      return await handleCall(call);
    } catch (error) {
      if (!(error instanceof AppError) || error.cause !== undefined) logError(name, error);
      throw toHttpsError(error);
    }
  });
}

/** Defines a callable that requires sign-in and an existing account, validates the request and limits the rate. */
export function createSignedInCallable<Contract extends CallableContract>(
  contract: Contract,
  { rateLimit, ...options }: Options,
  handleRequest: (request: ParsedRequestOf<Contract>, account: Account) => Promise<ResponseOf<Contract>>,
): Callable {
  return createCallable(contract.name, options, async ({ auth, data }) => {
    if (!auth) throw new AppError('unauthenticated', `${contract.name} requires sign-in`);
    const account = await requireAccount(auth.uid);
    const request = parseRequest(contract, data);
    await enforceRateLimit(getAccountCollection(account.id, 'rateLimits'), contract.name, rateLimit);
    return handleRequest(request, account);
  });
}

/** Defines a callable that needs no sign-in. It limits the rate by the caller's network address. */
export function createPublicCallable<Contract extends CallableContract>(
  dependencies: FunctionDependencies,
  contract: Contract,
  { rateLimit, ...options }: Options,
  handleRequest: (request: ParsedRequestOf<Contract>, accountId: string | null) => Promise<ResponseOf<Contract>>,
): Callable {
  return createCallable(contract.name, options, async ({ auth, data, rawRequest }) => {
    const request = parseRequest(contract, data);
    const network = getCallerNetwork(rawRequest.get('x-forwarded-for') ?? rawRequest.ip ?? '');
    const callerHash = computeKeyedHash(dependencies.getHashKey(), 'caller', network);
    await enforceRateLimit(getRootCollection('rateLimits'), `${contract.name}-${callerHash}`, rateLimit);
    return handleRequest(request, auth?.uid ?? null);
  });
}
