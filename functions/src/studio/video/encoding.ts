export const FRAME_RATE = 30;
export const SAMPLE_RATE = 48_000;

/** A still is encoded once at this length and repeated when the scenes are joined. */
export const STILL_FRAME_COUNT = 12;

/** Every scene uses these settings. `stitchable` makes their headers identical, so they join without re-encoding. */
export const VIDEO_ENCODER_ARGUMENTS = [
  ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '20', '-maxrate', '12M', '-bufsize', '24M'],
  ...['-x264-params', 'stitchable=1', '-g', `${2 * FRAME_RATE}`, '-r', `${FRAME_RATE}`, '-pix_fmt', 'yuv420p'],
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'],
];

export const AUDIO_ENCODER_ARGUMENTS = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '192k'];

export const DROP_METADATA_ARGUMENTS = ['-map_metadata', '-1', '-map_chapters', '-1'];

export const AUDIO_FORMAT_FILTER = `aformat=sample_rates=${SAMPLE_RATE}:channel_layouts=stereo`;

export function convertMsToFrames(durationMs: number): number {
  return Math.round((durationMs * FRAME_RATE) / 1000);
}

export function convertFramesToMs(frameCount: number): number {
  return (frameCount * 1000) / FRAME_RATE;
}
