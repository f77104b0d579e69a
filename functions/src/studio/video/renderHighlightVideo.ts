import { setMaxListeners } from 'node:events';

import pLimit from 'p-limit';

import { assertTotalDurationWithinLimit, RENDER_DEADLINE_MS } from '@/domain/studio/limits';
import { CLOSING_CARD_DURATION_MS, TITLE_DURATION_MS } from '@/domain/studio/videoLayout';
import { withTemporaryDirectory } from '@/functions/src/ffmpeg/temporaryDirectory';

import { encodeClipScene, probeClipScene } from './clipScene';
import { convertFramesToMs } from './encoding';
import type { HighlightVideo, Scene } from './highlightVideo';
import { joinScenes } from './joinScenes';
import { encodeMusic, encodeRinkSound } from './soundtrack';
import {
  CLOSING_CARD_FILE_NAME,
  encodeClosingCard,
  repeatStill,
  TITLE_FILE_NAME,
  writeCardInputs,
} from './stillScenes';

/** x264 uses every core, so more processes only fill the gaps while one seeks or flushes, and each costs memory. */
const MAX_ENCODER_COUNT = 3;

export interface RenderOptions {
  signal?: AbortSignal;
  /** Receives the fraction of the clips' frames that has been encoded. */
  onProgress?: (fraction: number) => void;
}

function countFrames(scenes: readonly Pick<Scene, 'frameCount'>[]): number {
  return scenes.reduce((total, scene) => total + scene.frameCount, 0);
}

/** Runs `jobs` in parallel. The first failure aborts the rest, and is thrown once all of them have stopped. */
async function runJobs(jobs: (() => Promise<void>)[], abortController: AbortController): Promise<void> {
  const limit = pLimit(MAX_ENCODER_COUNT);
  await Promise.all(jobs.map((job) => limit(job).catch((error: unknown) => abortController.abort(error))));
  abortController.signal.throwIfAborted();
}

/**
 * Renders `video` to the MP4 file at `outputPath`. Rejects with `limitExceeded` before it encodes anything, and with
 * `unreadableMedia`, whose `userMessage` names the file, for a source that cannot be decoded.
 */
export function renderHighlightVideo(
  { format, titleCard, clips, music }: HighlightVideo,
  outputPath: string,
  { signal: callerSignal, onProgress }: RenderOptions = {},
): Promise<{ durationMs: number }> {
  const abortController = new AbortController();
  const signal = AbortSignal.any([abortController.signal, ...(callerSignal ? [callerSignal] : [])]);
  // Every clip is probed at once, and each process listens to the signal.
  setMaxListeners(clips.length + MAX_ENCODER_COUNT, signal);

  return withTemporaryDirectory(async (workingDirectory) => {
    const context = { signal, workingDirectory, timeoutMs: RENDER_DEADLINE_MS };
    const probing = Promise.all(clips.map((clip, index) => probeClipScene(clip, `clip${index}`, signal)));
    // The cards are drawn while the probes run, and are complete even if one fails, so the directory can be removed.
    const drawing = writeCardInputs(titleCard, format, workingDirectory);
    await Promise.allSettled([probing, drawing]);
    const [clipScenes, { titleInput, closingCardInput }] = await Promise.all([probing, drawing]);
    assertTotalDurationWithinLimit(clipScenes.map(({ clip }) => clip));

    const scenes = [
      ...repeatStill(TITLE_FILE_NAME, TITLE_DURATION_MS),
      ...clipScenes,
      ...repeatStill(CLOSING_CARD_FILE_NAME, CLOSING_CARD_DURATION_MS),
    ];
    const durationMs = convertFramesToMs(countFrames(scenes));
    const encodedParts = clipScenes.map(() => ({ frameCount: 0 }));
    const clipJobs = clipScenes.map(
      (scene, index) => () =>
        encodeClipScene(scene, {
          format,
          keepsSound: music === null,
          titleInput: index === 0 ? titleInput : null,
          closingCardInput: index === clipScenes.length - 1 ? closingCardInput : null,
          context,
          onFramesEncoded: (frameCount) => {
            encodedParts[index] = { frameCount };
            onProgress?.(countFrames(encodedParts) / countFrames(clipScenes));
          },
        }),
    );
    const musicJobs = music ? [() => encodeMusic(music, durationMs, context)] : [];
    await runJobs([...musicJobs, ...clipJobs, () => encodeClosingCard(closingCardInput, context)], abortController);

    const soundFileNames = clipScenes.map((scene) => scene.soundFileName);
    if (!music) await encodeRinkSound(soundFileNames, durationMs, context);
    await joinScenes(scenes, outputPath, context);
    return { durationMs: Math.round(durationMs) };
  });
}
