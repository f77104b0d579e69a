import { z } from 'zod';

import { feedbackSchema } from './account';
import { idSchema } from './fields';
import {
  activitySchema,
  customElementSchema,
  mediaSchema,
  segmentSchema,
  skaterProfileSchema,
  trackingPathSchema,
} from './log';
import { programItemSchema, programSchema, rehearsalSchema } from './programs';
import { musicFileSchema, studioExportSchema } from './studio';

/** The record subcollections of `accounts/{accountId}`. */
export const RECORD_SCHEMAS = {
  skaterProfiles: skaterProfileSchema,
  activities: activitySchema,
  media: mediaSchema,
  trackingPaths: trackingPathSchema,
  elements: customElementSchema,
  segments: segmentSchema,
  programs: programSchema,
  programItems: programItemSchema,
  rehearsals: rehearsalSchema,
  musicFiles: musicFileSchema,
  studioExports: studioExportSchema,
  feedback: feedbackSchema,
} as const;

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export interface ParentRelation {
  collection: CollectionName;
  /** The field of `collection` that holds the parent's id. */
  field: string;
  parentCollection: CollectionName;
}

/** Deleting a parent deletes its children: the app hides them, and a trigger removes them. */
export const PARENT_RELATIONS: readonly ParentRelation[] = [
  { collection: 'activities', field: 'skaterId', parentCollection: 'skaterProfiles' },
  { collection: 'media', field: 'activityId', parentCollection: 'activities' },
  { collection: 'trackingPaths', field: 'id', parentCollection: 'media' },
  { collection: 'segments', field: 'mediaId', parentCollection: 'media' },
  { collection: 'programs', field: 'skaterId', parentCollection: 'skaterProfiles' },
  { collection: 'programItems', field: 'programId', parentCollection: 'programs' },
  { collection: 'rehearsals', field: 'programId', parentCollection: 'programs' },
  { collection: 'rehearsals', field: 'mediaId', parentCollection: 'media' },
  { collection: 'studioExports', field: 'skaterId', parentCollection: 'skaterProfiles' },
];

/**
 * `accounts/{accountId}/tombstones/{id}` permanently marks the record `id` as deleted. It also stores `updatedAt`.
 * A tracking path has no tombstone, because it shares the id of its Media and is deleted only with it.
 */
export const tombstoneSchema = z.object({ id: idSchema, collection: z.enum(COLLECTION_NAMES) });
export type Tombstone = z.infer<typeof tombstoneSchema>;
