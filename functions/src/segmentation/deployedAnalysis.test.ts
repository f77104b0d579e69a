import { createHook } from 'node:async_hooks';
import { mkdir, readFile, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { createSampleClip } from '@/dev/seed/sampleClips';
import { createTestDirectory } from '@/dev/testing/generatedMedia';
import { buildFunctions } from '@/functions/build';
import { dependencies } from '@/functions/package.json';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

import type { analyzeVideo as AnalyzeVideo } from './analyzeVideo';

const PACKAGES_DIRECTORY = join(__dirname, '..', '..', '..', 'node_modules');
const MODEL_PACKAGE_PATTERN = /@litertjs|@mediapipe/;

/** Stands for the deployed `functions` directory: outside the repository, and with only its declared packages. */
const directory = createTestDirectory();
let analyzeVideo: typeof AnalyzeVideo;

beforeAll(async () => {
  for (const packageName of Object.keys(dependencies)) {
    const linkPath = join(directory, 'node_modules', packageName);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(join(PACKAGES_DIRECTORY, packageName), linkPath);
  }
  await buildFunctions({ entryPoint: join(__dirname, 'analyzeVideo.ts'), outputDirectory: join(directory, 'dist') });
  ({ analyzeVideo } = createRequire(__filename)(join(directory, 'dist', 'index.js')));
});

test('finds a jump that spans the chunks of two workers', async () => {
  const { file, labels } = await createSampleClip('axel');
  const chunkBoundaryMs = 16_000;
  const leadInSeconds = (chunkBoundaryMs - (labels[0]!.takeoffMs! + labels[0]!.landingMs!) / 2) / 1000;
  const filter = `scale=480:-2,tpad=start_duration=${leadInSeconds}:stop=-1:color=white`;
  const videoPath = join(directory, 'long.mp4');
  await runFfmpeg(['-i', file, '-an', '-vf', filter, '-t', '32', '-preset', 'ultrafast', videoPath]);

  const { segments } = await analyzeVideo(videoPath);

  expect(segments).toMatchObject([{ detectedKind: 'jump' }]);
  expect(segments[0]!.flight!.startMs).toBeLessThan(chunkBoundaryMs);
  expect(segments[0]!.flight!.endMs).toBeGreaterThan(chunkBoundaryMs);
}, 180_000);

test('stops with the reason of a signal that aborts during the analysis', async () => {
  const { file } = await createSampleClip('axel');
  const controller = new AbortController();
  const reason = new Error('The deadline has passed');
  const workerStartHook = createHook({
    init(_, resourceType) {
      if (resourceType === 'WORKER') queueMicrotask(() => controller.abort(reason));
    },
  }).enable();

  await expect(analyzeVideo(file, { signal: controller.signal })).rejects.toBe(reason);
  workerStartHook.disable();
});

test('loads the models only in the worker, so that the other functions start without them', async () => {
  const outputDirectory = join(directory, 'production');
  await buildFunctions({ entryPoint: join(__dirname, '..', 'index.ts'), outputDirectory });

  expect(await readFile(join(outputDirectory, 'poseWorker.js'), 'utf8')).toMatch(MODEL_PACKAGE_PATTERN);
  expect(await readFile(join(outputDirectory, 'index.js'), 'utf8')).not.toMatch(MODEL_PACKAGE_PATTERN);
});
