import { z } from 'zod';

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

const KEY_PATTERN = /^[a-z]+\/([\w-]{1,128})\/[a-z]+$/;

export function buildObjectKey(kind: ObjectKind, recordId: string): string {
  const { directory, name } = KEY_LAYOUTS[kind];
  return `${directory}/${recordId}/${name}`;
}

/** Returns null unless `key` is a result of `buildObjectKey`. */
export function parseObjectKey(key: string): ParsedObjectKey | null {
  const recordId = KEY_PATTERN.exec(key)?.[1];
  if (recordId === undefined) return null;
  const kind = OBJECT_KINDS.find((candidate) => buildObjectKey(candidate, recordId) === key);
  return kind ? { kind, recordId } : null;
}

export const objectKeySchema = z.string().refine((key) => parseObjectKey(key) !== null, 'key is not an object key');
