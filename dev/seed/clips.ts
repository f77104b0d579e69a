import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_DIRECTORY } from '@/dev/stack/directories';
import type { Size } from '@/domain/tracking/geometry';
import type { TrackingSample } from '@/domain/tracking/trackingPath';

import { getSkaterBox, type Scene } from './animation/scene';
import { COSTUMES, RINKS } from './animation/styles';
import { arrangeAttempts, type AttemptLabel, type ScriptedAttempt } from './clipScript';
import { CLIP_FRAME_RATE, countFrames, renderClip } from './renderClip';

const CLIP_DIRECTORY = path.join(CACHE_DIRECTORY, 'clips');
const ANIMATION_SOURCE_DIRECTORY = path.join(__dirname, 'animation');
const DEFAULT_SIZE = { width: 960, height: 540 };
const TRACKING_INTERVAL_MS = 66;

export interface ClipScript {
  attempts: ScriptedAttempt[];
  costume?: keyof typeof COSTUMES;
  rink?: keyof typeof RINKS;
  /** Relative to a skater who is 1.6 m tall. */
  bodyScale?: number;
  size?: Size;
  swayFraction?: Scene['swayFraction'];
  /** Each stroke lasts 700 ms. */
  leadInStrokeCount?: number;
  /** Without it, the clip is silent. */
  musicStartMs?: number;
}

/** A video file, with what is known about the skating in it. */
export interface Clip {
  file: string;
  labels: AttemptLabel[];
  trackingSamples: TrackingSample[];
}

const renderPromisesByFile = new Map<string, Promise<void>>();

/** Includes the drawing code, so that changing it renders the clips again. */
async function computeCacheKey(scene: Scene, musicStartMs: number | null): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify([scene, musicStartMs]));
  for (const fileName of (await readdir(ANIMATION_SOURCE_DIRECTORY)).sort()) {
    hash.update(await readFile(path.join(ANIMATION_SOURCE_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Several processes share the cache, so a file gets its final name only when it is complete. */
async function renderIfMissing(scene: Scene, musicStartMs: number | null, file: string): Promise<void> {
  if (existsSync(file)) return;
  await mkdir(CLIP_DIRECTORY, { recursive: true });
  const partialFile = `${file}.${randomUUID()}`;
  await renderClip(scene, musicStartMs, partialFile);
  await rename(partialFile, file);
}

function sampleSkaterBoxes(scene: Scene): TrackingSample[] {
  const durationMs = (countFrames(scene) * 1000) / CLIP_FRAME_RATE;
  return Array.from({ length: Math.ceil(durationMs / TRACKING_INTERVAL_MS) }, (_, index) => {
    const timeMs = index * TRACKING_INTERVAL_MS;
    return { timeMs, box: getSkaterBox(scene, timeMs) };
  });
}

/** Returns a video of a drawn skater who performs `script`. The file is rendered once and then cached. */
export async function createClip(script: ClipScript): Promise<Clip> {
  const {
    costume = 'redDress',
    rink = 'club',
    bodyScale = 1,
    size = DEFAULT_SIZE,
    swayFraction = 0.12,
    musicStartMs = null,
  } = script;
  const { phases, labels } = arrangeAttempts(script.attempts, script.leadInStrokeCount ?? 1);
  const scene: Scene = { phases, costume: COSTUMES[costume], rinkColors: RINKS[rink], bodyScale, size, swayFraction };

  const file = path.join(CLIP_DIRECTORY, `${await computeCacheKey(scene, musicStartMs)}.mp4`);
  const renderPromise = renderPromisesByFile.get(file) ?? renderIfMissing(scene, musicStartMs, file);
  renderPromisesByFile.set(file, renderPromise);
  await renderPromise;
  return { file, labels, trackingSamples: sampleSkaterBoxes(scene) };
}
