import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { raw, Router, type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import { commit, createContext, type Context } from '../../context';
import { companies } from '../../db/schema/companies';
import type { ConnectionRow } from '../../db/schema/websiteConnections';
import type { Services } from '../../services';
import { listReplies, markCollected } from '../messages/collectReplies';
import { receiveMessage } from '../messages/receiveMessage';
import { receiveOrder } from '../orders/receiveOrder';
import { findConnection } from '../websiteConnections/queries';
import { readMessage, readRepliesCursor } from './custom';
import { isRepeatedNoise, noteAccepted, noteRefused } from './deliveries';
import { readOrder } from './readOrder';
import { rawBodyOf, readDelivery } from './signatures';
import { isPing } from './woocommerce';

const readRaw = raw({ type: () => true, limit: limits.bodyBytes });
const ignored = { ignored: true };

export function webhookRouter(services: Services): Router {
  const router = Router();

  function post(path: string, take: (services: Services, request: Request) => object): void {
    const answer: RequestHandler = (request, response) =>
      void response.json(take(services, request));
    router.post(path, readRaw, answer, recordRefusal(services));
  }

  post('/webhooks/orders', takeOrder);
  post('/webhooks/messages', takeMessage);
  post('/webhooks/replies', handOverReplies);
  return router;
}

function takeOrder(services: Services, request: Request): object {
  const { context, connection } = addresseeOf(services, request);
  const { kind, pricesIncludeVat } = connection;
  if (kind === 'woocommerce' && isPing(rawBodyOf(request))) return ignored;

  const site = { currency: context.company.currency, pricesIncludeVat };
  const order = readOrder(kind, readDelivery(services, request, kind, connection), site);
  return commit(services, context, () => {
    noteAccepted(context, connection.id);
    return order ? receiveOrder(context, connection, order) : ignored;
  });
}

function takeMessage(services: Services, request: Request): object {
  const { context, connection } = addresseeOf(services, request);
  const message = readMessage(readDelivery(services, request, 'custom', connection));
  return commit(services, context, () => {
    noteAccepted(context, connection.id);
    return receiveMessage(context, connection, message);
  });
}

function handOverReplies(services: Services, request: Request): object {
  const { context, connection } = addresseeOf(services, request);
  const after = readRepliesCursor(readDelivery(services, request, 'custom', connection));
  const items = listReplies(context, connection.id, after);
  // Sites ask often, and every commit makes the company's phones reload.
  if (items.length > 0) commit(services, context, () => markCollected(context, items));
  return { items, nextCursor: items.at(-1)?.cursor ?? after };
}

/** A website acts with the authority of the owner, who connected it. */
function addresseeOf(
  services: Services,
  request: Request,
): { context: Context; connection: ConnectionRow } {
  const { db } = services;
  const connection = findConnection(db, String(request.query.connection));
  const company =
    connection && db.select().from(companies).where(eq(companies.id, connection.companyId)).get();
  if (!connection || !company) throw new Refusal('notFound');
  return { connection, context: createContext(services, company.ownerId) };
}

function recordRefusal(services: Services): ErrorRequestHandler {
  return (error: Error & { status?: number }, request, response, next) => {
    const refusal = error.status === 413 ? new Refusal('bodyTooLarge') : error;
    if (!(refusal instanceof Refusal)) return next(error);

    const { context, connection } = addresseeOf(services, request);
    if (!isRepeatedNoise(context, connection, refusal)) {
      commit(services, context, () => noteRefused(context, connection, refusal));
    }

    // WooCommerce never retries and turns a failing webhook off, which would lose later orders too.
    if (connection.kind !== 'woocommerce' || refusal.code === 'badSignature') return next(refusal);
    const { code, message, fields } = refusal;
    response.json({ ...ignored, error: { code, message, fields } });
  };
}
