import { codeRequestSchema, passwordRequestSchema } from '@shanko/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { describeResponses } from '../http/openapi';
import { sendCode, type CodeDelivery } from '../messaging/send-code';
import type { Senders } from '../messaging/senders';
import { CODE_LIFETIME_MINUTES, issueCode, redeemCode } from './password-codes';

export const passwordRoutes: FastifyPluginAsyncZod<ServerContext & Senders> = async (
  server,
  { database, clock, mailer, smsSender },
) => {
  const pendingDeliveries = new Set<Promise<void>>();

  // Runs after the reply: a delivery's duration or failure would reveal that the account exists.
  function deliverInBackground(providerId: string, delivery: CodeDelivery): void {
    const pendingDelivery: Promise<void> = setImmediate()
      .then(() => sendCode({ mailer, smsSender }, delivery))
      .catch((error) => server.log.error({ err: error, providerId }, 'code delivery failed'))
      .finally(() => pendingDeliveries.delete(pendingDelivery));
    pendingDeliveries.add(pendingDelivery);
  }

  server.addHook('onClose', async () => {
    await Promise.all(pendingDeliveries);
  });

  server.post(
    '/auth/code',
    {
      schema: {
        summary: 'Send a code for setting a first or forgotten password',
        body: codeRequestSchema,
        response: describeResponses(z.object({})),
      },
    },
    async ({ body: { identifier } }) => {
      if (!mailer && !smsSender) {
        throw new ApiError('channel_unavailable', 'Neither mail nor SMS is configured.');
      }
      const issued = await issueCode(database, identifier, clock.now());
      if (issued) {
        deliverInBackground(issued.account.id, {
          recipient: issued.account,
          preferredChannel: identifier.includes('@') ? 'mail' : 'sms',
          code: issued.code,
          lifetimeMinutes: CODE_LIFETIME_MINUTES,
        });
      }
      return {};
    },
  );

  server.post(
    '/auth/password',
    {
      schema: {
        summary: 'Set a password with a code, and revoke every session token',
        body: passwordRequestSchema,
        response: describeResponses(z.object({})),
      },
    },
    async (request) => {
      await redeemCode(database, request.body, clock.now());
      return {};
    },
  );
};
