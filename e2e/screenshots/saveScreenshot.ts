import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { DISPLAYS } from '@/e2e/support/displays';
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

/** Writes `<pathPrefix>.<width>x<height>.png`, and resolves to that path. */
export async function saveScreenshot(phone: Phone, pathPrefix: string): Promise<string> {
  const display = DISPLAYS[phone.displayName];
  const overlay = await phone.page.evaluateHandle(
    (html) => document.body.appendChild(Object.assign(document.createElement('div'), { innerHTML: html })),
    createSystemBarsHtml(display),
  );
  const file = `${pathPrefix}.${display.width}x${display.height}.png`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await takeStableScreenshot(phone));
  await overlay.evaluate((element) => element.remove());
  return file;
}
