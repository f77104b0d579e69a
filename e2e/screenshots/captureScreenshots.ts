import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { REPOSITORY_DIRECTORY } from '@/dev/stack/directories';
import { runWithServices, type ServiceGroup } from '@/dev/stack/serviceGroup';
import { closeAllPhones, getBrowser } from '@/e2e/support/browser';
import { PIXEL_RATIO_VARIABLE } from '@/e2e/support/phone';
import { preparePreviewStack } from '@/e2e/support/previewStack';

import { saveScreenshots } from './saveScreenshots';
import type { Scenes } from './scene';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots-output');
const SCENE_FILE_SUFFIX = 'Scenes.ts';

interface NamedScene {
  area: string;
  name: string;
  run: Scenes[string];
}

/** Each filter is `area` or `area/scene`. Without a filter, every scene is selected. */
async function loadScenes(filters: string[]): Promise<NamedScene[]> {
  const isSelected = (...names: string[]): boolean =>
    filters.length === 0 || names.some((name) => filters.includes(name));
  const sceneFiles = (await readdir(__dirname)).filter((fileName) => fileName.endsWith(SCENE_FILE_SUFFIX));
  const selectedScenes: NamedScene[] = [];
  for (const area of sceneFiles.map((fileName) => path.basename(fileName, SCENE_FILE_SUFFIX))) {
    if (!isSelected(area, ...filters.filter((filter) => filter.startsWith(`${area}/`)))) continue;
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would load a second copy of the support modules.
    const { scenes } = require(`./${area}${SCENE_FILE_SUFFIX}`) as { scenes: Scenes };
    for (const [name, run] of Object.entries(scenes)) {
      if (isSelected(area, `${area}/${name}`)) selectedScenes.push({ area, name, run });
    }
  }
  if (selectedScenes.length === 0) throw new Error(`No scene matches "${filters.join(' ')}"`);
  return selectedScenes;
}

/** Resolves to whether the scene succeeded. A failure leaves a screenshot of what the phone showed. */
async function runScene({ area, name, run }: NamedScene): Promise<boolean> {
  try {
    await run((phone, screenshotName) => saveScreenshots(phone, path.join(OUTPUT_DIRECTORY, area, screenshotName)));
    return true;
  } catch (error) {
    const failureFile = path.join(OUTPUT_DIRECTORY, area, `${name}.failed.png`);
    console.error(`Scene ${area}/${name} failed. See ${path.relative('.', failureFile)}.`, error);
    await (await getBrowser()).contexts().at(-1)?.pages()[0]?.screenshot({ path: failureFile });
    return false;
  } finally {
    await closeAllPhones();
  }
}

/** Usage: npm run screenshots -- [--stack URL] [--pixel-ratio N] [AREA | AREA/SCENE]... */
async function captureScreenshots(services: ServiceGroup): Promise<number> {
  const { values: options, positionals: filters } = parseArgs({
    options: { stack: { type: 'string' }, 'pixel-ratio': { type: 'string', default: '2' } },
    allowPositionals: true,
  });
  process.env[PIXEL_RATIO_VARIABLE] = options['pixel-ratio'];
  const scenes = await loadScenes(filters);
  await preparePreviewStack(services, options.stack);

  const results: boolean[] = [];
  for (const scene of scenes) results.push(await runScene(scene));
  return results.every(Boolean) ? 0 : 1;
}

runWithServices(captureScreenshots);
