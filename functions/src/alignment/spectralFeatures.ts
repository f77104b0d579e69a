import { BAND_COUNT, computeSpectrogram, getFrame, type Spectrogram } from './spectrogram';

const TEMPORAL_RADIUS_MS = 1500;
const SPECTRAL_RADIUS_BANDS = 4;
/** A band's geometric mean is estimated from one frame in this many. */
const MEAN_SAMPLING_STRIDE = 8;
/** Keeps the normalization finite during digital silence. */
const MIN_ENERGY = 1e-9;

function addScaled(target: Float32Array, source: Float32Array, scale: number): void {
  for (let band = 0; band < target.length; band++) target[band]! += scale * source[band]!;
}

function computeGeometricMeans(powers: Spectrogram): Float64Array {
  const logSums = new Float64Array(BAND_COUNT);
  for (let frameIndex = 0; frameIndex < powers.frameCount; frameIndex += MEAN_SAMPLING_STRIDE) {
    const frame = getFrame(powers, frameIndex);
    for (let band = 0; band < frame.length; band++) logSums[band]! += Math.log(frame[band]!);
  }
  return logSums.map((logSum) => Math.exp(logSum / Math.ceil(powers.frameCount / MEAN_SAMPLING_STRIDE)));
}

/** `powerFloors` hide each band's troughs, which hold more noise than music. */
function convertToLogarithms(frame: Float32Array, powerFloors: Float64Array): void {
  for (let band = 0; band < frame.length; band++) frame[band] = Math.log(frame[band]! + powerFloors[band]!);
}

/** Returns `logPowers` minus each band's mean within `radiusFrames`. This cancels the room's response. */
function whitenOverTime(logPowers: Spectrogram, radiusFrames: number): Spectrogram {
  const { frameCount } = logPowers;
  const whitened = { frameCount, values: logPowers.values.slice() };
  const windowSums = new Float32Array(BAND_COUNT);
  let startIndex = 0;
  let endIndex = 0;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const lastIndex = Math.min(frameCount - 1, frameIndex + radiusFrames);
    for (; endIndex <= lastIndex; endIndex++) addScaled(windowSums, getFrame(logPowers, endIndex), 1);
    for (; startIndex < frameIndex - radiusFrames; startIndex++)
      addScaled(windowSums, getFrame(logPowers, startIndex), -1);
    addScaled(getFrame(whitened, frameIndex), windowSums, -1 / (endIndex - startIndex));
  }
  return whitened;
}

/**
 * Subtracts the spectral envelope from `frame` and scales it to unit variance, so that a loud voice has no extra weight.
 * `prefixSums` is a longer scratch array.
 */
function whitenOverFrequency(frame: Float32Array, prefixSums: Float64Array): void {
  for (let band = 0; band < frame.length; band++) prefixSums[band + 1] = prefixSums[band]! + frame[band]!;
  let energy = 0;
  for (let band = 0; band < frame.length; band++) {
    const startBand = Math.max(0, band - SPECTRAL_RADIUS_BANDS);
    const endBand = Math.min(frame.length, band + SPECTRAL_RADIUS_BANDS + 1);
    frame[band]! -= (prefixSums[endBand]! - prefixSums[startBand]!) / (endBand - startBand);
    energy += frame[band]! * frame[band]!;
  }
  const scale = Math.sqrt(frame.length / (energy + MIN_ENERGY));
  for (let band = 0; band < frame.length; band++) frame[band]! *= scale;
}

/** Returns the whitened log spectrogram of mono `samples` at SAMPLE_RATE_HZ, with one frame every `frameIntervalMs`. */
export function computeSpectralFeatures(samples: Float32Array, frameIntervalMs: number): Spectrogram {
  const spectrogram = computeSpectrogram(samples, frameIntervalMs);
  const powerFloors = computeGeometricMeans(spectrogram);
  for (let index = 0; index < spectrogram.frameCount; index++)
    convertToLogarithms(getFrame(spectrogram, index), powerFloors);

  const features = whitenOverTime(spectrogram, Math.round(TEMPORAL_RADIUS_MS / frameIntervalMs));
  const prefixSums = new Float64Array(BAND_COUNT + 1);
  for (let index = 0; index < features.frameCount; index++) whitenOverFrequency(getFrame(features, index), prefixSums);
  return features;
}

/** Averages every `factor` consecutive frames into one. */
export function decimateFrames(features: Spectrogram, factor: number): Spectrogram {
  const frameCount = Math.ceil(features.frameCount / factor);
  const decimated = { frameCount, values: new Float32Array(frameCount * BAND_COUNT) };
  for (let index = 0; index < features.frameCount; index++) {
    addScaled(getFrame(decimated, Math.floor(index / factor)), getFrame(features, index), 1 / factor);
  }
  return decimated;
}
