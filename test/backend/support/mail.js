import { randomUUID } from 'node:crypto';

/** An address of its own gives a test its own account and its own limit on codes. */
export const createEmail = () => `${randomUUID()}@example.com`;

/** The newest code among caught `messages` to `email`. */
export function findCode(messages, email) {
  return messages.find(({ to }) => to.includes(email)).text.match(/\d{6}/)[0];
}

export const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
