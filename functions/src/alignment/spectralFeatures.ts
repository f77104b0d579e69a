import FFT from 'fft.js';

export const SAMPLE_RATE_HZ = 10_240;
export const BAND_COUNT = 192;
/** The interval between the frames of a fingerprint. */
export const FRAME_INTERVAL_MS = 50;

const WINDOW_SAMPLE_COUNT = 1024;
const MIN_FREQUENCY_HZ = 80;
const MAX_FREQUENCY_HZ = 4000;
/** Bands are spaced linearly below this frequency and logarithmically above it. */
const SCALE_CORNER_HZ = 1000;
const TEMPORAL_RADIUS_MS = 1500;
const SPECTRAL_RADIUS_BANDS = 4;
/** A band's geometric mean is estimated from one frame in this many. */
const MEAN_SAMPLING_STRIDE = 8;
/** Keeps the logarithm and the normalization finite during digital silence. */
const EPSILON = 1e-9;

/** A row-major matrix of `frameCount` rows and BAND_COUNT columns. */
export interface SpectralFeatures {
  frameCount: number;
  values: Float32Array;
}

interface BandFilter {
  firstBinIndex: number;
  weights: Float64Array;
}

/** Returns the fractional FFT bin at the center of `bandIndex`. */
function getCenterBin(bandIndex: number): number {
  const lowestHz = MIN_FREQUENCY_HZ + SCALE_CORNER_HZ;
  const spanRatio = (MAX_FREQUENCY_HZ + SCALE_CORNER_HZ) / lowestHz;
  const frequencyHz = lowestHz * spanRatio ** (bandIndex / BAND_COUNT) - SCALE_CORNER_HZ;
  return (frequencyHz * WINDOW_SAMPLE_COUNT) / SAMPLE_RATE_HZ;
}

function createTriangularFilter(bandIndex: number): BandFilter {
  const centerBin = getCenterBin(bandIndex);
  const radiusBins = Math.max(1, getCenterBin(bandIndex + 1) - centerBin);
  const firstBinIndex = Math.ceil(centerBin - radiusBins);
  const weights = Float64Array.from(
    { length: Math.floor(centerBin + radiusBins) - firstBinIndex + 1 },
    (_, index) => 1 - Math.abs(firstBinIndex + index - centerBin) / radiusBins,
  );
  return { firstBinIndex, weights };
}

const BAND_FILTERS = Array.from({ length: BAND_COUNT }, (_, bandIndex) => createTriangularFilter(bandIndex));
const HANN_WINDOW = Float64Array.from(
  { length: WINDOW_SAMPLE_COUNT },
  (_, index) => Math.sin((Math.PI * index) / WINDOW_SAMPLE_COUNT) ** 2,
);

function computeBandPowers(samples: Float32Array, frameIntervalMs: number): SpectralFeatures {
  const hopSampleCount = (SAMPLE_RATE_HZ * frameIntervalMs) / 1000;
  const frameCount = Math.max(0, Math.floor((samples.length - WINDOW_SAMPLE_COUNT) / hopSampleCount) + 1);
  const values = new Float32Array(frameCount * BAND_COUNT);
  const fft = new FFT(WINDOW_SAMPLE_COUNT);
  const windowed = new Float64Array(WINDOW_SAMPLE_COUNT);
  const spectrum = new Float64Array(2 * WINDOW_SAMPLE_COUNT);

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const firstSampleIndex = frameIndex * hopSampleCount;
    for (let index = 0; index < WINDOW_SAMPLE_COUNT; index++) {
      windowed[index] = samples[firstSampleIndex + index]! * HANN_WINDOW[index]!;
    }
    fft.realTransform(spectrum, windowed);
    for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
      const { firstBinIndex, weights } = BAND_FILTERS[bandIndex]!;
      let power = EPSILON;
      for (let index = 0; index < weights.length; index++) {
        const real = spectrum[2 * (firstBinIndex + index)]!;
        const imaginary = spectrum[2 * (firstBinIndex + index) + 1]!;
        power += weights[index]! * (real * real + imaginary * imaginary);
      }
      values[frameIndex * BAND_COUNT + bandIndex] = power;
    }
  }
  return { frameCount, values };
}

/** Subtracts from each element the mean of the elements within `radius`. `prefixSums` is a longer scratch array. */
function subtractMovingMean(series: Float32Array, radius: number, prefixSums: Float64Array): void {
  for (let index = 0; index < series.length; index++) prefixSums[index + 1] = prefixSums[index]! + series[index]!;
  for (let index = 0; index < series.length; index++) {
    const startIndex = Math.max(0, index - radius);
    const endIndex = Math.min(series.length, index + radius + 1);
    series[index]! -= (prefixSums[endIndex]! - prefixSums[startIndex]!) / (endIndex - startIndex);
  }
}

function computeGeometricMean(powers: Float32Array): number {
  let logSum = 0;
  for (let index = 0; index < powers.length; index += MEAN_SAMPLING_STRIDE) logSum += Math.log(powers[index]!);
  return Math.exp(logSum / Math.ceil(powers.length / MEAN_SAMPLING_STRIDE));
}

/** Replaces each band's power with its logarithm minus the local mean over time. This cancels the room's response. */
function whitenOverTime({ frameCount, values }: SpectralFeatures, radiusFrames: number): void {
  const band = new Float32Array(frameCount);
  const prefixSums = new Float64Array(frameCount + 1);
  for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
    for (let index = 0; index < frameCount; index++) band[index] = values[index * BAND_COUNT + bandIndex]!;
    // The floor hides the band's troughs, which hold more noise than music.
    const powerFloor = computeGeometricMean(band);
    for (let index = 0; index < frameCount; index++) band[index] = Math.log(band[index]! + powerFloor);
    subtractMovingMean(band, radiusFrames, prefixSums);
    for (let index = 0; index < frameCount; index++) values[index * BAND_COUNT + bandIndex] = band[index]!;
  }
}

/** Subtracts each frame's spectral envelope and scales it to unit variance, so that a loud voice has no extra weight. */
function whitenOverFrequency({ frameCount, values }: SpectralFeatures): void {
  const prefixSums = new Float64Array(BAND_COUNT + 1);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const frame = values.subarray(frameIndex * BAND_COUNT, (frameIndex + 1) * BAND_COUNT);
    subtractMovingMean(frame, SPECTRAL_RADIUS_BANDS, prefixSums);
    let energy = EPSILON;
    for (let index = 0; index < BAND_COUNT; index++) energy += frame[index]! * frame[index]!;
    const scale = Math.sqrt(BAND_COUNT / energy);
    for (let index = 0; index < BAND_COUNT; index++) frame[index]! *= scale;
  }
}

/** Returns the whitened log spectrogram of mono `samples` at SAMPLE_RATE_HZ, with one frame every `frameIntervalMs`. */
export function computeSpectralFeatures(samples: Float32Array, frameIntervalMs: number): SpectralFeatures {
  const features = computeBandPowers(samples, frameIntervalMs);
  whitenOverTime(features, Math.round(TEMPORAL_RADIUS_MS / frameIntervalMs));
  whitenOverFrequency(features);
  return features;
}

/** Averages every `factor` consecutive frames into one. */
export function decimateFrames({ frameCount, values }: SpectralFeatures, factor: number): SpectralFeatures {
  const decimatedCount = Math.ceil(frameCount / factor);
  const decimated = new Float32Array(decimatedCount * BAND_COUNT);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const rowStart = Math.floor(frameIndex / factor) * BAND_COUNT;
    for (let band = 0; band < BAND_COUNT; band++) {
      decimated[rowStart + band]! += values[frameIndex * BAND_COUNT + band]! / factor;
    }
  }
  return { frameCount: decimatedCount, values: decimated };
}
