import { TITLE_DURATION_MS } from '@/domain/studio/videoLayout';
import { buildInputArguments, formatSeconds } from '@/functions/src/ffmpeg/inputArguments';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';
import { type FfmpegOptions, runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

import { AUDIO_ENCODER_ARGUMENTS, AUDIO_FORMAT_FILTER } from './encoding';
import type { HighlightMusic } from './highlightVideo';
import { attributeFailureTo, createUnreadableSourceError } from './sourceErrors';

export const SOUNDTRACK_FILE_NAME = 'soundtrack.m4a';

const MUSIC_FADE_IN_MS = 800;
const MUSIC_FADE_OUT_MS = 2000;

/** `filters` must produce endless sound, which is cut at `durationMs`. */
async function encodeSoundtrack(
  inputArguments: string[],
  filters: string[],
  durationMs: number,
  options: FfmpegOptions,
): Promise<void> {
  const graph = `${filters.join(',')},atrim=end=${formatSeconds(durationMs)}[sound]`;
  await runFfmpeg(
    [...inputArguments, '-filter_complex', graph, '-map', '[sound]', ...AUDIO_ENCODER_ARGUMENTS, SOUNDTRACK_FILE_NAME],
    options,
  );
}

/** Writes the music from its start point, and then the whole track as often as `durationMs` needs. */
export async function encodeMusic(music: HighlightMusic, durationMs: number, options: FfmpegOptions): Promise<void> {
  const { audio, durationMs: trackDurationMs } = await attributeFailureTo(music, probeMedia(music.source, options));
  if (!audio || !trackDurationMs) throw createUnreadableSourceError(music, 'The music has no sound');
  const startMs = music.startMs < trackDurationMs ? music.startMs : 0;
  const inputArguments = ['-stream_loop', '-1', ...buildInputArguments(music.source, { startMs })];
  const filters = [
    `[0:${audio.streamIndex}]${AUDIO_FORMAT_FILTER}`,
    'asetpts=N/SR/TB',
    `afade=type=in:duration=${formatSeconds(MUSIC_FADE_IN_MS)}`,
    `afade=type=out:start_time=${formatSeconds(durationMs - MUSIC_FADE_OUT_MS)}:duration=${formatSeconds(MUSIC_FADE_OUT_MS)}`,
  ];
  await attributeFailureTo(music, encodeSoundtrack(inputArguments, filters, durationMs, options));
}

/** Writes each clip's own sound in turn, with silence during the title and the closing card. */
export function encodeRinkSound(soundFileNames: string[], durationMs: number, options: FfmpegOptions): Promise<void> {
  const inputArguments = soundFileNames.flatMap((fileName) => ['-i', fileName]);
  const filters = [`concat=n=${soundFileNames.length}:v=0:a=1`, `adelay=${TITLE_DURATION_MS}:all=1`, 'apad'];
  return encodeSoundtrack(inputArguments, filters, durationMs, options);
}
