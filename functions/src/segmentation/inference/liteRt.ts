import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';

import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import { createRgbImage, cropFrame } from '@/functions/src/segmentation/frames/cropFrame';
import type { VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import type { CropRegion } from '@/functions/src/segmentation/geometry';

import { pruneModel } from './pruneModel';

/** Runs a model on `region` of `frame` and returns the outputs that `loadModel` selected. */
export type RunModel = (frame: VideoFrame, region: CropRegion) => Promise<Float32Array[]>;

export interface ModelDescription {
  /** A file of the `@mediapipe/pose` package. */
  fileName: string;
  inputSide: number;
  /** The input value of a black pixel. That of a white pixel is 1. */
  inputMinimum: number;
  outputIndices: readonly number[];
}

/** The equivalent of a web worker's `importScripts` for LiteRT's Emscripten script, which defines `ModuleFactory`. */
function importEmscriptenScript(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const evaluateScript = compileFunction(source, ['require', '__dirname'], { filename: scriptPath });
  Object.assign(globalThis, { ModuleFactory: evaluateScript(require, dirname(scriptPath)) });
}

/** Loads the WASM runtime. LiteRT expects a web worker's globals, so call this only in a worker thread, and once. */
export async function loadRuntime(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts: importEmscriptenScript });
  await loadLiteRt(join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
}

export async function loadModel({
  fileName,
  inputSide,
  inputMinimum,
  outputIndices,
}: ModelDescription): Promise<RunModel> {
  const modelBytes = await readFile(require.resolve(`@mediapipe/pose/${fileName}`));
  const model = await loadAndCompile(pruneModel(modelBytes, outputIndices), { accelerator: 'wasm' });
  const inputImage = createRgbImage(inputSide, inputMinimum);

  return async (frame, region) => {
    const input = new Tensor(cropFrame(frame, region, inputImage), [1, inputSide, inputSide, 3]);
    const outputs = await model.run(input);
    const outputValues = outputs.map((output) => output.toTypedArray() as Float32Array);
    for (const tensor of [input, ...outputs]) tensor.delete();
    return outputValues;
  };
}
