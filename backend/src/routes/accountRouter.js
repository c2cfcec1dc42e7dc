import { Router } from 'express';
import * as v from 'valibot';
import { MAX_SMALL_BODY_BYTES, RATE_LIMITS } from '../limits.js';
import { limitRate } from '../middleware/limitRate.js';
import { parseJsonBody } from '../middleware/parseJsonBody.js';
import { requireAccount } from '../middleware/requireAccount.js';
import { parseInput } from '../parseInput.js';
import { RequestError } from '../RequestError.js';
import { CODE_LIFETIME_MINUTES, CodeSchema, EmailSchema } from '../schemas.js';

const SignInSchema = v.object({ email: EmailSchema, code: v.optional(CodeSchema) });

export function createAccountRouter({ accounts, codes, mailer }) {
  const router = Router();

  router.post(
    '/auth/session',
    limitRate(RATE_LIMITS.signInsPerClient),
    parseJsonBody(MAX_SMALL_BODY_BYTES),
    normalizeSignInBody,
    limitRate(RATE_LIMITS.codesPerEmail, {
      keyGenerator: ({ body }) => body.email,
      skip: ({ body }) => body.code !== undefined,
    }),
    async (request, response) => {
      const { email, code } = request.body;
      if (code === undefined) {
        await mailCode(mailer, email, await codes.issueCode(email));
        response.status(202).json({});
      } else if (await codes.redeemCode(email, code)) {
        response.json(await accounts.issueToken(email));
      } else {
        throw new RequestError(
          'invalidCode',
          'The code is wrong, used, expired or out of attempts',
        );
      }
    },
  );

  router.delete('/auth/session', requireAccount(accounts), async (_request, response) => {
    await accounts.revokeToken(response.locals.token);
    response.status(204).end();
  });

  router.delete('/account', requireAccount(accounts), async (_request, response) => {
    await accounts.deleteAccount(response.locals.accountId);
    response.status(204).end();
  });

  return router;
}

/** Runs before the limit on codes, so that every spelling of an address counts as one. */
function normalizeSignInBody(request, _response, next) {
  request.body = parseInput(SignInSchema, request.body);
  next();
}

async function mailCode(mailer, email, code) {
  const text = [
    `Your Lugtone sign-in code is ${code}`,
    `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
    'If you did not ask for it, you can ignore this email.',
  ].join('\n\n');
  try {
    await mailer.sendMail({ to: email, subject: 'Your Lugtone sign-in code', text });
  } catch (error) {
    throw new RequestError('unavailable', 'The mail could not be sent', { cause: error });
  }
}
