import { pipeline } from 'node:stream/promises';
import {
  correctionSchema,
  eInvoiceQuerySchema,
  portalCodeSchema,
  xmlExportSchema,
} from '@mizan/domain/api/eInvoicing';
import { noInput } from '@mizan/domain/api/fields';
import { canManageEInvoicing } from '@mizan/domain/permissions';
import { Router, type RequestHandler } from 'express';
import { requirePermission } from '../../db/scope';
import { contextOf, requireSession } from '../../http/authenticate';
import { validate } from '../../http/input';
import { readJson } from '../../http/readJson';
import { route } from '../../http/route';
import type { Services } from '../../services';
import { inTurn } from './background';
import { join, renew } from './join';
import { listEInvoices } from './listEInvoices';
import { getStatus } from './queries';
import { sendAnew } from './sendAnew';
import { sendWaiting } from './sendWaiting';
import { exportXml, getXml } from './xmlFiles';

// Each `:id` is that of the invoice or credit note.
export const eInvoicingRoutes = [
  route.get('/e-invoicing', noInput, getStatus),
  route.get('/e-invoices', eInvoiceQuerySchema, listEInvoices),
  route.get('/e-invoices/:id/xml', noInput, (context, _input, id) => getXml(context, id)),
  route.post('/e-invoices/:id/correction', correctionSchema, sendAnew),
];

/** The routes that wait on the gateway, or stream. */
export function eInvoicingRouter(services: Services): Router {
  return Router()
    .post('/e-invoicing/join', withPortalCode(services, join))
    .post('/e-invoicing/renew', withPortalCode(services, renew))
    .get('/e-invoices/export', async (request, response) => {
      const context = contextOf(services, await requireSession(services, request));
      const zip = exportXml(context, validate(xmlExportSchema, { ...request.query }));
      await pipeline(zip, response.attachment().type('application/zip'));
    });
}

function withPortalCode(services: Services, command: typeof join): RequestHandler {
  return async (request, response) => {
    const session = await requireSession(services, request);
    const context = contextOf(services, session);
    requirePermission(context, canManageEInvoicing);
    await readJson(request, response);
    const input = validate(portalCodeSchema, request.body);

    await inTurn(context.company.id, () => command(services, contextOf(services, session), input));
    response.json(getStatus(contextOf(services, session)));
    void sendWaiting(services, context.company.id);
  };
}
