import {
  type TestMessageRequest,
  testMessageRequestSchema,
  type TestMessageResponse,
  tokenSchema,
} from '@hoofway/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { runTransaction, type ServerContext, type TransactionContext } from '../context';
import { HttpError } from '../http/httpError';
import { getWriter, requireDeviceId, type Writer } from '../http/writer';
import { enforceQuota } from '../limits/quotas';
import { insertDelivery, sortRecipients } from '../outbox/enqueueMessage';
import { findUnsubscribedContacts, getRecipients } from './recipients';

const unsubscriptionSchema = z.object({ unsubscribeKey: tokenSchema });

async function enqueueTestMessage(
  context: TransactionContext,
  { deviceHash, ip }: Writer,
  { riderName, contact }: TestMessageRequest,
): Promise<TestMessageResponse> {
  await enforceQuota(context, 'testMessagesPerDevice', deviceHash);
  await enforceQuota(context, 'testMessagesPerIp', ip);
  const unsubscribedContacts = await findUnsubscribedContacts(context.database, [contact]);
  if (unsubscribedContacts.length > 0) return { status: 'unsubscribed' };

  for (const recipient of sortRecipients(await getRecipients(context, [contact]))) {
    await enforceQuota(context, 'testMessagesPerAddress', recipient.addressHash);
    await insertDelivery(context, {
      tokenHash: null,
      key: 'test',
      content: { type: 'test', riderName },
      recipient,
      isOverQuota: false,
    });
  }
  return { status: 'queued' };
}

async function unsubscribeAddress({ database, clock }: ServerContext, unsubscribeKey: string) {
  const { numUpdatedRows } = await database
    .updateTable('recipients')
    .set({ unsubscribedAt: new Date(clock.now()) })
    .where('unsubscribeKey', '=', unsubscribeKey)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new HttpError(404, 'not_found', 'unsubscribeKey is unknown.');
}

export const contactRoutes: FastifyPluginAsyncZod<{ context: ServerContext }> = async (
  app,
  { context },
) => {
  app.post(
    '/test-messages',
    { onRequest: requireDeviceId, schema: { body: testMessageRequestSchema } },
    async (request, reply) => {
      const response = await runTransaction(context, (transaction) =>
        enqueueTestMessage(transaction, getWriter(request), request.body),
      );
      return reply.code(202).send(response);
    },
  );

  app.post('/unsubscriptions', { schema: { body: unsubscriptionSchema } }, async (request) => {
    await unsubscribeAddress(context, request.body.unsubscribeKey);
    return {};
  });
};
