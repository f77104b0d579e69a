import { MAX_STACK_FRAME_COUNT } from '@/domain/api/crashReports';

import { extractStackFrames } from './stackFrames';

test.each([
  ['a V8 frame', '    at async saveClip (/home/anna/app/index.js:10:5)', 'at saveClip (index.js:10:5)'],
  ['an anonymous frame', '    at /workspace/dist/index.js:7:3', 'at anonymous (index.js:7:3)'],
  [
    'a Hermes bytecode frame on iOS',
    '    at renderRow (address at /var/containers/Anna/main.jsbundle:1:52310)',
    'at renderRow (main.jsbundle:1:52310)',
  ],
  [
    'a Hermes bytecode frame on Android',
    '    at renderRow (address at index.android.bundle:1:99)',
    'at renderRow (index.android.bundle:1:99)',
  ],
  [
    'a frame with a URL query',
    '    at load (https://example.com/index.bundle?signature=secret:3:4)',
    'at load (index.bundle:3:4)',
  ],
])('reduces %s to its function, file and position', (_description, line, expectedFrame) => {
  expect(extractStackFrames(line)).toEqual([expectedFrame]);
});

test('drops the message, also one that spans lines', () => {
  const stack = 'Error: no mailbox anna@example.com\nsecond line of notes\n    at send (index.js:1:2)';

  expect(extractStackFrames(stack)).toEqual(['at send (index.js:1:2)']);
});

test('keeps no text of a message line that resembles a frame', () => {
  expect(extractStackFrames('at the rink with Anna 17:30:00')).toEqual(['at anonymous (unknown:30:00)']);
});

test('leaves its own result unchanged', () => {
  const frames = extractStackFrames(new Error('failure').stack!);

  expect(frames).not.toEqual([]);
  expect(extractStackFrames(frames.join('\n'))).toEqual(frames);
});

test('limits the number of frames', () => {
  expect(extractStackFrames('at recurse (index.js:1:2)\n'.repeat(500))).toHaveLength(MAX_STACK_FRAME_COUNT);
});
