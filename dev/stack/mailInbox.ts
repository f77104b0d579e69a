import { getServiceUrl, type StackAddresses } from './stackAddresses';

/** The SMTP sink refuses every recipient at this domain, which lets tests cause a mail failure. */
export const REJECTED_MAIL_DOMAIN = 'rejected.example';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export function extractSignInCode(message: MailMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}

/** Returns the messages that the SMTP sink has accepted for `email`, oldest first. */
export async function listMail(addresses: StackAddresses, email: string): Promise<MailMessage[]> {
  const response = await fetch(`${getServiceUrl(addresses, 'inbox')}/${encodeURIComponent(email)}`);
  if (!response.ok) throw new Error(`The inbox answered HTTP ${response.status} for email "${email}"`);
  return (await response.json()) as MailMessage[];
}

/** Returns the code in the newest message for `email`. The message is there once `requestCode` has returned. */
export async function readSignInCode(addresses: StackAddresses, email: string): Promise<string> {
  const newestMessage = (await listMail(addresses, email)).at(-1);
  const code = newestMessage && extractSignInCode(newestMessage);
  if (!code) throw new Error(`The inbox has no sign-in code for email "${email}"`);
  return code;
}
