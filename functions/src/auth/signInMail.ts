import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/api/auth';
import { BRAND_NAME } from '@/domain/brand';
import type { MailMessage } from '@/functions/src/dependencies';

export function buildSignInMail(email: string, code: string): MailMessage {
  const introduction = `Enter this code in ${BRAND_NAME} to sign in:`;
  const expiryNote = `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
  const safetyNote = "If you didn't ask for it, you can ignore this e-mail.";

  return {
    to: email,
    subject: `${code} is your ${BRAND_NAME} code`,
    text: `${introduction}\n\n${code}\n\n${expiryNote} ${safetyNote}\n`,
    html: `<div style="font-family: system-ui, sans-serif; max-width: 420px; margin: 0 auto; padding: 24px">
  <h1 style="font-size: 22px">${BRAND_NAME}</h1>
  <p>${introduction}</p>
  <p style="font-size: 36px; font-weight: 700; letter-spacing: 8px">${code}</p>
  <p>${expiryNote} ${safetyNote}</p>
</div>`,
  };
}
