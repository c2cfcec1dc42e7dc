/** An expected failure. `message` is for logs, `userMessage` for the screen, `code` for callers. */
export class AppError extends Error {
  constructor(message, { code, userMessage, cause }) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
  }
}
