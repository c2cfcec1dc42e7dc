import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on a free local port that keeps what it receives and delivers nothing. */
export class MailCatcher {
  /** `{ id, from, to, subject, text }`, newest first. `to` lists the envelope's recipients. */
  messages = [];
  url = null;

  #server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) => {
      this.#saveMessage(stream, envelope).then(() => done(), done);
    },
  });

  async start() {
    this.#server.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
    const listener = this.#server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    this.url = `smtp://127.0.0.1:${listener.address().port}`;
  }

  stop() {
    return new Promise((resolve) => this.#server.close(resolve));
  }

  async #saveMessage(stream, { mailFrom, rcptTo }) {
    const { messageId, subject, text } = await simpleParser(stream);
    const to = rcptTo.map(({ address }) => address);
    this.messages.unshift({ id: messageId, from: mailFrom.address, to, subject, text });
  }
}
