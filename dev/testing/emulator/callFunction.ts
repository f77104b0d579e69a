import { getServiceUrl, getStackAddresses } from '@/dev/stack/stackAddresses';
import type { CallableContract, CallFunction, RequestOf, ResponseOf } from '@/domain/api/callables';
import { AppError, errorDetailsSchema } from '@/domain/errors';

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
