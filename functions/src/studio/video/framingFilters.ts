import { BACKDROP_BRIGHTNESS } from '@/domain/studio/videoLayout';
import type { Size } from '@/domain/tracking/geometry';
import type { VideoStreamInfo } from '@/functions/src/ffmpeg/probeMedia';

/** A picture within this fraction of the output's size is cropped to fill it, and shows no thin bars. */
const FILL_TOLERANCE = 0.02;
const BACKDROP_DOWNSCALE_FACTOR = 12;
const OUTPUT_COLOR_OPTIONS = 'out_color_matrix=bt709:out_range=tv';
const OUTPUT_COLOR_TAG_FILTER = 'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709:range=tv';

export interface FramingSource extends Pick<VideoStreamInfo, 'width' | 'height' | 'colorSpace'> {
  /** For HDR video, the file that holds the result of `buildToneMappingTable`. Null for SDR video. */
  toneMappingFileName: string | null;
}

/** Returns the color options of the `scale` filter. It converts SDR video to BT.709, and HDR video to RGB. */
function buildScaleColorOptions({ toneMappingFileName, colorSpace, width, height }: FramingSource): string {
  if (toneMappingFileName) return 'in_color_matrix=bt2020';
  // Players assume BT.709 for untagged HD video, whereas ffmpeg assumes BT.601.
  const inputMatrix = colorSpace === null && Math.min(width, height) >= 720 ? 'bt709' : 'auto';
  return `in_color_matrix=${inputMatrix}:${OUTPUT_COLOR_OPTIONS}`;
}

/** Returns the filters that follow scaling, and leave 8-bit BT.709 frames without the source's side data. */
function buildColorFilters({ toneMappingFileName }: FramingSource): string {
  const toneMappingFilters = toneMappingFileName
    ? ['format=gbrp16le', `lut3d=${toneMappingFileName}`, `scale=${OUTPUT_COLOR_OPTIONS}`]
    : [];
  return [...toneMappingFilters, 'format=yuv420p', OUTPUT_COLOR_TAG_FILTER, 'setsar=1', 'sidedata=delete'].join(',');
}

function scaleToEvenSize({ width, height }: Size, factor: number): Size {
  const scaleLength = (length: number): number => Math.max(2, 2 * Math.round((length * factor) / 2));
  return { width: scaleLength(width), height: scaleLength(height) };
}

/** Returns filters that show the whole picture at `output` size, over a blurred copy if the shapes differ. */
export function buildFitFilters(video: FramingSource, output: Size): string {
  const factors = [output.width / video.width, output.height / video.height];
  const isFilling = Math.min(...factors) / Math.max(...factors) >= 1 - FILL_TOLERANCE;
  const picture = scaleToEvenSize(video, isFilling ? Math.max(...factors) : Math.min(...factors));
  const pictureFilters = `scale=${picture.width}:${picture.height}:${buildScaleColorOptions(video)},${buildColorFilters(video)}`;
  if (isFilling) return `${pictureFilters},crop=${output.width}:${output.height}`;

  const backdrop = scaleToEvenSize(output, 1 / BACKDROP_DOWNSCALE_FACTOR);
  const dimChroma = `128+(val-128)*${BACKDROP_BRIGHTNESS}`;
  const backdropFilters = [
    `scale=${backdrop.width}:${backdrop.height}:force_original_aspect_ratio=increase:flags=fast_bilinear`,
    `crop=${backdrop.width}:${backdrop.height}`,
    'boxblur=luma_radius=4:chroma_radius=2',
    `lutyuv=y=16+(val-16)*${BACKDROP_BRIGHTNESS}:u=${dimChroma}:v=${dimChroma}`,
    `scale=${output.width}:${output.height}:flags=fast_bilinear`,
    'setsar=1',
  ].join(',');
  return [
    `${pictureFilters},split[picture][backdropSource]`,
    `[backdropSource]${backdropFilters}[backdrop]`,
    '[backdrop][picture]overlay=(W-w)/2:(H-h)/2',
  ].join(';');
}

/**
 * Returns the size to which a followed crop is scaled before its colors are converted. Tone mapping costs almost as much
 * per pixel as encoding, so HDR video is enlarged beyond its own resolution only afterwards.
 */
export function getFollowSize(video: FramingSource, output: Size): Size {
  if (!video.toneMappingFileName) return output;
  return scaleToEvenSize(output, Math.min(1, video.width / output.width, video.height / output.height));
}

/** Returns filters that crop as `commandFileName` directs: a result of `buildCropCommands` for `getFollowSize`. */
export function buildFollowFilters(video: FramingSource, output: Size, commandFileName: string): string {
  const { width, height } = getFollowSize(video, output);
  return [
    // The commands count square pixels. A `scale` filter passes frames through when they already have its size.
    `scale=${video.width}:${video.height}`,
    `sendcmd=filename=${commandFileName}`,
    'crop@coarse=x=0:y=0',
    `scale@zoom=${width}:${height}:${buildScaleColorOptions(video)}`,
    `crop@fine=${width}:${height}:0:0:exact=1`,
    buildColorFilters(video),
    `scale=${output.width}:${output.height}`,
    'setsar=1',
  ].join(',');
}
