import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { REPOSITORY_DIRECTORY } from '@/dev/stack/directories';
import { runWithServices, type ServiceGroup } from '@/dev/stack/serviceGroup';
import { closeAllPhones, getBrowser } from '@/e2e/support/browser';
import { type DisplayName, DISPLAYS } from '@/e2e/support/displays';
import { type Phone, PIXEL_RATIO_VARIABLE } from '@/e2e/support/phone';
import { preparePreviewStack } from '@/e2e/support/previewStack';

import { findAccessibilityViolations } from './accessibilityViolations';
import { saveScreenshot } from './saveScreenshot';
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

/** Captures both displays of the phone's orientation, and resolves to the number of accessibility violations. */
async function captureDisplays(phone: Phone, pathPrefix: string): Promise<number> {
  const originalDisplayName = phone.displayName;
  const { width, height } = DISPLAYS[originalDisplayName];
  const displayNames: DisplayName[] = width > height ? ['regularLandscape', 'smallLandscape'] : ['regular', 'small'];
  let violationCount = 0;
  for (const displayName of displayNames) {
    await phone.setDisplay(displayName);
    console.log(path.relative('.', await saveScreenshot(phone, pathPrefix)));
    const violations = await findAccessibilityViolations(phone.page);
    for (const violation of violations) console.error(`  Accessibility: ${violation}`);
    violationCount += violations.length;
  }
  await phone.setDisplay(originalDisplayName);
  return violationCount;
}

/** Resolves to whether the scene ran without a violation. An error leaves a screenshot of what the phone showed. */
async function runScene({ area, name, run }: NamedScene): Promise<boolean> {
  try {
    let violationCount = 0;
    await run(async (phone, screenshotName) => {
      violationCount += await captureDisplays(phone, path.join(OUTPUT_DIRECTORY, area, screenshotName));
    });
    return violationCount === 0;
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
