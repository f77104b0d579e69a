import { readSignInCode } from '@/dev/stack/mailInbox';
import { getStackAddresses } from '@/dev/stack/stackAddresses';

import type { Phone } from './phone';

/** Starts on the sign-in screen, and enters the code that arrives in the SMTP sink. */
export async function signInWithMailedCode(phone: Phone, email: string): Promise<void> {
  await phone.fillField('E-mail', email);
  await phone.tapButton('Send code');
  await phone.waitForText('Check your e-mail');
  await phone.fillField('Sign-in code', await readSignInCode(getStackAddresses(), email));
}

/** Starts on the step that follows the first sign-in. */
export async function enterFirstSkaterName(phone: Phone, name: string): Promise<void> {
  await phone.fillField('Skater name', name);
  await phone.tapButton('Start the log');
}

/** Starts on the Log. */
export async function importFiles(phone: Phone, filePaths: string[]): Promise<void> {
  await phone.tapButton('Add');
  await phone.pickFiles(filePaths, () => phone.tapButton(/^Import/));
}
