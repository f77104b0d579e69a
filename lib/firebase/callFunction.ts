import { httpsCallable, type Functions } from 'firebase/functions';

import type { CallFunction, ResponseOf } from '@/domain/api/callables';

import { convertFirebaseError } from './firebaseErrors';

export function createCallFunction(functions: Functions): CallFunction {
  return async (contract, request) => {
    try {
      const { data } = await httpsCallable(functions, contract.name, { timeout: contract.timeoutMs })(request);
      return contract.responseSchema.parse(data) as ResponseOf<typeof contract>;
    } catch (error) {
      throw convertFirebaseError(error, `Calling ${contract.name}`);
    }
  };
}
