import { join } from 'node:path';

import { createTestDirectory, generateMedia } from '@/dev/testing/generatedMedia';
import { generateMelody, writeVideoWithSound } from '@/dev/testing/generatedMusic';

import { analyzeReference, matchAudio, type ReferenceMusic } from './matchAudio';

const directory = createTestDirectory();
let reference: ReferenceMusic;
let silentPath: string;
let videoOnlyPath: string;

function writeVideo(name: string, samples: Float32Array, audioDelaySeconds?: number): Promise<string> {
  return writeVideoWithSound(join(directory, `${name}.mp4`), samples, audioDelaySeconds);
}

beforeAll(async () => {
  reference = await analyzeReference(await writeVideo('reference', generateMelody({ durationSeconds: 20 })));
  silentPath = await writeVideo('silent', new Float32Array(30_000));
  videoOnlyPath = await generateMedia(join(directory, 'video-only.mp4'), ['color=size=64x36:duration=1']);
});

test('matches a video with the same music', async () => {
  const path = await writeVideo('same', generateMelody({ startSeconds: 6, durationSeconds: 8 }));

  const result = await matchAudio(reference, path);

  expect(result).toMatchObject({ state: 'matched', offsetMs: expect.closeTo(-6_000, -2), unmatchedReason: null });
});

test('measures the offset from the start of the video when its audio track starts later', async () => {
  const path = await writeVideo('delayed', generateMelody({ durationSeconds: 8 }), 2);

  expect((await matchAudio(reference, path)).offsetMs).toBeCloseTo(2_000, -2);
});

test('reports other music, without an offset', async () => {
  const path = await writeVideo('other', generateMelody({ seed: 2, durationSeconds: 8 }));

  const result = await matchAudio(reference, path);

  expect(result).toMatchObject({ state: 'unmatched', unmatchedReason: 'otherMusic', offsetMs: null });
});

test('reports a silent rehearsal', async () => {
  expect(await matchAudio(reference, silentPath)).toMatchObject({ state: 'unmatched', unmatchedReason: 'silence' });
});

test('reports a rehearsal without an audio track', async () => {
  expect((await matchAudio(reference, videoOnlyPath)).unmatchedReason).toBe('noAudioTrack');
});

test('reports a silent reference', async () => {
  expect(await analyzeReference(silentPath)).toEqual({ unmatchedReason: 'referenceSilence' });
});

test('reports a reference without an audio track', async () => {
  expect(await analyzeReference(videoOnlyPath)).toEqual({ unmatchedReason: 'referenceNoAudioTrack' });
});
