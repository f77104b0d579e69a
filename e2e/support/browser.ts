import { type Browser, chromium, type Page } from 'playwright-core';

import { findExecutable } from '@/dev/stack/prerequisites';
import { getStackAddresses } from '@/dev/stack/stackAddresses';

let browserPromise: Promise<Browser> | undefined;

/** Returns this process's Chromium, which starts at the first call and can resolve no host but the stack's. */
export function getBrowser(): Promise<Browser> {
  browserPromise ??= chromium.launch({
    executablePath: findExecutable('chromium'),
    // The process's own handlers stop the stack too.
    handleSIGINT: false,
    args: [
      '--disable-quic',
      '--disable-sync',
      '--disable-background-networking',
      '--disable-component-update',
      '--no-first-run',
      '--autoplay-policy=no-user-gesture-required',
      '--enable-unsafe-swiftshader',
      '--font-render-hinting=none',
      '--disable-lcd-text',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${getStackAddresses().host}`,
    ],
  });
  return browserPromise;
}

/** Removes the routes of a page that is about to reload or close, which fails any handler that is still running. */
export function removeRoutes(page: Page): Promise<void> {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

export async function closeAllPhones(): Promise<void> {
  const contexts = (await browserPromise)?.contexts() ?? [];
  await Promise.all(contexts.flatMap((context) => context.pages()).map(removeRoutes));
  await Promise.all(contexts.map((context) => context.close()));
}

export async function closeBrowser(): Promise<void> {
  await (await browserPromise)?.close();
  browserPromise = undefined;
}
