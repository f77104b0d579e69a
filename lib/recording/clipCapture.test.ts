import type { Recording } from './cameraService';
import { ClipCapture, MIN_CLIP_DURATION_MS } from './clipCapture';

const RECORDING: Recording = { uri: 'file:///cache/1.mp4', contentType: 'video/mp4', orientation: 'portrait' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not time out when the app is suspended between the stop and the file', async () => {
  let resolveRecording: (recording: Recording) => void;
  const record = () => new Promise<Recording>((resolve) => (resolveRecording = resolve));
  const capture = new ClipCapture({ record, stopRecording: jest.fn(), createTexture: jest.fn() });
  jest.advanceTimersByTime(MIN_CLIP_DURATION_MS);
  capture.stop();

  // After a suspension of any length, each overdue timer fires once.
  jest.runOnlyPendingTimers();
  resolveRecording!(RECORDING);

  expect(await capture.result).toMatchObject({ outcome: 'stopped', recording: RECORDING });
});
