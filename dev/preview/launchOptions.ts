import type { ScreenTarget } from '@/dev/screenTarget';

const PARAMETER_NAME = 'launch';

/** Lets a test or a screenshot skip the steps that are not its subject. */
export interface LaunchOptions {
  /** A custom token of the Auth emulator. */
  signInToken?: string;
  screen?: ScreenTarget;
}

export function createLaunchUrl(appUrl: string, options: LaunchOptions): string {
  return `${appUrl}/?${new URLSearchParams({ [PARAMETER_NAME]: JSON.stringify(options) })}`;
}

/** Removes the options from the page's URL, so that a reload is an ordinary launch. */
export function takeLaunchOptions(): LaunchOptions {
  const serializedOptions = new URLSearchParams(location.search).get(PARAMETER_NAME) ?? '{}';
  history.replaceState(null, '', location.pathname);
  return JSON.parse(serializedOptions);
}
