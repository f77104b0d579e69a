import type { z } from 'zod';

import { AppError } from './errors';

/** Parses what the user typed, or throws an `AppError` that carries the schema's message for the user. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError('invalidRequest', `Input failed validation: ${issue?.code}`, { userMessage: issue?.message });
}
