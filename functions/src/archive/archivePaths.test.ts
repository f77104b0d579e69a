import { createPathAllocator, toSafeName } from './archivePaths';

test.each([
  ['Zoë 羽生 ⛸️', 'Zoë 羽生 ⛸️'],
  ['../../etc/passwd', 'etc passwd'],
  ['C:\\Axel: "best?" <1>|*', 'C Axel best 1'],
  ['line\nbreak\u0000', 'line break'],
  ['clip\u202Egpj.exe', 'clip gpj.exe'],
  ['NUL', '_NUL'],
  ['com1.old', '_com1.old'],
  [' . . ', 'Fallback'],
])('turns %j into %j', (text, expectedName) => {
  expect(toSafeName(text, 'Fallback')).toBe(expectedName);
});

test('shortens a long name without splitting a character', () => {
  expect(toSafeName('🥇'.repeat(100), 'Fallback')).toBe('🥇'.repeat(50));
});

test('numbers paths that differ only in case', () => {
  const allocatePath = createPathAllocator();

  const paths = ['Axel', 'axel', 'AXEL'].map((stem) => allocatePath(stem, '.mp4'));

  expect(paths).toEqual(['Axel.mp4', 'axel (2).mp4', 'AXEL (3).mp4']);
});
