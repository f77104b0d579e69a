import { randomUUID } from 'node:crypto';

import type { HttpsError } from 'firebase-functions/https';

import type { CallFunction } from '@/domain/api/callables';
import { AppError, errorDetailsSchema } from '@/domain/errors';

/** Runs the callables of `createFunctions` in this process, signed in as `accountId` when it is given. */
export function createDirectCaller(functions: object, accountId?: string): CallFunction {
  const callerAddress = randomUUID();
  const context = { rawRequest: { get: () => callerAddress }, auth: accountId && { uid: accountId } };
  return (contract, data) =>
    Reflect.get(functions, contract.name)
      .run({ ...context, data })
      .catch(({ details, message }: HttpsError) => {
        throw new AppError(errorDetailsSchema.parse(details).code, message);
      });
}
