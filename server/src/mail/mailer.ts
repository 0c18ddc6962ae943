import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { SETTINGS, type Settings } from '../config/settings';

const SMTP_TIMEOUT_MS = 20_000;

export interface MailContent {
  subject: string;
  /** Plain text only, so user input can never become markup. */
  text: string;
}

/** Call this from a job handler, so that an SMTP outage causes a retry. */
@Injectable()
export class Mailer {
  private readonly transporter: Transporter;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    this.transporter = createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail(address: string, content: MailContent): Promise<void> {
    await this.transporter.sendMail({
      from: this.settings.MAIL_FROM,
      to: { name: '', address },
      ...content,
    });
  }
}
