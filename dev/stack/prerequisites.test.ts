import { assertPrerequisites } from './prerequisites';

afterEach(() => jest.restoreAllMocks());

test('names every missing prerequisite in one error', () => {
  jest.replaceProperty(process, 'env', { PATH: __dirname });

  expect(() => assertPrerequisites(['java', 'ffmpeg'])).toThrow(/Java 17[^]*ffmpeg 5\.1/);
});

test('accepts an executable that its variable names', () => {
  jest.replaceProperty(process, 'env', { PATH: __dirname, CHROMIUM_PATH: process.execPath });

  expect(() => assertPrerequisites(['chromium'])).not.toThrow();
});
