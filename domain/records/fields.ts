import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/domain/limits';

/** A record id, normally a uuid. The character set is safe in Firestore paths, object keys and file names. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

/** The id of a custom element, a built-in element or a combination. It is never used as a path. */
export const elementIdSchema = z.string().min(1).max(160);

/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime();

/** A calendar date, `YYYY-MM-DD`, without a time zone. */
export const calendarDateSchema = z.iso.date();

export const timeMsSchema = z.int().nonnegative();
export const byteCountSchema = z.int().nonnegative();

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

/** The fields that every record has. The server also stores `updatedAt`, which only sync reads. */
export const baseRecordSchema = z.object({ id: idSchema, createdAt: instantSchema });
