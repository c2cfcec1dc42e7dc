/** An expected failure. `message` is for logs, `userMessage` for the screen, `code` for callers. */
export class AppError extends Error {
  constructor(message, { code, userMessage, cause }) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

/** What to tell the user about any error, expected or not. */
export function getUserMessage(error) {
  return error.userMessage ?? 'Something went wrong. Try again.';
}
