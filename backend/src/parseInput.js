import * as v from 'valibot';
import { RequestError } from './RequestError.js';

// An issue's message can quote the whole input.
const MAX_MESSAGE_LENGTH = 200;

/** Returns the output of `schema`, or throws a RequestError that names the first invalid field. */
export function parseInput(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (success) return output;
  const [issue] = issues;
  const reason = issue.input === undefined ? 'Required' : issue.message;
  const message = `${v.getDotPath(issue) ?? 'body'}: ${reason}`;
  throw new RequestError('invalidRequest', message.slice(0, MAX_MESSAGE_LENGTH));
}
