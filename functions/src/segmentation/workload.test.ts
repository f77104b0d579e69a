import { computeDecoderThreadCount, findWorkloadError, type VideoFormat } from './workload';

const RECORDED_FORMAT: VideoFormat = { codec: 'h264', width: 1080, height: 1920, frameRate: 30 };
const HEVC_4K: VideoFormat = { codec: 'hevc', width: 3840, height: 2160, frameRate: 30 };

test.each<[string, VideoFormat]>([
  ["the app's own format", RECORDED_FORMAT],
  ['H.264 at 60 fps', { ...RECORDED_FORMAT, frameRate: 60 }],
  ['1080p HEVC', { ...RECORDED_FORMAT, codec: 'hevc' }],
  ['an unknown frame rate', { ...RECORDED_FORMAT, frameRate: null }],
])('accepts 6 minutes of %s', (_, format) => {
  expect(findWorkloadError(format, 360_999)).toBeNull();
});

test('accepts a free skate of 4:10 in 1080p HEVC at 60 fps', () => {
  expect(findWorkloadError({ ...RECORDED_FORMAT, codec: 'hevc', frameRate: 60 }, 250_000)).toBeNull();
});

test.each<[string, VideoFormat, string]>([
  ['4K', HEVC_4K, '2 minutes'],
  ['1080p at 240 fps', { ...RECORDED_FORMAT, codec: 'hevc', frameRate: 240 }, '1 minute'],
  ['4K at 120 fps', { ...HEVC_4K, frameRate: 120 }, '47 seconds'],
])('refuses 3 minutes of %s, naming the limit', (_, format, expectedLimit) => {
  expect(findWorkloadError(format, 180_000)?.userMessage).toContain(`up to ${expectedLimit} long`);
});

test('decodes a cheap format with one thread', () => {
  expect(computeDecoderThreadCount(RECORDED_FORMAT, 8)).toBe(1);
});

test("decodes 4K with all of a worker's vCPUs", () => {
  expect(computeDecoderThreadCount(HEVC_4K, 4)).toBe(4);
});
