import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { TITLE_DURATION_MS } from '@/domain/studio/videoLayout';
import { buildInputArguments, formatSeconds } from '@/functions/src/ffmpeg/inputArguments';
import { type FfmpegOptions, runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

import { AUDIO_ENCODER_ARGUMENTS, AUDIO_FORMAT_FILTER, convertFramesToMs, DROP_METADATA_ARGUMENTS } from './encoding';
import type { HighlightMusic, Scene } from './highlightVideo';

const SCENE_LIST_FILE_NAME = 'scenes.txt';
const MUSIC_FADE_IN_MS = 800;
const MUSIC_FADE_OUT_MS = 2000;

/** Audio inputs, which follow the video at input 0, and the filters that combine them. */
export interface Soundtrack {
  inputArguments: string[];
  buildFilters: (durationMs: number) => string;
}

/** Plays from the start point, and then the whole track as often as the video needs. */
export function createMusicSoundtrack(music: HighlightMusic, streamIndex: number): Soundtrack {
  return {
    inputArguments: ['-stream_loop', '-1', ...buildInputArguments(music.source, { startMs: music.startMs })],
    buildFilters: (durationMs) =>
      [
        `[1:${streamIndex}]${AUDIO_FORMAT_FILTER}`,
        'asetpts=N/SR/TB',
        `afade=type=in:duration=${formatSeconds(MUSIC_FADE_IN_MS)}`,
        `afade=type=out:start_time=${formatSeconds(durationMs - MUSIC_FADE_OUT_MS)}:duration=${formatSeconds(MUSIC_FADE_OUT_MS)}`,
      ].join(','),
  };
}

/** Plays each clip's own sound, with silence during the title and the closing card. */
export function createRinkSoundtrack(soundFileNames: readonly string[]): Soundtrack {
  const inputLabels = soundFileNames.map((_, index) => `[${index + 1}:a]`).join('');
  return {
    inputArguments: soundFileNames.flatMap((fileName) => ['-i', fileName]),
    buildFilters: () =>
      `${inputLabels}concat=n=${soundFileNames.length}:v=0:a=1,adelay=${TITLE_DURATION_MS}:all=1,apad`,
  };
}

/** Copies `scenes` into one MP4 file with its index at the front, adds the sound, and returns the duration in ms. */
export async function joinScenes(
  scenes: readonly Scene[],
  soundtrack: Soundtrack,
  outputPath: string,
  ffmpegOptions: FfmpegOptions & { workingDirectory: string },
): Promise<number> {
  const durationMs = convertFramesToMs(scenes.reduce((total, scene) => total + scene.frameCount, 0));
  const sceneList = scenes.map(
    ({ fileName, frameCount }) => `file ${fileName}\nduration ${formatSeconds(convertFramesToMs(frameCount))}\n`,
  );
  await writeFile(join(ffmpegOptions.workingDirectory, SCENE_LIST_FILE_NAME), sceneList.join(''));
  await runFfmpeg(
    [
      ...['-f', 'concat', '-auto_convert', '0', '-i', SCENE_LIST_FILE_NAME, ...soundtrack.inputArguments],
      ...['-filter_complex', `${soundtrack.buildFilters(durationMs)},atrim=end=${formatSeconds(durationMs)}[sound]`],
      ...['-map', '0:v', '-c:v', 'copy', '-map', '[sound]', ...AUDIO_ENCODER_ARGUMENTS, ...DROP_METADATA_ARGUMENTS],
      ...['-movflags', '+faststart', '-f', 'mp4', `file:${outputPath}`],
    ],
    ffmpegOptions,
  );
  return Math.round(durationMs);
}
