import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { type DisplayName, DISPLAYS } from '@/e2e/support/displays';
import type { Phone } from '@/e2e/support/phone';

import { createSystemBarsHtml } from './systemBars';

/** A spinner or a playing video never stops changing. */
const MAX_ATTEMPT_COUNT = 5;

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete),
  );
  let screenshot = await page.screenshot();
  for (let attemptIndex = 1; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

async function saveScreenshot(phone: Phone, displayName: DisplayName, pathPrefix: string): Promise<void> {
  const display = DISPLAYS[displayName];
  await phone.setDisplay(displayName);
  const overlay = await phone.page.evaluateHandle(
    (html) => document.body.appendChild(Object.assign(document.createElement('div'), { innerHTML: html })),
    createSystemBarsHtml(display),
  );
  const file = `${pathPrefix}.${display.width}x${display.height}.png`;
  await writeFile(file, await takeStableScreenshot(phone.page));
  await overlay.evaluate((element) => element.remove());
  console.log(path.relative('.', file));
}

/** Writes `<pathPrefix>.<width>x<height>.png` for both displays of the phone's orientation, and restores its display. */
export async function saveScreenshots(phone: Phone, pathPrefix: string): Promise<void> {
  const originalDisplayName = phone.displayName;
  const { width, height } = DISPLAYS[originalDisplayName];
  const displayNames: DisplayName[] = width > height ? ['regularLandscape', 'smallLandscape'] : ['regular', 'small'];
  await mkdir(path.dirname(pathPrefix), { recursive: true });
  for (const displayName of displayNames) await saveScreenshot(phone, displayName, pathPrefix);
  await phone.setDisplay(originalDisplayName);
}
