import type { StudioFormat } from '@/domain/records/studio';
import { OUTPUT_SIZES } from '@/domain/studio/videoLayout';
import { buildInputArguments } from '@/functions/src/ffmpeg/inputArguments';
import { type AudioStreamInfo, probeMedia, type VideoStreamInfo } from '@/functions/src/ffmpeg/probeMedia';
import { streamFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';
import { drawCaption, getCaptionPosition } from '@/functions/src/studio/artwork/caption';

import { writeArtworkInput } from './artworkLayers';
import { buildPictureGraph, buildSoundChain } from './clipFilterGraph';
import { prepareFramingFilters } from './clipFraming';
import { convertFramesToMs, convertMsToFrames, DROP_METADATA_ARGUMENTS, VIDEO_ENCODER_ARGUMENTS } from './encoding';
import type { HighlightClip, RenderContext, Scene } from './highlightVideo';
import { attributeFailureTo, createUnreadableSourceError } from './sourceErrors';
import { TITLE_FILE_NAME } from './stillScenes';

/** A clip whose source has been probed. */
export interface ClipScene extends Scene {
  clip: HighlightClip;
  video: VideoStreamInfo;
  audio: AudioStreamInfo | null;
  soundFileName: string;
}

export interface ClipSceneOptions {
  format: StudioFormat;
  /** Writes the clip's sound to `soundFileName`. */
  keepsSound: boolean;
  /** The input arguments of each card that this clip touches. With a title, TITLE_FILE_NAME is written too. */
  titleInput: string[] | null;
  closingCardInput: string[] | null;
  context: RenderContext;
  onFramesEncoded: (frameCount: number) => void;
}

/** `fileStem` names the scene's files. The clip's end is clamped to that of its video. */
export async function probeClipScene(clip: HighlightClip, fileStem: string, signal: AbortSignal): Promise<ClipScene> {
  const { video, audio, durationMs } = await attributeFailureTo(clip, probeMedia(clip.source, { signal }));
  if (!video) throw createUnreadableSourceError(clip, 'A clip has no video stream');
  const endMs = Math.min(clip.endMs, video.durationMs ?? durationMs ?? Infinity);
  const frameCount = convertMsToFrames(endMs - clip.startMs);
  if (frameCount < 1) throw createUnreadableSourceError(clip, `A clip has no frames after startMs=${clip.startMs}`);
  return {
    clip: { ...clip, endMs },
    video,
    audio,
    frameCount,
    fileName: `${fileStem}.mp4`,
    soundFileName: `${fileStem}.wav`,
  };
}

async function prepareArguments(scene: ClipScene, options: ClipSceneOptions): Promise<string[]> {
  const { clip, frameCount, fileName, soundFileName } = scene;
  const { format, keepsSound, titleInput, closingCardInput } = options;
  const directory = options.context.workingDirectory;
  const caption = drawCaption(clip.caption);

  // One extra frame is read, because the frame rate conversion can drop the last one.
  const inputs = [
    buildInputArguments(clip.source, { startMs: clip.startMs, durationMs: convertFramesToMs(frameCount + 1) }),
  ];
  const addInput = (input: string[]): number => inputs.push(input) - 1;
  const chains = buildPictureGraph({
    videoStreamIndex: scene.video.streamIndex,
    framingFilters: await prepareFramingFilters(scene, format, directory),
    frameCount,
    outputSize: OUTPUT_SIZES[format],
    captionPosition: getCaptionPosition(caption, format),
    captionInput: addInput(await writeArtworkInput(caption, directory, `${fileName}.caption`)),
    titleInput: titleInput && addInput(titleInput),
    closingCardInput: closingCardInput && addInput(closingCardInput),
  });
  if (keepsSound) chains.push(buildSoundChain(scene.audio?.streamIndex ?? null, frameCount));

  const videoOutputArguments = [...VIDEO_ENCODER_ARGUMENTS, ...DROP_METADATA_ARGUMENTS];
  return [
    ...['-progress', 'pipe:1', ...inputs.flat(), '-filter_complex', chains.join(';')],
    ...['-map', '[scene]', ...videoOutputArguments, fileName],
    ...(titleInput ? ['-map', '[titleStill]', ...videoOutputArguments, TITLE_FILE_NAME] : []),
    ...(keepsSound ? ['-map', '[sound]', ...DROP_METADATA_ARGUMENTS, soundFileName] : []),
  ];
}

/** Runs ffmpeg and returns the number of frames in its first output. */
async function encodeFrames(ffmpegArguments: string[], options: ClipSceneOptions): Promise<number> {
  let encodedFrameCount = 0;
  for await (const progressReport of streamFfmpeg(ffmpegArguments, options.context)) {
    for (const [, frameCountText] of progressReport.toString().matchAll(/^frame=(\d+)\n/gm)) {
      encodedFrameCount = Number(frameCountText);
      options.onFramesEncoded(encodedFrameCount);
    }
  }
  return encodedFrameCount;
}

/** Encodes one clip with its caption and transitions. Only the clip's range of the source is read. */
export async function encodeClipScene(scene: ClipScene, options: ClipSceneOptions): Promise<void> {
  const ffmpegArguments = await prepareArguments(scene, options);
  const encodedFrameCount = await attributeFailureTo(scene.clip, encodeFrames(ffmpegArguments, options));
  // ffmpeg reports success for a file whose index is intact but whose data ends early.
  if (encodedFrameCount < scene.frameCount) {
    throw createUnreadableSourceError(scene.clip, `Encoded ${encodedFrameCount} of ${scene.frameCount} frames`);
  }
}
