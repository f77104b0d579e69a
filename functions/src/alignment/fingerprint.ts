import { computeSpectralFeatures } from './spectralFeatures';
import { BAND_COUNT, type Spectrogram } from './spectrogram';

/** The interval between the frames of a fingerprint. */
export const FRAME_INTERVAL_MS = 50;
/** The first byte of a fingerprint. Increment it whenever the features or their encoding change. */
const FORMAT_VERSION = 1;
const BITS_PER_VALUE = 2;
const VALUES_PER_BYTE = 8 / BITS_PER_VALUE;
const MAX_LEVEL = 2 ** BITS_PER_VALUE - 1;
/** The variance of decoded values. Quantization clips the tails of the unit-variance features. */
export const FINGERPRINT_VARIANCE = 0.78;

/** Returns the spectral features of mono `samples` at SAMPLE_RATE_HZ, quantized to 960 bytes per second. */
export function createFingerprint(samples: Float32Array): Uint8Array {
  const { values } = computeSpectralFeatures(samples, FRAME_INTERVAL_MS);
  const fingerprint = new Uint8Array(1 + values.length / VALUES_PER_BYTE);
  fingerprint[0] = FORMAT_VERSION;
  for (let index = 0; index < values.length; index++) {
    const level = Math.min(MAX_LEVEL, Math.max(0, Math.round(values[index]! + MAX_LEVEL / 2)));
    fingerprint[1 + Math.floor(index / VALUES_PER_BYTE)]! |= level << (BITS_PER_VALUE * (index % VALUES_PER_BYTE));
  }
  return fingerprint;
}

export function hasCurrentFormat(fingerprint: Uint8Array): boolean {
  return fingerprint[0] === FORMAT_VERSION;
}

export function decodeFingerprint(fingerprint: Uint8Array): Spectrogram {
  if (!hasCurrentFormat(fingerprint)) {
    throw new RangeError(`fingerprint must have format version ${FORMAT_VERSION}, received ${fingerprint[0]}`);
  }
  const values = new Float32Array((fingerprint.length - 1) * VALUES_PER_BYTE);
  for (let index = 0; index < values.length; index++) {
    const byte = fingerprint[1 + Math.floor(index / VALUES_PER_BYTE)]!;
    values[index] = ((byte >> (BITS_PER_VALUE * (index % VALUES_PER_BYTE))) & MAX_LEVEL) - MAX_LEVEL / 2;
  }
  return { frameCount: values.length / BAND_COUNT, values };
}
