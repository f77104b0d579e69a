import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions, context } from 'esbuild';

import { writeLockFile } from './scripts/writeLockFile';

const SOURCE_DIRECTORY = path.join(__dirname, 'src');
const WORKER_SUFFIX = 'Worker.ts';

export interface FunctionsBuildOptions {
  /** Becomes `index.js`. */
  entryPoint: string;
  outputDirectory: string;
}

/** A worker thread needs a file of its own, so each `*Worker.ts` becomes `*Worker.js` beside `index.js`. */
async function createBuildOptions({ entryPoint, outputDirectory }: FunctionsBuildOptions): Promise<BuildOptions> {
  const sourceFiles = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const workerEntryPoints = sourceFiles
    .filter((file) => file.endsWith(WORKER_SUFFIX))
    .map((file) => ({ in: path.join(SOURCE_DIRECTORY, file), out: path.basename(file, '.ts') }));

  return {
    entryPoints: [{ in: entryPoint, out: 'index' }, ...workerEntryPoints],
    outdir: outputDirectory,
    tsconfig: path.join(__dirname, '..', 'tsconfig.json'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    sourcemap: true,
    logLevel: 'warning',
  };
}

/** Bundles the functions together with `domain`. npm packages stay external. */
export async function buildFunctions(options: FunctionsBuildOptions): Promise<void> {
  await build(await createBuildOptions(options));
}

/** Builds once, and then again after each change of a source file. */
export async function watchFunctions(options: FunctionsBuildOptions): Promise<{ stop(): Promise<void> }> {
  const buildContext = await context(await createBuildOptions(options));
  await buildContext.rebuild();
  await buildContext.watch();
  return { stop: () => buildContext.dispose() };
}

async function buildProductionFunctions(): Promise<void> {
  const outputDirectory = path.join(__dirname, 'dist');
  await rm(outputDirectory, { recursive: true, force: true });
  await buildFunctions({ entryPoint: path.join(SOURCE_DIRECTORY, 'index.ts'), outputDirectory });
  await writeLockFile(__dirname);
}

if (require.main === module) void buildProductionFunctions();
