import { createSimulatedClip } from '@/dev/testing/simulatedPlayer';

import { followLeader } from './followLeader';

jest.useFakeTimers();

function createPair({ leaderFrameRate = 30, offsetMs = 1000 } = {}) {
  const leader = createSimulatedClip({
    frameRate: leaderFrameRate,
    range: { startMs: 2000, endMs: 4000 },
    isLooping: true,
  });
  const follower = createSimulatedClip();
  followLeader(leader.controller, follower.controller, offsetMs);
  return { leader, follower };
}

function collectFollowerFrames({ leader, follower }: ReturnType<typeof createPair>, stepCount: number): number[] {
  return Array.from({ length: stepCount }, () => {
    leader.controller.stepFrames(1);
    return follower.player.displayedFrameIndex;
  });
}

test('starts the follower at the offset', () => {
  expect(createPair().follower.player.displayedFrameIndex).toBe(90);
});

test('steps both clips by one frame at equal frame rates, whatever the offset', () => {
  expect(collectFollowerFrames(createPair({ offsetMs: 1016 }), 4)).toEqual([91, 92, 93, 94]);
});

test('steps a 30 fps follower on every fourth step of a 120 fps leader', () => {
  expect(collectFollowerFrames(createPair({ leaderFrameRate: 120 }), 8)).toEqual([90, 90, 90, 91, 91, 91, 91, 92]);
});

test('steps both clips by one frame although their frame times jitter', () => {
  const leader = createSimulatedClip({ frameTimesMs: [0, 32, 68, 99, 134] });
  const follower = createSimulatedClip({ frameTimesMs: [0, 35, 66, 101, 133] });
  followLeader(leader.controller, follower.controller, 0);

  expect(collectFollowerFrames({ leader, follower }, 4)).toEqual([1, 2, 3, 4]);
});

test('does not restart a follower that the system has stopped', () => {
  const { leader, follower } = createPair();
  leader.controller.play();
  follower.player.pause();

  leader.player.advanceTo(2200);

  expect(follower.player.isPlaying).toBe(false);
});

test('plays the follower at the speed of the leader', () => {
  const { leader, follower } = createPair();

  leader.controller.setSpeed(0.5);
  leader.controller.play();

  expect([follower.player.isPlaying, follower.player.playbackRate]).toEqual([true, 0.5]);
});

test.each([
  [3100, 1.3],
  [3380, 1],
  [3600, 0.7],
])('plays a follower at %s ms, where 3400 ms is expected, at %s times the speed', (followerTimeMs, expectedSpeed) => {
  const { leader, follower } = createPair();
  leader.controller.play();
  follower.player.advanceTo(followerTimeMs);

  leader.player.advanceTo(2400);

  expect(follower.player).toMatchObject({ playbackRate: expectedSpeed, currentTime: followerTimeMs / 1000 });
});

test('seeks a follower that is a second behind', () => {
  const { leader, follower } = createPair();
  leader.controller.play();

  leader.player.advanceTo(3000);

  expect(follower.player.displayedFrameIndex).toBe(120);
});

test('restarts a follower that reached its end when the leader loops', () => {
  const { leader, follower } = createPair({ offsetMs: 6000 });
  leader.controller.play();
  leader.player.advanceTo(3990);
  follower.player.reachEnd();

  leader.player.advanceTo(4010);

  expect([follower.player.displayedFrameIndex, follower.player.isPlaying]).toEqual([240, true]);
});
