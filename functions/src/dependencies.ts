import type { ObjectStorage } from '@/functions/src/storage/objectStorage';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** What an entry point hands to the functions. Secrets exist only at run time, so nothing here reads one early. */
export interface FunctionDependencies {
  objectStorage: ObjectStorage;
  sendMail(message: MailMessage): Promise<void>;
  /** Returns the HMAC key for sign-in codes and rate limit subjects. */
  getHashKey(): string;
}
