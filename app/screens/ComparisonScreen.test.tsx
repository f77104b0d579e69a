import { act, screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildSegment, buildVideo, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { getVideoPlayers } from '@/dev/testing/fakeExpoVideo';
import { renderScreen } from '@/dev/testing/renderScreen';
import { loadVideos, pressButton } from '@/dev/testing/reviewActions';
import type { Segment } from '@/domain/records/log';

const slowVideo = buildVideo({ id: 'slow', frameRate: 30 });
const fastVideo = buildVideo({ id: 'fast', frameRate: 60 });
const firstAxel = buildSegment({ mediaId: 'slow', elementId: '1A', takeoffMs: 2000 });
const secondAxel = buildSegment({ mediaId: 'fast', elementId: '1A', startMs: 8000, endMs: 12_000, takeoffMs: 10_000 });
const spin = buildSegment({ mediaId: 'fast', elementId: 'SSp' });

function renderComparison(segments: Segment[], secondSegmentId?: string) {
  return renderScreen(
    { name: 'Comparison', params: { firstSegmentId: firstAxel.id, secondSegmentId } },
    { records: { activities: [buildActivity({ id: TEST_ACTIVITY_ID })], media: [slowVideo, fastVideo], segments } },
  );
}

async function renderBothAxels() {
  await renderComparison([firstAxel, secondAxel], secondAxel.id);
  await loadVideos();
}

function getFrameIndexes(): number[] {
  return [slowVideo, fastVideo].map(({ id, frameRate }) => {
    const player = getVideoPlayers().find(({ source }) => String(source).includes(`/${id}/`));
    return Math.round(player.currentTime * frameRate);
  });
}

test('opens both attempts on their take-off frames', async () => {
  await renderBothAxels();

  expect(getFrameIndexes()).toEqual([60, 600]);
});

test('steps by the frames of the video with the higher frame rate', async () => {
  await renderBothAxels();

  await pressButton('Next frame');
  await pressButton('Next frame');

  expect(getFrameIndexes()).toEqual([61, 602]);
});

test('shifts only the second video with a nudge', async () => {
  await renderBothAxels();

  await pressButton('Shift the second video back');

  expect(getFrameIndexes()).toEqual([60, 599]);
});

test('plays both videos with one sound', async () => {
  await renderBothAxels();

  await pressButton('Play');

  expect(getVideoPlayers().map((player) => player.playing)).toEqual([true, true]);
  expect(getVideoPlayers().filter((player) => !player.muted)).toHaveLength(1);
});

test('pauses both videos when the system pauses the audible one', async () => {
  await renderBothAxels();
  await pressButton('Play');

  act(() =>
    getVideoPlayers()
      .find((player) => !player.muted)
      .pause(),
  );

  await waitFor(() => expect(getVideoPlayers().map((player) => player.playing)).toEqual([false, false]));
});

test('labels two attempts of one video with their positions', async () => {
  await renderComparison([firstAxel, { ...secondAxel, mediaId: firstAxel.mediaId }], secondAxel.id);

  expect(screen.getByText('At 0:01 · 1A')).toBeOnTheScreen();
  expect(screen.getByText('At 0:08 · 1A')).toBeOnTheScreen();
});

test('offers only attempts at the same element when there are some', async () => {
  await renderComparison([firstAxel, secondAxel, spin]);

  expect(screen.queryByRole('button', { name: /^Sit spin/ })).toBeNull();
});

test('compares with the chosen attempt, aligned at take-off', async () => {
  await renderComparison([firstAxel, secondAxel]);

  await pressButton(/^Single Axel/);

  expect(await screen.findByText('Aligned at take-off')).toBeOnTheScreen();
});

test('compares with another element, aligned at the start', async () => {
  await renderComparison([firstAxel, spin]);

  await pressButton(/^Sit spin/);

  expect(await screen.findByText('Aligned at the start')).toBeOnTheScreen();
});

test('says when there is no other attempt', async () => {
  await renderComparison([firstAxel]);

  expect(screen.getByText('Nothing to compare with yet')).toBeOnTheScreen();
});
