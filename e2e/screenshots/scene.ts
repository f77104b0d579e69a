import type { Phone } from '@/e2e/support/phone';

/**
 * Saves what `phone` shows now on the regular and the small display, in its current orientation. To capture landscape,
 * call `phone.setDisplay('regularLandscape')` first.
 */
export type Capture = (phone: Phone, screenshotName: string) => Promise<void>;

/** A file `<area>Scenes.ts` exports these as `scenes`. Each opens a phone, and captures one or more of its states. */
export type Scenes = Record<string, (capture: Capture) => Promise<void>>;
