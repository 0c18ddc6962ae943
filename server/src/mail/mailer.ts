import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport, type NodemailerError } from 'nodemailer';
import { SETTINGS, type Settings } from '../config/settings';

const SMTP_TIMEOUT_MS = 20_000;
const UNDO_ATTEMPT_COUNT = 60;
const UNDO_RETRY_DELAY_MS = 500;

export interface MailContent {
  subject: string;
  /** Plain text only, so user input can never become markup. */
  text: string;
}

/** The durable record that one attempt has sent a mail. Both writes commit at once. */
export interface SendRecord {
  /** The same for every attempt, and unique to the mail. The Message-ID is derived from it. */
  key: string;
  /** Returns false if another attempt has sent the mail. */
  markSent(): Promise<boolean>;
  /** Undoes this attempt's `markSent`, if that took effect. */
  markUnsent(): Promise<unknown>;
}

/** Call this from a job handler and outside a transaction, so that an SMTP outage causes a retry. */
@Injectable()
export class Mailer {
  private readonly logger = new Logger(Mailer.name);

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /**
   * Sends a mail at most once, and throws if it is certain that it was not sent. An SMTP server
   * discards a message whose end it has not received, so `record` is written just before the end.
   */
  async sendMail(
    address: string,
    content: MailContent,
    record: SendRecord,
  ): Promise<void> {
    let marking: Promise<boolean> | undefined;
    let isEndWritten = false;
    async function* streamMessage(message: Readable): AsyncGenerator<Buffer> {
      yield* message;
      marking = record.markSent();
      if (!(await marking)) {
        throw new Error('The mail is already sent or no longer due.');
      }
      isEndWritten = true;
    }

    try {
      await this.transmitMail(address, content, record.key, streamMessage);
    } catch (error) {
      const isRefused = (error as NodemailerError).responseCode !== undefined;
      if (isEndWritten && !isRefused) {
        this.logger.warn(
          { err: error },
          'The SMTP server did not answer a complete message, which is not sent again',
        );
        return;
      }
      if (marking) {
        // A write whose connection failed may still have committed.
        await Promise.allSettled([marking]);
        await this.undoRecord(record);
      }
      throw error;
    }
  }

  private async transmitMail(
    address: string,
    content: MailContent,
    key: string,
    streamMessage: (message: Readable) => AsyncIterable<Buffer>,
  ): Promise<void> {
    const transporter = createTransport({
      url: this.settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    transporter.use('stream', ({ message }, done) => {
      const domain = String(message.getEnvelope().from).split('@').at(-1);
      message.setHeader('Message-ID', `<${hash('sha1', key)}@${domain}>`);
      // The stream is first read once the server has accepted the DATA command.
      message.processFunc(input => Readable.from(streamMessage(input)));
      done();
    });
    try {
      await transporter.sendMail({
        from: this.settings.MAIL_FROM,
        to: { name: '', address },
        ...content,
      });
    } finally {
      transporter.close();
    }
  }

  /** Outlasts a short database outage, since only this process knows that the mail was not sent. */
  private async undoRecord(record: SendRecord): Promise<unknown> {
    for (let attempt = 1; attempt < UNDO_ATTEMPT_COUNT; attempt++) {
      try {
        return await record.markUnsent();
      } catch {
        await sleep(UNDO_RETRY_DELAY_MS);
      }
    }
    return record.markUnsent();
  }
}
