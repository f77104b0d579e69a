import { UNLABELLED_CLIP_NAME } from '@/domain/studio/studioClip';

import { drawCaption } from './caption';

function drawPixels(name: string, code: string): Buffer {
  return Buffer.from(drawCaption({ name, code, date: '2027-01-09' }).pixels);
}

test.each([
  ['keeps a label that the fonts cover', 'สปิน', 'สป', false],
  ['replaces a label that the fonts lack', 'சுழல்', 'சு', true],
])('%s', (_name, name, code, isReplaced) => {
  expect(drawPixels(name, code).equals(drawPixels(UNLABELLED_CLIP_NAME, ''))).toBe(isReplaced);
});
