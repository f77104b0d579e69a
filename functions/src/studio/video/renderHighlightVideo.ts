import { setMaxListeners } from 'node:events';
import { resolve } from 'node:path';
import pLimit from 'p-limit';

import { assertTotalDurationWithinLimit, RENDER_DEADLINE_MS } from '@/domain/studio/limits';
import { CLOSING_CARD_DURATION_MS, TITLE_DURATION_MS } from '@/domain/studio/videoLayout';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';
import { type FfmpegOptions, runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';
import { withTemporaryDirectory } from '@/functions/src/ffmpeg/temporaryDirectory';
import { drawClosingCard } from '@/functions/src/studio/artwork/closingCard';
import { drawTitleCard } from '@/functions/src/studio/artwork/titleCard';

import { ARTWORK_COLOR_FILTER, buildRepeatFilters, writeArtworkInput } from './artworkLayers';
import { type ClipScene, encodeClipScene, TITLE_FILE_NAME } from './clipScene';
import { convertMsToFrames, STILL_FRAME_COUNT, VIDEO_ENCODER_ARGUMENTS } from './encoding';
import type { HighlightClip, HighlightMusic, HighlightVideo, Scene } from './highlightVideo';
import { createMusicSoundtrack, createRinkSoundtrack, joinScenes, type Soundtrack } from './joinScenes';
import { attributeFailureTo, createUnreadableSourceError } from './sourceErrors';

const CLOSING_CARD_FILE_NAME = 'closing.mp4';
/** x264 uses every core, so more processes only fill the gaps while one seeks or flushes, and each costs memory. */
const MAX_ENCODER_COUNT = 3;

export interface RenderOptions {
  signal?: AbortSignal;
  /** Receives the fraction of the clips' frames that has been encoded. */
  onProgress?: (fraction: number) => void;
}

async function probeClip(
  clip: HighlightClip,
  options: FfmpegOptions,
): Promise<Omit<ClipScene, 'fileName' | 'soundFileName'>> {
  const { video, audio, durationMs } = await attributeFailureTo(clip, probeMedia(clip.source, options));
  if (!video) throw createUnreadableSourceError(clip, 'A clip has no video stream');
  const endMs = Math.min(clip.endMs, video.durationMs ?? durationMs ?? Infinity);
  const frameCount = convertMsToFrames(endMs - clip.startMs);
  if (frameCount < 1) throw createUnreadableSourceError(clip, `A clip has no frames after startMs=${clip.startMs}`);
  return { clip: { ...clip, endMs }, video, audio, frameCount };
}

async function probeMusic(music: HighlightMusic, options: FfmpegOptions): Promise<Soundtrack> {
  const { audio, durationMs } = await attributeFailureTo(music, probeMedia(music.source, options));
  if (!audio) throw createUnreadableSourceError(music, 'The music has no audio stream');
  const startMs = durationMs !== null && music.startMs < durationMs ? music.startMs : 0;
  return createMusicSoundtrack({ ...music, startMs }, audio.streamIndex);
}

function repeatStill(fileName: string, durationMs: number): Scene[] {
  const repeatCount = convertMsToFrames(durationMs) / STILL_FRAME_COUNT;
  return Array.from({ length: repeatCount }, () => ({ fileName, frameCount: STILL_FRAME_COUNT }));
}

/** Runs `jobs` in parallel. The first failure aborts the rest, and is thrown once all of them have stopped. */
async function runJobs(jobs: (() => Promise<unknown>)[], abortController: AbortController): Promise<void> {
  const limit = pLimit(MAX_ENCODER_COUNT);
  await Promise.all(jobs.map((job) => limit(job).catch((error: unknown) => abortController.abort(error))));
  abortController.signal.throwIfAborted();
}

/**
 * Renders `video` to the MP4 file at `outputPath`. Rejects with `limitExceeded` before it encodes anything, and with
 * `unreadableMedia`, whose `userMessage` names the file, for a source that cannot be decoded.
 */
export async function renderHighlightVideo(
  { format, titleCard, clips, music }: HighlightVideo,
  outputPath: string,
  { signal: callerSignal, onProgress }: RenderOptions = {},
): Promise<{ durationMs: number }> {
  const abortController = new AbortController();
  const signal = AbortSignal.any([abortController.signal, ...(callerSignal ? [callerSignal] : [])]);
  // Every source is probed at once, and each process listens to the signal.
  setMaxListeners(2 * (clips.length + MAX_ENCODER_COUNT), signal);

  const [musicSoundtrack, ...probedClips] = await Promise.all([
    music && probeMusic(music, { signal }),
    ...clips.map((clip) => probeClip(clip, { signal })),
  ]);
  assertTotalDurationWithinLimit(probedClips.map(({ clip }) => clip));
  const clipScenes: ClipScene[] = probedClips.map((probedClip, index) => ({
    ...probedClip,
    fileName: `clip${index}.mp4`,
    soundFileName: music ? null : `clip${index}.wav`,
  }));
  const encodedFrameCounts = clipScenes.map(() => 0);
  const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
  const totalFrameCount = sum(clipScenes.map((scene) => scene.frameCount));

  return withTemporaryDirectory(async (workingDirectory) => {
    const ffmpegOptions = { signal, workingDirectory, timeoutMs: RENDER_DEADLINE_MS };
    const titleInput = await writeArtworkInput(drawTitleCard(titleCard, format), workingDirectory, 'title.rgba');
    const closingCardInput = await writeArtworkInput(drawClosingCard(format), workingDirectory, 'closing.rgba');

    const clipJobs = clipScenes.map(
      (scene, index) => () =>
        encodeClipScene(scene, {
          format,
          titleInput: index === 0 ? titleInput : null,
          closingCardInput: index === clipScenes.length - 1 ? closingCardInput : null,
          ffmpegOptions,
          onFramesEncoded: (frameCount) => {
            encodedFrameCounts[index] = frameCount;
            onProgress?.(sum(encodedFrameCounts) / totalFrameCount);
          },
        }),
    );
    const stillFilters = `${ARTWORK_COLOR_FILTER},setsar=1,${buildRepeatFilters(STILL_FRAME_COUNT)}`;
    const stillArguments = [
      ...closingCardInput,
      '-vf',
      stillFilters,
      ...VIDEO_ENCODER_ARGUMENTS,
      CLOSING_CARD_FILE_NAME,
    ];
    await runJobs([...clipJobs, () => runFfmpeg(stillArguments, ffmpegOptions)], abortController);

    const scenes = [
      ...repeatStill(TITLE_FILE_NAME, TITLE_DURATION_MS),
      ...clipScenes,
      ...repeatStill(CLOSING_CARD_FILE_NAME, CLOSING_CARD_DURATION_MS),
    ];
    const soundtrack =
      musicSoundtrack ?? createRinkSoundtrack(clipScenes.flatMap((scene) => scene.soundFileName ?? []));
    const joining = joinScenes(scenes, soundtrack, resolve(outputPath), ffmpegOptions);
    return { durationMs: await (music ? attributeFailureTo(music, joining) : joining) };
  });
}
