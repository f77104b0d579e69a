import { drawRinkFrame, type DrawnSkater } from '@/dev/testing/rinkFrames';

import { FRAME_TIMEOUT_MS, LiveTracking } from './liveTracking';

const SKATER = { x: 240, y: 180, height: 60 };
const SKATER_POINT = { x: 0.5, y: 180 / 270 };

function startTracking() {
  const camera = { skaters: [SKATER] as DrawnSkater[], isStalled: false, isAppActive: true, panX: 0 };
  const renderer = {
    drawPreview: jest.fn(),
    readFrame() {
      if (!camera.isStalled) camera.panX++;
      return drawRinkFrame(camera);
    },
  };
  const listener = { onFirstFrame: jest.fn(), onFramesUnavailable: jest.fn() };
  const onSample = jest.fn();
  const tracking = new LiveTracking(onSample, () => camera.isAppActive);
  const stop = tracking.start(renderer, listener);
  return { camera, renderer, listener, onSample, tracking, stop };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => Number(setTimeout(() => callback(performance.now()), 16));
  globalThis.cancelAnimationFrame = (requestId) => clearTimeout(requestId);
});
afterEach(() => jest.useRealTimers());

test('reports the first frame once', () => {
  const { listener } = startTracking();

  jest.advanceTimersByTime(500);

  expect(listener.onFirstFrame).toHaveBeenCalledTimes(1);
});

test('reports that frames are unavailable when the picture never changes', () => {
  const { camera, listener } = startTracking();
  camera.isStalled = true;

  jest.advanceTimersByTime(FRAME_TIMEOUT_MS + 500);

  expect(listener.onFirstFrame).not.toHaveBeenCalled();
  expect(listener.onFramesUnavailable).toHaveBeenCalledTimes(1);
});

test('samples the box 15 times a second after a tap', () => {
  const { tracking, onSample } = startTracking();
  tracking.setTarget(SKATER_POINT);
  onSample.mockClear();

  jest.advanceTimersByTime(1000);

  expect(Math.abs(onSample.mock.calls.length - 15)).toBeLessThanOrEqual(1);
});

test('changes the target on another tap', () => {
  const { camera, tracking } = startTracking();
  camera.skaters = [SKATER, { ...SKATER, x: 400 }];
  tracking.setTarget(SKATER_POINT);

  tracking.setTarget({ ...SKATER_POINT, x: 400 / 480 });

  expect(tracking.store.getState().box!.x).toBeGreaterThan(0.75);
});

test('finds a target without a tap', () => {
  const { camera, tracking } = startTracking();
  camera.skaters = [{ ...SKATER, x: 400 }];

  tracking.findTarget();

  expect(tracking.store.getState().box!.x).toBeGreaterThan(0.75);
});

test.each([
  [900, 'tracking'],
  [1500, 'lost'],
])('after %i ms without the skater the status is %s', (durationMs, status) => {
  const { camera, tracking } = startTracking();
  tracking.setTarget(SKATER_POINT);
  camera.skaters = [];

  jest.advanceTimersByTime(durationMs);

  expect(tracking.store.getState().status).toBe(status);
});

test('ends the path when the target is cleared', () => {
  const { tracking, onSample } = startTracking();
  tracking.setTarget(SKATER_POINT);

  tracking.clearTarget();

  expect(onSample).toHaveBeenLastCalledWith(null);
});

test('reads no frame while the app is inactive', () => {
  const { camera, renderer, tracking } = startTracking();
  const readFrame = jest.spyOn(renderer, 'readFrame');
  camera.isAppActive = false;

  tracking.setTarget(SKATER_POINT);
  jest.advanceTimersByTime(500);

  expect(readFrame).not.toHaveBeenCalled();
});

test('draws nothing after it is stopped', () => {
  const { renderer, stop } = startTracking();

  stop();
  jest.advanceTimersByTime(100);

  expect(renderer.drawPreview).not.toHaveBeenCalled();
});
