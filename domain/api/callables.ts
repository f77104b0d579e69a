import type { z } from 'zod';

/** The contract of one callable function. The app and the server both validate against it. */
export interface CallableContract<Request extends z.ZodType = z.ZodType, Response extends z.ZodType = z.ZodType> {
  /** The deployed function's name. */
  name: string;
  requestSchema: Request;
  responseSchema: Response;
  /** How long the app waits for the response. The SDK's default is 70 s. */
  timeoutMs?: number;
}

export type RequestOf<Contract extends CallableContract> = z.input<Contract['requestSchema']>;
export type ParsedRequestOf<Contract extends CallableContract> = z.output<Contract['requestSchema']>;
export type ResponseOf<Contract extends CallableContract> = z.output<Contract['responseSchema']>;

/** Calls a function. Rejects with an `AppError`. */
export type CallFunction = <Contract extends CallableContract>(
  contract: Contract,
  request: RequestOf<Contract>,
) => Promise<ResponseOf<Contract>>;
