import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './directories';
import { getRequiredScope, parseTestArguments } from './testSelection';

test('passes everything but --stack and its URL to Jest', () => {
  expect(parseTestArguments(['-i', '--stack', 'http://127.0.0.1:8400', 'lib/sync'])).toEqual({
    stackUrl: 'http://127.0.0.1:8400',
    jestArguments: ['-i', 'lib/sync'],
  });
});

test('refuses --stack without a URL', () => {
  expect(() => parseTestArguments(['--stack', 'lib/sync'])).toThrow('--stack requires a URL, received "lib/sync"');
});

test.each([
  ['none', ['lib/a.test.ts', 'app/B.test.tsx']],
  ['backend', ['lib/a.test.ts', 'functions/src/c.emulator.test.ts']],
  ['preview', ['functions/src/c.emulator.test.ts', 'e2e/d.test.ts']],
])('requires the scope %s for %j', (scope, testFiles) => {
  expect(getRequiredScope(testFiles.map((file) => path.join(REPOSITORY_DIRECTORY, file)))).toBe(scope);
});
