import { z } from 'zod';

import { idSchema } from '@/domain/records/fields';

/** The logical name of each kind of stored object is `{directory}/{recordId}/{name}`. */
const KEY_LAYOUTS = {
  original: { directory: 'media', name: 'original' },
  thumbnail: { directory: 'media', name: 'thumbnail' },
  music: { directory: 'music', name: 'original' },
  studioOutput: { directory: 'studio', name: 'output' },
  archive: { directory: 'archives', name: 'output' },
} as const;

export type ObjectKind = keyof typeof KEY_LAYOUTS;

export interface ParsedObjectKey {
  kind: ObjectKind;
  /** The id of the Media, music file, Studio export or data archive that owns the object. */
  recordId: string;
}

export const OBJECT_KINDS = Object.keys(KEY_LAYOUTS) as ObjectKind[];

export function buildObjectKey(kind: ObjectKind, recordId: string): string {
  const { directory, name } = KEY_LAYOUTS[kind];
  return `${directory}/${recordId}/${name}`;
}

/** Returns null unless `key` is a result of `buildObjectKey`. */
export function parseObjectKey(key: string): ParsedObjectKey | null {
  const { success, data: recordId } = idSchema.safeParse(key.split('/')[1]);
  if (!success) return null;
  const kind = OBJECT_KINDS.find((candidate) => buildObjectKey(candidate, recordId) === key);
  return kind ? { kind, recordId } : null;
}

export const objectKeySchema = z.string().refine((key) => parseObjectKey(key) !== null, 'key is not an object key');
