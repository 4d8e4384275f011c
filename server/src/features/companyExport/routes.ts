import { pipeline } from 'node:stream/promises';
import { limits } from '@mizan/domain/limits';
import { canExportCompany } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { Router } from 'express';
import type { Logger } from 'pino';
import { recordAudit } from '../../changes/audit';
import { requirePermission } from '../../db/scope';
import { contextOf, requireSession } from '../../http/authenticate';
import type { Services } from '../../services';
import { exportCompany } from './exportCompany';

// The write-ahead log grows for as long as an export's snapshot is open.
const STALL_MS = 60_000;

export function companyExportRouter(services: Services): Router {
  const beingExported = new Set<string>();

  return Router().get('/company/export', async (request, response) => {
    const context = contextOf(services, await requireSession(services, request));
    const { id } = context.company;
    requirePermission(context, canExportCompany);
    if (beingExported.has(id)) throw new Refusal('exportUnderWay');
    if (beingExported.size >= limits.companyExports) throw new Refusal('tooManyRequests');
    recordAudit(context, 'GET /company/export', id, {});

    beingExported.add(id);
    response.attachment(`mizan-${context.today}.zip`).set('Cache-Control', 'no-store');
    response.setTimeout(STALL_MS, () => response.destroy());
    const zip =
      services.exportOffThread?.(context.actor.id) ?? exportCompany(context, services.files);
    await pipeline(zip, response)
      .catch((error: Error) => logUnfinished(services.log, error))
      .finally(() => beingExported.delete(id));
  });
}

function logUnfinished(log: Logger, error: NodeJS.ErrnoException): void {
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE') log.warn('an export was cut short');
  else log.error({ err: error }, 'the export failed');
}
