import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { formatSeconds } from '@/functions/src/ffmpeg/inputArguments';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

import { convertFramesToMs, DROP_METADATA_ARGUMENTS } from './encoding';
import type { RenderContext, Scene } from './highlightVideo';
import { SOUNDTRACK_FILE_NAME } from './soundtrack';

const SCENE_LIST_FILE_NAME = 'scenes.txt';

/** Copies `scenes` and the soundtrack into one MP4 file with its index at the front. */
export async function joinScenes(scenes: readonly Scene[], outputPath: string, context: RenderContext): Promise<void> {
  const sceneList = scenes.map(
    ({ fileName, frameCount }) => `file ${fileName}\nduration ${formatSeconds(convertFramesToMs(frameCount))}\n`,
  );
  await writeFile(join(context.workingDirectory, SCENE_LIST_FILE_NAME), sceneList.join(''));
  await runFfmpeg(
    [
      ...['-f', 'concat', '-auto_convert', '0', '-i', SCENE_LIST_FILE_NAME, '-i', SOUNDTRACK_FILE_NAME],
      ...['-map', '0:v', '-map', '1:a', '-c', 'copy', ...DROP_METADATA_ARGUMENTS],
      ...['-movflags', '+faststart', '-f', 'mp4', `file:${resolve(outputPath)}`],
    ],
    context,
  );
}
