import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 10_000;

export class SmtpMailer {
  #transport;

  constructor({ url, from }) {
    this.#transport = createTransport(
      {
        url,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from },
    );
  }

  /** Resolves once the SMTP server has accepted the message. */
  async sendMail({ to, subject, text }) {
    // An address object is not parsed, so it cannot become a list of recipients.
    await this.#transport.sendMail({ to: { name: '', address: to }, subject, text });
  }
}
