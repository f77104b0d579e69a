import FFT from 'fft.js';

import { BAND_COUNT, type Spectrogram } from './spectrogram';

export const SEARCH_FRAME_INTERVAL_MS = 100;
/** The rehearsal is correlated in blocks of 4 s, within which a speed error of 2% drifts by less than one frame. */
export const BLOCK_FRAME_COUNT = 40;

const FFT_SIZE = 256;
const LAGS_PER_TRANSFORM = FFT_SIZE - BLOCK_FRAME_COUNT;
/** Two real bands share one complex transform: the real part of its correlation is the sum of their correlations. */
const BAND_PAIR_COUNT = BAND_COUNT / 2;
const SPECTRUM_LENGTH = 2 * FFT_SIZE;

const fft = new FFT(FFT_SIZE);

/** Returns the spectra over time of `frameCount` frames, padded with zeros: one row of all band pairs for each bin. */
function transformFrames(features: Spectrogram, firstFrameIndex: number, frameCount: number): Float32Array {
  const spectra = new Float32Array(BAND_PAIR_COUNT * SPECTRUM_LENGTH);
  const series = new Float64Array(SPECTRUM_LENGTH);
  const spectrum = new Float64Array(SPECTRUM_LENGTH);
  for (let pairIndex = 0; pairIndex < BAND_PAIR_COUNT; pairIndex++) {
    for (let index = 0; index < frameCount; index++) {
      const frameIndex = firstFrameIndex + index;
      if (frameIndex < 0 || frameIndex >= features.frameCount) continue;
      const pairStart = 2 * (frameIndex * BAND_PAIR_COUNT + pairIndex);
      series[2 * index] = features.values[pairStart]!;
      series[2 * index + 1] = features.values[pairStart + 1]!;
    }
    fft.transform(spectrum, series);
    for (let bin = 0; bin < FFT_SIZE; bin++) {
      const pairStart = 2 * (bin * BAND_PAIR_COUNT + pairIndex);
      spectra[pairStart] = spectrum[2 * bin]!;
      spectra[pairStart + 1] = spectrum[2 * bin + 1]!;
    }
  }
  return spectra;
}

/** Returns the cross-correlation summed over all bands, as interleaved real and imaginary parts. */
function correlateSpectra(referenceSpectra: Float32Array, blockSpectra: Float32Array): Float64Array {
  const crossSpectrum = new Float64Array(SPECTRUM_LENGTH);
  for (let bin = 0; bin < FFT_SIZE; bin++) {
    let real = 0;
    let imaginary = 0;
    for (let index = 2 * bin * BAND_PAIR_COUNT; index < 2 * (bin + 1) * BAND_PAIR_COUNT; index += 2) {
      const referenceReal = referenceSpectra[index]!;
      const referenceImaginary = referenceSpectra[index + 1]!;
      const blockReal = blockSpectra[index]!;
      const blockImaginary = blockSpectra[index + 1]!;
      real += referenceReal * blockReal + referenceImaginary * blockImaginary;
      imaginary += referenceImaginary * blockReal - referenceReal * blockImaginary;
    }
    crossSpectrum[2 * bin] = real;
    crossSpectrum[2 * bin + 1] = imaginary;
  }
  const correlation = new Float64Array(SPECTRUM_LENGTH);
  fft.inverseTransform(correlation, crossSpectrum);
  return correlation;
}

function scaleToUnitRms(values: Float32Array): void {
  let energy = 0;
  for (let index = 0; index < values.length; index++) energy += values[index]! * values[index]!;
  const rms = Math.sqrt(energy / values.length) || 1;
  for (let index = 0; index < values.length; index++) values[index]! /= rms;
}

/**
 * Cross-correlates each block of the rehearsal with the whole reference (overlap-save). Returns one row per block,
 * scaled to unit RMS. Column `c` scores the block when it ends at reference frame `c`. Both inputs have one frame every
 * SEARCH_FRAME_INTERVAL_MS.
 */
export function correlateBlocks(reference: Spectrogram, rehearsal: Spectrogram): Float32Array[] {
  const columnCount = reference.frameCount + BLOCK_FRAME_COUNT;
  const referenceSections = Array.from({ length: Math.ceil(columnCount / LAGS_PER_TRANSFORM) }, (_, sectionIndex) =>
    transformFrames(reference, sectionIndex * LAGS_PER_TRANSFORM - BLOCK_FRAME_COUNT, FFT_SIZE),
  );
  const blockCount = Math.ceil(rehearsal.frameCount / BLOCK_FRAME_COUNT);

  return Array.from({ length: blockCount }, (_, blockIndex) => {
    const firstFrameIndex = blockIndex * BLOCK_FRAME_COUNT;
    const blockSpectra = transformFrames(rehearsal, firstFrameIndex, BLOCK_FRAME_COUNT);
    const row = new Float32Array(columnCount);
    referenceSections.forEach((referenceSpectra, sectionIndex) => {
      const correlation = correlateSpectra(referenceSpectra, blockSpectra);
      const firstColumn = sectionIndex * LAGS_PER_TRANSFORM;
      const lagCount = Math.min(LAGS_PER_TRANSFORM, columnCount - firstColumn);
      for (let lag = 0; lag < lagCount; lag++) row[firstColumn + lag] = correlation[2 * lag]!;
    });
    scaleToUnitRms(row);
    return row;
  });
}
