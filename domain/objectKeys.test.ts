import { buildObjectKey, OBJECT_KINDS, parseObjectKey } from './objectKeys';

test.each(OBJECT_KINDS)('parses a key of kind %s back to its record', (kind) => {
  expect(parseObjectKey(buildObjectKey(kind, 'record-1'))).toEqual({ kind, recordId: 'record-1' });
});

test.each([
  '',
  'media/../original',
  'media//original',
  '/media/record-1/original',
  'media/record-1/original/extra',
  'media/record-1/output',
  'media/__name__/original',
  'accounts/other/media/record-1/original',
  'media/record-1/original\n',
])('refuses the key %j', (key) => {
  expect(parseObjectKey(key)).toBeNull();
});
