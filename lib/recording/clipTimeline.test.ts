import { createMarkRanges, createVideoSamples } from './clipTimeline';

const BOX = { x: 0.25, y: 0.5, width: 0.125, height: 0.25 };
const DURATION_MS = 20_000;
/** The file's first frame was taken at 100,000. */
const TIMELINE = { endedAtMs: 120_000, samples: [], markTimesMs: [] };

test.each([
  ['covers the six seconds before the mark', 110_000, { startMs: 4000, endMs: 10_000 }],
  ['starts no earlier than the clip', 102_000, { startMs: 0, endMs: 2000 }],
  ['has the minimum length when the mark precedes the first frame', 99_900, { startMs: 0, endMs: 300 }],
  ['ends no later than the clip', 120_050, { startMs: 14_000, endMs: 20_000 }],
])('a marked range %s', (_, markTimeMs, expectedRange) => {
  expect(createMarkRanges({ ...TIMELINE, markTimesMs: [markTimeMs] }, DURATION_MS)).toEqual([expectedRange]);
});

test('drops a mark in a clip that is shorter than a segment', () => {
  expect(createMarkRanges({ ...TIMELINE, markTimesMs: [119_950] }, 200)).toEqual([]);
});

test('times the samples from the first frame, and keeps one from before it', () => {
  const samples = [99_800, 99_950, 100_020, 120_100].map((timeMs) => ({ timeMs, box: BOX }));

  const videoSamples = createVideoSamples({ ...TIMELINE, samples }, DURATION_MS, 'portrait', 'portrait');

  expect(videoSamples.map((sample) => sample.timeMs)).toEqual([0, 20]);
});

test('rotates the samples when the file has another orientation than the view', () => {
  const timeline = { ...TIMELINE, samples: [{ timeMs: 101_000, box: BOX }] };

  const [{ box }] = createVideoSamples(timeline, DURATION_MS, 'portrait', 'portraitUpsideDown');

  expect(box).toEqual({ ...BOX, x: 0.625, y: 0.25 });
});

test('gives no samples when the skater was lost throughout', () => {
  const timeline = { ...TIMELINE, samples: [{ timeMs: 101_000, box: null }] };

  expect(createVideoSamples(timeline, DURATION_MS, 'portrait', 'portrait')).toEqual([]);
});
