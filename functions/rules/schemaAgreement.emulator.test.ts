import { z } from 'zod';

import { createCopy, isAllowed, setUpRulesFixture, updateSample } from '@/dev/testing/emulator/rulesFixture';
import { type CollectionName, RECORD_SCHEMAS } from '@/domain/records/collections';

const fixture = setUpRulesFixture();

/** For each collection that the app writes, the schema's fields that the owner does not choose freely. */
const FIXED_FIELDS: Partial<Record<CollectionName, string[]>> = {
  skaterProfiles: [],
  activities: [],
  media: ['uploadState', 'objectKey', 'thumbKey'],
  trackingPaths: [],
  elements: [],
  segments: [],
  programs: ['id', 'createdAt', 'skaterId'],
  programItems: [],
  rehearsals: ['state', 'offsetMs', 'matchConfidence', 'speedRatio', 'anchorMs', 'unmatchedReason'],
};
const WRITABLE_COLLECTIONS = Object.keys(FIXED_FIELDS) as CollectionName[];
const CREATABLE_COLLECTIONS = WRITABLE_COLLECTIONS.filter((name) => name !== 'programs');

/** Returns values at and just beyond each bound of `schema`, every enum value, and values of other types. */
function listBoundaryValues(schema: z.ZodType): unknown[] {
  const jsonSchema = z.toJSONSchema(schema);
  const { maxLength, enum: enumValues = [], type } = { ...jsonSchema, ...jsonSchema.anyOf?.[0] };
  const lengthValues = maxLength === undefined ? [] : ['', 'x'.repeat(maxLength), 'x'.repeat(maxLength + 1)];
  const numberValues = type === 'integer' || type === 'number' ? [-1, 1000.5] : [];
  return [null, ['wrong type'], 'not / valid', ...enumValues, ...lengthValues, ...numberValues];
}

function writeField(name: CollectionName, field: string, value: unknown): Promise<void> {
  const write = name === 'programs' ? updateSample : createCopy;
  return write(fixture.owner, name, { [field]: value });
}

test.each(WRITABLE_COLLECTIONS)('accepts exactly the values of %s that its schema accepts', async (name) => {
  const fields = Object.entries<z.ZodType>(RECORD_SCHEMAS[name].shape);
  const disagreements: string[] = [];

  for (const [field, schema] of fields.filter(([fieldName]) => !FIXED_FIELDS[name]!.includes(fieldName))) {
    for (const value of listBoundaryValues(schema)) {
      const isValid = schema.safeParse(value).success;
      if ((await isAllowed(writeField(name, field, value))) === isValid) continue;
      disagreements.push(`${field} = ${JSON.stringify(value).slice(0, 40)} is ${isValid ? 'denied' : 'allowed'}`);
    }
  }

  expect(disagreements).toEqual([]);
});

test.each(CREATABLE_COLLECTIONS)('requires every field of the schema of %s', async (name) => {
  const optionalFields: string[] = [];

  for (const field of [...Object.keys(RECORD_SCHEMAS[name].shape), 'updatedAt']) {
    if (await isAllowed(createCopy(fixture.owner, name, { [field]: undefined }))) optionalFields.push(field);
  }

  expect(optionalFields).toEqual([]);
});

test.each(CREATABLE_COLLECTIONS)('denies creating %s with a field that is not in its schema', async (name) => {
  expect(await isAllowed(createCopy(fixture.owner, name, { localUri: 'clips/1.mp4' }))).toBe(false);
});

test.each(WRITABLE_COLLECTIONS)('denies adding a field to %s that is not in its schema', async (name) => {
  expect(await isAllowed(updateSample(fixture.owner, name, { localUri: 'clips/1.mp4' }))).toBe(false);
});

test('validates an update as it validates a creation', async () => {
  expect(await isAllowed(updateSample(fixture.owner, 'skaterProfiles', { name: '   ' }))).toBe(false);
});
