import type { ServerConfig } from '@/functions/src/config';
import type { FunctionDependencies } from '@/functions/src/dependencies';

/** The defaults are minutes long, which would outlast the callable. */
const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpSender(
  getConfig: () => Pick<ServerConfig, 'SMTP_URL' | 'MAIL_FROM'>,
): FunctionDependencies['sendMail'] {
  return async (message) => {
    const { createTransport } = await import('nodemailer');
    const { SMTP_URL, MAIL_FROM } = getConfig();
    const transport = createTransport({
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({ from: MAIL_FROM, ...message });
  };
}
