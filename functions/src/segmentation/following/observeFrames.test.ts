import {
  createScriptedModels,
  DRAWN_FRAME_SIZE,
  type DrawnPerson,
  drawPeople,
  estimateDrawnPerson,
  type PeopleScript,
} from '@/dev/testing/drawnPeople';
import { normalizeBox } from '@/domain/tracking/geometry';
import type { TrackingSample } from '@/domain/tracking/trackingPath';
import type { VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import { computePoseBox, type FrameObservation } from '@/functions/src/segmentation/pose';

import { observeFrames } from './observeFrames';
import { SkaterFollower } from './skaterFollower';
import { startTrack, type Track } from './track';

const FRAME_TIMES_MS = Array.from({ length: 30 }, (_, index) => index * 100);

function createMovingPerson(timeMs: number, startX: number, height: number, luma = 30): DrawnPerson {
  return { x: startX + 0.03 * timeMs, y: 150, height, luma };
}

const getNearSkater = (timeMs: number): DrawnPerson => createMovingPerson(timeMs, 200, 110);
const getFarSkater = (timeMs: number): DrawnPerson => createMovingPerson(timeMs, 40, 50, 140);
const getBothSkaters: PeopleScript = (timeMs) => [getNearSkater(timeMs), getFarSkater(timeMs)];

async function observeScript(
  script: PeopleScript,
  { guidePath = [], tappedTrack = null }: { guidePath?: TrackingSample[]; tappedTrack?: Track | null } = {},
): Promise<FrameObservation[]> {
  async function* generateFrames(): AsyncGenerator<VideoFrame> {
    for (const timeMs of FRAME_TIMES_MS) yield drawPeople(timeMs, script(timeMs));
  }
  const models = createScriptedModels(script);
  return observeFrames(models, new SkaterFollower(models, guidePath, tappedTrack), generateFrames());
}

/** Expects a pose in at least every third frame from `fromMs` on, and each of them on the given person. */
function expectToFollow(
  observations: FrameObservation[],
  getPerson: (timeMs: number) => DrawnPerson,
  fromMs = 100,
): void {
  const laterObservations = observations.filter(({ timeMs }) => timeMs >= fromMs);
  const offsets = laterObservations.flatMap(({ timeMs, pose }) => (pose ? [pose.nose.x - getPerson(timeMs).x] : []));
  expect(offsets.length).toBeGreaterThanOrEqual(Math.floor(laterObservations.length / 3));
  expect(new Set(offsets)).toEqual(new Set([0]));
}

test('follows the most prominent skater', async () => {
  expectToFollow(await observeScript(getBothSkaters), getNearSkater);
});

test('finds a skater who is too small for the detector to see in the whole frame', async () => {
  const getSkater = (timeMs: number): DrawnPerson => createMovingPerson(timeMs, 200, 40);

  expectToFollow(await observeScript((timeMs) => [getSkater(timeMs)]), getSkater);
});

test('prefers a moving skater to a taller person who stands still', async () => {
  const coach = { x: 130, y: 150, height: 200, luma: 60 };

  expectToFollow(await observeScript((timeMs) => [coach, getNearSkater(timeMs)]), getNearSkater);
});

test('follows the tracking path instead of the most prominent skater', async () => {
  const guidePath = FRAME_TIMES_MS.map((timeMs) => ({
    timeMs,
    box: normalizeBox(computePoseBox(estimateDrawnPerson(getFarSkater(timeMs)).pose), DRAWN_FRAME_SIZE),
  }));

  expectToFollow(await observeScript(getBothSkaters, { guidePath }), getFarSkater);
});

test('follows a tapped skater before and after the tap', async () => {
  const tappedTrack = startTrack(drawPeople(1500, getBothSkaters(1500)), estimateDrawnPerson(getFarSkater(1500)));

  expectToFollow(await observeScript(getBothSkaters, { tappedTrack }), getFarSkater);
});

test('follows nobody else while the tapped skater is out of the picture', async () => {
  const tappedTrack = startTrack(drawPeople(0, getBothSkaters(0)), estimateDrawnPerson(getFarSkater(0)));
  const script: PeopleScript = (timeMs) => (timeMs < 1000 ? getBothSkaters(timeMs) : [getNearSkater(timeMs)]);

  const observations = await observeScript(script, { tappedTrack });

  expect(observations.findLast(({ pose }) => pose)?.timeMs).toBe(900);
});

test('does not take a much nearer skater in the same colors for a tapped one who was just lost', async () => {
  const getLookalike = (timeMs: number): DrawnPerson => ({ ...getNearSkater(timeMs), luma: getFarSkater(timeMs).luma });
  const tappedTrack = startTrack(drawPeople(0, getBothSkaters(0)), estimateDrawnPerson(getFarSkater(0)));
  const script: PeopleScript = (timeMs) => [getLookalike(timeMs), ...(timeMs < 1000 ? [getFarSkater(timeMs)] : [])];

  const observations = await observeScript(script, { tappedTrack });

  expect(observations.findLast(({ pose }) => pose)?.timeMs).toBe(900);
});

test('finds the skater again after a cut', async () => {
  const getSkater = (timeMs: number): DrawnPerson => createMovingPerson(timeMs, timeMs < 1000 ? 60 : 300, 100);

  expectToFollow(await observeScript((timeMs) => [getSkater(timeMs)]), getSkater, 1600);
});

test('observes nobody in an empty rink', async () => {
  expect((await observeScript(() => [])).map(({ pose }) => pose)).toEqual(FRAME_TIMES_MS.map(() => null));
});

test('estimates every third frame while the skater glides', async () => {
  const observations = await observeScript((timeMs) => [getNearSkater(timeMs)]);

  expect(observations.slice(-15).filter(({ pose }) => pose)).toHaveLength(5);
});

test('estimates every other frame while the skater moves unpredictably in the picture', async () => {
  const getSway = (timeMs: number): number => 20 * Math.sin((2 * Math.PI * timeMs) / 400);
  const observations = await observeScript((timeMs) => [createMovingPerson(timeMs, 200 + getSway(timeMs), 110)]);

  expect(observations.filter(({ pose }) => pose)).toHaveLength(FRAME_TIMES_MS.length / 2);
});

test('estimates every frame while the skater rises', async () => {
  const getRise = (timeMs: number): number => 0.1 * Math.min(400, Math.max(0, timeMs - 1100));
  const observations = await observeScript((timeMs) => [{ ...getNearSkater(timeMs), y: 150 - getRise(timeMs) }]);

  expect(observations.filter(({ timeMs, pose }) => timeMs >= 1100 && timeMs <= 1500 && pose)).toHaveLength(5);
});
