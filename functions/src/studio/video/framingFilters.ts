import type { Size } from '@/domain/tracking/geometry';
import type { VideoStreamInfo } from '@/functions/src/ffmpeg/probeMedia';

/** A picture within this fraction of the output's size is cropped to fill it, and shows no thin bars. */
const FILL_TOLERANCE = 0.02;
const BACKDROP_DOWNSCALE_FACTOR = 12;
const BACKDROP_BRIGHTNESS = 0.7;

/** Returns the options of a `scale` filter that convert SDR color. HDR color passes through to the tone mapper. */
function buildScaleColorOptions({ isHdr, colorSpace, width, height }: VideoStreamInfo): string {
  if (isHdr) return '';
  // Players assume BT.709 for untagged HD video, whereas ffmpeg assumes BT.601.
  const inputMatrix = colorSpace === null && Math.min(width, height) >= 720 ? 'bt709' : 'auto';
  return `:in_color_matrix=${inputMatrix}:out_color_matrix=bt709:out_range=tv`;
}

/** Returns the filters that follow scaling, and leave 8-bit BT.709 frames without the source's side data. */
function buildColorFilters({ isHdr, colorTransfer }: VideoStreamInfo): string {
  const toneMappingFilters = [
    `zscale=tin=${colorTransfer}:min=bt2020nc:pin=bt2020:t=linear:p=bt709:npl=100`,
    'format=gbrpf32le',
    // Mobius leaves tones below `param` unchanged and compresses the rest, so ice stays bright and keeps its texture.
    'tonemap=mobius:param=0.6:desat=0',
    'zscale=t=bt709:m=bt709:r=tv',
  ];
  return [...(isHdr ? toneMappingFilters : []), 'format=yuv420p', 'setsar=1', 'sidedata=delete'].join(',');
}

function scaleToEvenSize({ width, height }: Size, factor: number): Size {
  const scaleLength = (length: number): number => Math.max(2, 2 * Math.round((length * factor) / 2));
  return { width: scaleLength(width), height: scaleLength(height) };
}

/** Returns filters that show the whole picture at `output` size, over a blurred copy if the shapes differ. */
export function buildFitFilters(video: VideoStreamInfo, output: Size): string {
  const factors = [output.width / video.width, output.height / video.height];
  const isFilling = Math.min(...factors) / Math.max(...factors) >= 1 - FILL_TOLERANCE;
  const picture = scaleToEvenSize(video, isFilling ? Math.max(...factors) : Math.min(...factors));
  const pictureFilters = `scale=${picture.width}:${picture.height}${buildScaleColorOptions(video)},${buildColorFilters(video)}`;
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

/** Returns filters that crop as the script in `commandFileName` directs; see `buildCropCommands`. */
export function buildFollowFilters(video: VideoStreamInfo, output: Size, commandFileName: string): string {
  return [
    // The commands count square pixels. For video that has them, this filter passes frames through.
    `scale=${video.width}:${video.height}`,
    `sendcmd=filename=${commandFileName}`,
    'crop@coarse=x=0:y=0',
    `scale@zoom=${output.width}:${output.height}${buildScaleColorOptions(video)}`,
    `crop@fine=${output.width}:${output.height}:0:0:exact=1`,
    // At an odd offset, `crop` misaligns subsampled chroma of more than 8 bits. This makes it receive full chroma.
    ...(video.isHdr ? ['format=yuv444p10le'] : []),
    buildColorFilters(video),
  ].join(',');
}
