import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { type DisplayName, DISPLAYS } from '@/e2e/support/displays';
import type { Phone } from '@/e2e/support/phone';

import { createSystemBarsHtml } from './systemBars';

/** A spinner or a playing video never stops changing, and a scene may hold a request open to show a busy state. */
const SETTLE_TIMEOUT_MS = 6_000;
const POLL_INTERVAL_MS = 250;

/** Takes screenshots until two in a row are equal while no request is pending, or until SETTLE_TIMEOUT_MS. */
async function takeStableScreenshot({ page, pendingRequests }: Phone): Promise<Buffer> {
  const deadlineMs = Date.now() + SETTLE_TIMEOUT_MS;
  let previousScreenshot: Buffer | undefined;
  while (Date.now() < deadlineMs) {
    const screenshot = pendingRequests.size === 0 ? await page.screenshot() : undefined;
    if (screenshot && previousScreenshot?.equals(screenshot)) return screenshot;
    previousScreenshot = screenshot;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return page.screenshot();
}

async function saveScreenshot(phone: Phone, displayName: DisplayName, pathPrefix: string): Promise<void> {
  const display = DISPLAYS[displayName];
  await phone.setDisplay(displayName);
  const overlay = await phone.page.evaluateHandle(
    (html) => document.body.appendChild(Object.assign(document.createElement('div'), { innerHTML: html })),
    createSystemBarsHtml(display),
  );
  const file = `${pathPrefix}.${display.width}x${display.height}.png`;
  await writeFile(file, await takeStableScreenshot(phone));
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
