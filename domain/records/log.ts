import { z } from 'zod';

import {
  MAX_COMMENT_LENGTH,
  MAX_ELEMENT_CODE_LENGTH,
  MAX_FILE_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TRACKING_PATH_LENGTH,
} from '@/domain/limits';

import {
  baseRecordSchema,
  byteCountSchema,
  calendarDateSchema,
  elementIdSchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeMsSchema,
} from './fields';

export const skaterProfileSchema = baseRecordSchema.extend({ accountId: idSchema, name: nameSchema });
export type SkaterProfile = z.infer<typeof skaterProfileSchema>;

export const activitySchema = baseRecordSchema.extend({
  skaterId: idSchema,
  /** The local calendar date of filming. */
  date: calendarDateSchema,
  title: z.string().max(MAX_TITLE_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH),
});
export type Activity = z.infer<typeof activitySchema>;

/** Maps each accepted media type to its file extension. */
export const MEDIA_FILE_EXTENSIONS = {
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'image/webp': 'webp',
} as const;
export type MediaContentType = keyof typeof MEDIA_FILE_EXTENSIONS;

export const mediaSchema = baseRecordSchema.extend({
  activityId: idSchema,
  kind: z.enum(['video', 'photo']),
  contentType: z.enum(Object.keys(MEDIA_FILE_EXTENSIONS) as MediaContentType[]),
  /** The imported file's name; null for a recording. */
  fileName: z.string().max(MAX_FILE_NAME_LENGTH).nullable(),
  /** Declared by the client at creation, and verified by the server when the upload completes. */
  bytes: byteCountSchema,
  durationMs: timeMsSchema.nullable(),
  /** Displayed size in pixels, after rotation. */
  width: z.int().positive(),
  height: z.int().positive(),
  frameRate: z.number().positive().nullable(),
  capturedAt: instantSchema,
  /** Changes whenever the tracking path is replaced, which invalidates cached copies; null without a path. */
  trackingPathRevision: idSchema.nullable(),
  /** Only the server changes this field and the two keys. The `uploading` and `failed` states stay on the device. */
  uploadState: z.enum(['pending', 'uploaded']),
  objectKey: z.string().nullable(),
  thumbKey: z.string().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

/** The skater's path through one video. Its id equals the Media id, and it is fetched on demand. */
export const trackingPathSchema = baseRecordSchema.extend({
  source: z.enum(['tap', 'auto']),
  encodedSamples: z.string().max(MAX_TRACKING_PATH_LENGTH),
});
export type TrackingPathRecord = z.infer<typeof trackingPathSchema>;

export const elementCategorySchema = z.enum(['jump', 'spin', 'step', 'choreo', 'other']);
export type ElementCategory = z.infer<typeof elementCategorySchema>;

/** A user-defined element. Built-in elements and combinations are not stored. */
export const customElementSchema = baseRecordSchema.extend({
  accountId: idSchema,
  code: z.string().max(MAX_ELEMENT_CODE_LENGTH),
  name: nameSchema,
  category: elementCategorySchema,
  isCustom: z.literal(true),
  /** A deleted element is archived: it leaves the picker, and its attempts keep their label. */
  isArchived: z.boolean(),
});
export type CustomElement = z.infer<typeof customElementSchema>;

export const outcomeSchema = z.enum(['clean', 'twoFooted', 'stepOut', 'underRotated', 'popped', 'fall', 'needsWork']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const detectedKindSchema = z.enum(['jump', 'spin', 'other']);
export type DetectedKind = z.infer<typeof detectedKindSchema>;

export const segmentSchema = baseRecordSchema.extend({
  mediaId: idSchema,
  startMs: timeMsSchema,
  endMs: timeMsSchema,
  elementId: elementIdSchema.nullable(),
  source: z.enum(['auto', 'manual']),
  comment: z.string().max(MAX_COMMENT_LENGTH),
  outcome: outcomeSchema.nullable(),
  detectedKind: detectedKindSchema.nullable(),
  takeoffMs: timeMsSchema.nullable(),
  landingMs: timeMsSchema.nullable(),
  /** True while `takeoffMs` and `landingMs` are the suggestions of auto-segment. */
  isAirTimeEstimated: z.boolean(),
});
export type Segment = z.infer<typeof segmentSchema>;
