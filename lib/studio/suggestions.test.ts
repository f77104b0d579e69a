import { buildActivity, buildSegment, buildVideo } from '@/dev/testing/factories';
import type { Segment } from '@/domain/records/log';
import { createStudioClip, type StudioClip } from '@/domain/studio/studioClip';

import { suggestBestAttempts, suggestProgression } from './suggestions';

/** Takes segments oldest first, numbers their ids from 1, and returns them latest first. */
function buildClips(segments: Partial<Segment>[]): StudioClip[] {
  return segments
    .map((fields, index) => buildSegment({ id: `${index + 1}`, elementId: '1A', ...fields }))
    .map((segment) => createStudioClip(buildActivity(), buildVideo(), segment, []))
    .reverse();
}

const getNumbers = (clips: StudioClip[]): number[] => clips.map((clip) => Number(clip.id));

describe('suggestBestAttempts', () => {
  test('picks only clean attempts, oldest first', () => {
    const clips = buildClips([{ outcome: 'clean' }, { outcome: 'fall' }, { outcome: null }, { outcome: 'clean' }]);

    expect(getNumbers(suggestBestAttempts(clips))).toEqual([1, 4]);
  });

  test('picks unrated attempts when none is clean', () => {
    expect(getNumbers(suggestBestAttempts(buildClips([{ outcome: 'fall' }, { outcome: null }])))).toEqual([2]);
  });

  test('includes every element before repeating one', () => {
    const clips = buildClips([{ elementId: 'CSp' }, ...Array(10).fill({ elementId: '2A' })]);

    expect(getNumbers(suggestBestAttempts(clips))).toEqual([1, 7, 8, 9, 10, 11]);
  });

  test('stays within the total duration', () => {
    const clips = buildClips(Array(3).fill({ startMs: 0, endMs: 80_000 }));

    expect(suggestBestAttempts(clips)).toHaveLength(2);
  });
});

describe('suggestProgression', () => {
  test('spaces attempts evenly from the first to the latest', () => {
    expect(getNumbers(suggestProgression(buildClips(Array(11).fill({})), '1A'))).toEqual([1, 3, 5, 7, 9, 11]);
  });

  test('keeps the first and the latest attempt when the duration limit drops some', () => {
    const clips = buildClips(Array(5).fill({ startMs: 0, endMs: 80_000 }));

    expect(getNumbers(suggestProgression(clips, '1A'))).toEqual([1, 5]);
  });

  test('needs two attempts at the element', () => {
    expect(suggestProgression(buildClips([{ elementId: '1A' }, { elementId: '2A' }]), '1A')).toEqual([]);
  });
});
