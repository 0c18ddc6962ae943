import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. */
  messages: CaughtMail[];
  close(): Promise<void>;
}

interface MailCatcherOptions {
  port?: number;
  onMail?: (mail: CaughtMail) => void;
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startMailCatcher({
  port = 0,
  onMail,
}: MailCatcherOptions = {}): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: session.envelope.rcptTo[0].address, subject, text };
        messages.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
