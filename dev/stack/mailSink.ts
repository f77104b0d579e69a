import { once } from 'node:events';
import { promisify } from 'node:util';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { startHttpServer } from './httpServer';
import { type MailMessage, REJECTED_MAIL_DOMAIN } from './mailInbox';
import type { RunningService } from './serviceGroup';
import { LOOPBACK_HOST, type StackAddresses } from './stackAddresses';

function createSmtpServer(onMessage: (message: MailMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const isRejected = address.endsWith(`@${REJECTED_MAIL_DOMAIN}`);
      callback(isRejected ? new Error(`Recipients at ${REJECTED_MAIL_DOMAIN} are rejected`) : undefined);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) onMessage({ to: address, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
}

/** Starts an SMTP server that delivers nothing, and the HTTP inbox from which `listMail` reads its messages. */
export async function startMailSink(
  { host, ports }: StackAddresses,
  onMessage?: (message: MailMessage) => void,
): Promise<RunningService> {
  const messages: MailMessage[] = [];
  const smtpServer = createSmtpServer((message) => {
    messages.push(message);
    onMessage?.(message);
  });
  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  smtpServer.on('error', (error) => console.warn(`SMTP connection error: ${error.message}`));

  const inbox = express().get('/:email', (request, response) => {
    response.json(messages.filter((message) => message.to === request.params.email));
  });
  const inboxServer = await startHttpServer(inbox, host, ports.inbox);

  return {
    async stop() {
      await Promise.all([inboxServer.stop(), promisify(smtpServer.close.bind(smtpServer))()]);
    },
  };
}
