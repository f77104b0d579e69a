import { z } from 'zod';

import { idSchema } from '@/domain/records/fields';
import { exportSettingsSchema, studioExportSchema } from '@/domain/records/studio';

import type { CallableContract } from './callables';

const exportResponseSchema = z.object({ studioExport: studioExportSchema });

/**
 * Creates a StudioExport and queues its render. Repeating a request with the same `id` returns the existing export.
 * Errors: `notFound` (a clip or the music), `mediaNotUploaded`, `limitExceeded`, `rateLimited`, `invalidRequest` (also for
 * a title that fails `drawableTitleSchema`).
 */
export const createStudioExportContract = {
  name: 'createStudioExport',
  requestSchema: exportSettingsSchema
    .extend({ id: idSchema })
    .refine(({ dateFrom, dateTo }) => dateFrom <= dateTo, 'dateFrom must not be after dateTo'),
  responseSchema: exportResponseSchema,
} satisfies CallableContract;

/**
 * Queues the render of a failed or expired export, with the errors of `createStudioExport`. An export that is queued,
 * rendering or done is returned unchanged.
 */
export const renderStudioContract = {
  name: 'renderStudio',
  requestSchema: z.object({ exportId: idSchema }),
  responseSchema: exportResponseSchema,
} satisfies CallableContract;
