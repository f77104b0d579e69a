import { createSimulatedClip, listConstantFrameTimesMs, SimulatedPlayer } from '@/dev/testing/simulatedPlayer';

const RANGE = { startMs: 2000, endMs: 3000 };
/** A nominal 30 fps, with jitter, a dropped frame and a burst. */
const VARIABLE_FRAME_TIMES_MS = [0, 31, 68, 133, 150, 167, 184, 226, 268];

describe.each(['containingFrame', 'nextFrame'] as const)('with a player that seeks to the %s', (seekRounding) => {
  test.each([23.976, 24, 29.97, 30, 59.94, 120, 240])('shows every frame once at %s fps', (frameRate) => {
    const { controller, player } = createSimulatedClip({ frameRate, seekRounding });
    const stepRepeatedly = (frameCount: number) =>
      Array.from({ length: 200 }, () => {
        controller.stepFrames(frameCount);
        return player.displayedFrameIndex;
      });

    expect(stepRepeatedly(1)).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
    expect(stepRepeatedly(-1)).toEqual(Array.from({ length: 200 }, (_, index) => 199 - index));
  });

  test('shows every frame of a variable-rate video once', () => {
    const { controller, player } = createSimulatedClip({ frameTimesMs: VARIABLE_FRAME_TIMES_MS, seekRounding });

    const frameIndexes = Array.from({ length: 8 }, () => {
      controller.stepFrames(1);
      return player.displayedFrameIndex;
    });

    expect(frameIndexes).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  test('steps from the frame on which playback was paused', () => {
    const { controller, player } = createSimulatedClip({ seekRounding });
    controller.play();
    player.advanceTo(1020);

    controller.stepFrames(1);

    expect(player.displayedFrameIndex).toBe(31);
  });
});

test('stays on the first frame when stepping back from it', () => {
  const { controller } = createSimulatedClip();

  controller.stepFrames(-1);

  expect(controller.getPositionMs()).toBe(0);
});

test('stays on the last frame when stepping past it', () => {
  const { controller, player } = createSimulatedClip();

  controller.stepFrames(1000);

  expect(player.displayedFrameIndex).toBe(299);
});

test('applies a seek and a play request once the video has loaded', () => {
  const { controller, player } = createSimulatedClip({ isLoaded: false });
  controller.seekTo(4000);
  controller.play();

  player.changeStatus('readyToPlay');

  expect([player.displayedFrameIndex, player.isPlaying]).toEqual([120, true]);
});

test('keeps a paused player paused when the speed changes', () => {
  const { controller, player } = createSimulatedClip();

  controller.setSpeed(0.25);

  expect(player.isPlaying).toBe(false);
});

test('plays at the speed that was chosen while paused', () => {
  const { controller, player } = createSimulatedClip();
  controller.setSpeed(0.25);

  controller.play();

  expect(player.playbackRate).toBe(0.25);
});

test('returns to the start of a looping range at its end', () => {
  const { controller, player } = createSimulatedClip({ range: RANGE, isLooping: true });
  controller.play();

  player.advanceTo(3010);

  expect([player.displayedFrameIndex, player.isPlaying]).toEqual([60, true]);
});

test('restarts a looping clip that the player stopped at its end', () => {
  const { controller, player } = createSimulatedClip({ isLooping: true });
  controller.play();

  player.reachEnd();

  expect([player.displayedFrameIndex, player.isPlaying]).toEqual([0, true]);
});

test('stops on the last frame of a range that does not loop, and reports it', () => {
  const onEnd = jest.fn();
  const { controller, player } = createSimulatedClip({ range: RANGE, onEnd });
  controller.play();

  player.advanceTo(3010);

  expect([player.displayedFrameIndex, player.isPlaying, onEnd.mock.calls.length]).toEqual([89, false, 1]);
});

test('continues through the video after playing one range once', () => {
  const { controller, player } = createSimulatedClip();
  controller.playOnce(RANGE);
  player.advanceTo(3010);
  const wasPlayingAtEnd = player.isPlaying;

  controller.play();
  player.advanceTo(5000);

  expect([wasPlayingAtEnd, player.isPlaying, controller.getPositionMs()]).toEqual([false, true, 5000]);
});

test('plays from the start of the range when the position is outside it', () => {
  const { controller, player } = createSimulatedClip({ range: RANGE });
  controller.seekTo(8000);

  controller.play();

  expect(player.displayedFrameIndex).toBe(60);
});

test('resumes at the same frame on a replacement player', () => {
  const { controller } = createSimulatedClip();
  controller.seekTo(4000);
  const replacement = new SimulatedPlayer(listConstantFrameTimesMs(30), 'containingFrame');

  controller.attach(replacement);
  replacement.changeStatus('readyToPlay');

  expect(replacement.displayedFrameIndex).toBe(120);
});

test('stops playing when the player fails', () => {
  const { controller, player } = createSimulatedClip();
  controller.play();

  player.changeStatus('error');

  expect(controller.store.getState()).toMatchObject({ status: 'error', isPlaying: false });
});

test('plays an earlier range although the player still reports the position before the seek', () => {
  const { controller, player } = createSimulatedClip();
  controller.play();
  player.advanceTo(8000);
  controller.playOnce(RANGE);

  player.advanceTo(8033);

  expect(controller.store.getState()).toMatchObject({ isPlaying: true, positionMs: RANGE.startMs });
});

test('pauses at the target of a seek that the player has not completed', () => {
  const { controller, player } = createSimulatedClip();
  controller.playOnce(RANGE);
  player.currentTime = 0;

  controller.pause();

  expect(controller.getPositionMs()).toBe(RANGE.startMs);
});

test('shows the requested frame once the frame times are known', () => {
  const { controller } = createSimulatedClip();
  controller.seekTo(150);

  const timing = { ...controller.getTiming(), frameTimesMs: VARIABLE_FRAME_TIMES_MS };
  controller.configure({ timing, range: RANGE, isLooping: false, isMuted: false });

  expect(controller.getPositionMs()).toBe(150);
});

describe('when the player stops by itself', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function createPlayingClip() {
    const clip = createSimulatedClip();
    clip.controller.play();
    clip.player.advanceTo(1020);
    return clip;
  }

  test('pauses on the displayed frame', () => {
    const { controller, player } = createPlayingClip();

    player.pause();
    jest.runAllTimers();

    expect(controller.store.getState()).toMatchObject({ isPlaying: false, positionMs: 1000 });
  });

  test('keeps playing if the player resumes at once', () => {
    const { controller, player } = createPlayingClip();

    player.pause();
    player.play();
    jest.runAllTimers();

    expect(controller.store.getState().isPlaying).toBe(true);
  });

  test('keeps playing while the player is buffering', () => {
    const { controller, player } = createPlayingClip();

    player.changeStatus('loading');
    player.pause();
    jest.runAllTimers();

    expect(controller.store.getState().isPlaying).toBe(true);
  });
});

test('does not assign an unchanged muted value, which would reset the iOS audio session', () => {
  const { controller, player } = createSimulatedClip();
  const setMuted = jest.fn();
  Object.defineProperty(player, 'muted', { get: () => false, set: setMuted });

  controller.configure({
    timing: { durationMs: 10_000, frameRate: 30 },
    range: RANGE,
    isLooping: true,
    isMuted: false,
  });

  expect(setMuted).not.toHaveBeenCalled();
});
