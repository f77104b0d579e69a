import FFT from 'fft.js';

export const SAMPLE_RATE_HZ = 10_240;
export const BAND_COUNT = 192;

const WINDOW_SAMPLE_COUNT = 1024;
const BIN_COUNT = WINDOW_SAMPLE_COUNT / 2;
const MIN_FREQUENCY_HZ = 80;
const MAX_FREQUENCY_HZ = 4000;
/** Bands are spaced linearly below this frequency and logarithmically above it. */
const SCALE_CORNER_HZ = 1000;
/** Keeps the logarithm of a power finite during digital silence. */
const MIN_POWER = 1e-9;

/** A row-major matrix of `frameCount` rows and BAND_COUNT columns. */
export interface Spectrogram {
  frameCount: number;
  values: Float32Array;
}

/** Returns a view of one row of `spectrogram`. */
export function getFrame({ values }: Spectrogram, frameIndex: number): Float32Array {
  return values.subarray(frameIndex * BAND_COUNT, (frameIndex + 1) * BAND_COUNT);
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

/** Writes the windowed samples from `firstSampleIndex` on to every other element of `signal`, from `firstIndex` on. */
function writeWindow(samples: Float32Array, firstSampleIndex: number, signal: Float64Array, firstIndex: number): void {
  for (let index = 0; index < WINDOW_SAMPLE_COUNT; index++) {
    signal[firstIndex + 2 * index] = samples[firstSampleIndex + index]! * HANN_WINDOW[index]!;
  }
}

/** Separates the spectrum of a complex signal into the power spectra of its real and imaginary parts. */
function separatePowers(spectrum: Float64Array, realPartPowers: Float64Array, imaginaryPartPowers: Float64Array): void {
  for (let bin = 1; bin < BIN_COUNT; bin++) {
    const mirroredBin = WINDOW_SAMPLE_COUNT - bin;
    const realSum = spectrum[2 * bin]! + spectrum[2 * mirroredBin]!;
    const realDifference = spectrum[2 * bin]! - spectrum[2 * mirroredBin]!;
    const imaginarySum = spectrum[2 * bin + 1]! + spectrum[2 * mirroredBin + 1]!;
    const imaginaryDifference = spectrum[2 * bin + 1]! - spectrum[2 * mirroredBin + 1]!;
    realPartPowers[bin] = (realSum * realSum + imaginaryDifference * imaginaryDifference) / 4;
    imaginaryPartPowers[bin] = (imaginarySum * imaginarySum + realDifference * realDifference) / 4;
  }
}

function writeBandPowers(binPowers: Float64Array, values: Float32Array, frameIndex: number): void {
  for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
    const { firstBinIndex, weights } = BAND_FILTERS[bandIndex]!;
    let power = 0;
    for (let index = 0; index < weights.length; index++) power += weights[index]! * binPowers[firstBinIndex + index]!;
    values[frameIndex * BAND_COUNT + bandIndex] = power + MIN_POWER;
  }
}

/** Returns the band powers of mono `samples` at SAMPLE_RATE_HZ, with one frame every `frameIntervalMs`. */
export function computeSpectrogram(samples: Float32Array, frameIntervalMs: number): Spectrogram {
  const hopSampleCount = (SAMPLE_RATE_HZ * frameIntervalMs) / 1000;
  const frameCount = Math.max(0, Math.floor((samples.length - WINDOW_SAMPLE_COUNT) / hopSampleCount) + 1);
  const values = new Float32Array(frameCount * BAND_COUNT);
  const fft = new FFT(WINDOW_SAMPLE_COUNT);
  const signal = new Float64Array(2 * WINDOW_SAMPLE_COUNT);
  const spectrum = new Float64Array(2 * WINDOW_SAMPLE_COUNT);
  const [firstPowers, secondPowers] = [new Float64Array(BIN_COUNT), new Float64Array(BIN_COUNT)];

  // Two frames share one transform, as the real and imaginary parts of its input.
  for (let firstFrameIndex = 0; firstFrameIndex < frameCount; firstFrameIndex += 2) {
    const secondFrameIndex = Math.min(firstFrameIndex + 1, frameCount - 1);
    writeWindow(samples, firstFrameIndex * hopSampleCount, signal, 0);
    writeWindow(samples, secondFrameIndex * hopSampleCount, signal, 1);
    fft.transform(spectrum, signal);
    separatePowers(spectrum, firstPowers, secondPowers);
    writeBandPowers(firstPowers, values, firstFrameIndex);
    writeBandPowers(secondPowers, values, secondFrameIndex);
  }
  return { frameCount, values };
}
