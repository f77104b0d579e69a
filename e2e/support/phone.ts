import { readFile } from 'node:fs/promises';

import type { CDPSession, Locator, Page, Request } from 'playwright-core';

import { createLaunchUrl } from '@/dev/preview/launchOptions';
import type { PreviewSwitch } from '@/dev/preview/previewSwitches';
import type { ScreenTarget } from '@/dev/screenTarget';
import { getServiceUrl, getStackAddresses } from '@/dev/stack/stackAddresses';
import type { TestAccount } from '@/dev/testing/emulator/testAccount';

import { getBrowser } from './browser';
import { type DisplayName, DISPLAYS } from './displays';

/** Device pixels per point. Tests use 1, which renders fastest. */
export const PIXEL_RATIO_VARIABLE = 'RINKREEL_PIXEL_RATIO';

const ACTION_TIMEOUT_MS = 60_000;
/** Covers Metro's first bundle, when the tests run against `npm run dev`. */
const LAUNCH_TIMEOUT_MS = 300_000;

export interface PhoneOptions {
  /** Signs in without the e-mailed code. Without it, the app opens on the sign-in screen. */
  account?: Pick<TestAccount, 'customToken'>;
  screen?: ScreenTarget;
  display?: DisplayName;
  /** Runs before the app loads, for example to add a route or an init script. */
  prepare?(page: Page): Promise<unknown>;
}

function getAppUrl(): string {
  return getServiceUrl(getStackAddresses(), 'app');
}

/** The browser preview in a browser profile of its own, which stands for one phone. */
export class Phone {
  displayName: DisplayName = 'regular';
  /** The calls to functions and the file transfers that are in progress. */
  readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {
    // Firestore's listeners and a video's stream stay open indefinitely.
    const { firestore: firestorePort } = getStackAddresses().ports;
    page.on('request', (request) => {
      const isFinite = request.resourceType() !== 'media' && !request.url().includes(`:${firestorePort}/`);
      if (isFinite) this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Scrolls the content in the middle of the screen down by `distance` points. */
  async scrollBy(distance: number): Promise<void> {
    const { width, height } = DISPLAYS[this.displayName];
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Matches visible elements only, since covered screens stay mounted. A string must equal the whole name. */
  getByRole(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** An open sheet comes last in the document, so its button takes precedence over one of the same name below it. */
  tapButton(name: string | RegExp): Promise<void> {
    return this.getByRole('button', name).last().click();
  }

  tapTab(name: string): Promise<void> {
    return this.getByRole('tab', name).last().click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.getByRole('textbox', label).last().fill(text);
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.getByText(text).first().waitFor();
  }

  /** Answers the system picker that `openPicker` opens with the files at `filePaths`. */
  async pickFiles(filePaths: string[], openPicker: () => Promise<unknown>): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(filePaths);
  }

  /** Resolves to the content of the file that `saveFile` saves to Photos or shares. */
  async readSavedFile(saveFile: () => Promise<unknown>): Promise<Buffer> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), saveFile()]);
    return readFile(await download.path());
  }

  /** Cuts off the backend. The app's own files still load, because a phone has them installed. */
  async goOffline(): Promise<void> {
    await this.page.route(`${getAppUrl()}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  async setSwitch(name: PreviewSwitch, isOn: boolean): Promise<void> {
    await this.page.evaluate(([key, value]) => localStorage.setItem(key, value), [name, String(isOn)] as const);
  }

  async setDisplay(displayName: DisplayName): Promise<void> {
    const { width, height, insets } = DISPLAYS[displayName];
    this.displayName = displayName;
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize({ width, height });
  }

  /** Starts the app, or restarts it with its stored data, and resolves when it shows a control. */
  async launch({ account, screen }: Pick<PhoneOptions, 'account' | 'screen'> = {}): Promise<void> {
    const launchUrl = createLaunchUrl(getAppUrl(), { signInToken: account?.customToken, screen });
    const [bundleResponse] = await Promise.all([
      this.page.waitForResponse((response) => response.request().resourceType() === 'script', {
        timeout: LAUNCH_TIMEOUT_MS,
      }),
      this.page.goto(launchUrl, { timeout: LAUNCH_TIMEOUT_MS }),
    ]);
    if (bundleResponse.status() >= 400) {
      const metroError = await (await fetch(bundleResponse.url())).text();
      throw new Error(`Metro failed to bundle the app: ${metroError.slice(0, 1000)}`);
    }
    await this.page.getByRole('button').first().waitFor();
  }
}

/** Opens the app in a new, empty browser profile. */
export async function openPhone(options: PhoneOptions = {}): Promise<Phone> {
  const context = await (
    await getBrowser()
  ).newContext({ deviceScaleFactor: Number(process.env[PIXEL_RATIO_VARIABLE] ?? 1), locale: 'en-US' });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Against `npm run dev`, an edit would otherwise reload the app in the middle of a test.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);

  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`Uncaught error in the app: ${error.stack || error.message}`));

  const phone = new Phone(page, await context.newCDPSession(page));
  await phone.setDisplay(options.display ?? 'regular');
  await options.prepare?.(page);
  await phone.launch(options);
  return phone;
}
