import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import {
  exportQuerySchema,
  importLists,
  importQuerySchema,
  XLSX_MEDIA_TYPE,
  type ImportList,
  type ImportProgress,
  type ImportResult,
} from '@mizan/domain/api/imports';
import { limits } from '@mizan/domain/limits';
import { canImport } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { raw, Router, type Request, type Response } from 'express';
import { commit, type Context } from '../../context';
import { requireBranch, requireOpenBranch, requirePermission } from '../../db/scope';
import { contextOf, requireSession } from '../../http/authenticate';
import { answerOnce, earlierAnswer } from '../../http/idempotency';
import { validate } from '../../http/input';
import type { Services } from '../../services';
import { checkImport, type Upload } from './checkImport';
import { exportList } from './exportList';
import { writeInFileProcess } from './fileProcess';
import { runImport } from './runImport';

const IDLE: ImportProgress = { stage: 'idle', written: 0, rows: 0 };

const readBody = promisify(raw({ type: () => true, limit: limits.importBytes }));

export function importRouter(services: Services): Router {
  const router = Router();
  const progressByCompany = new Map<string, ImportProgress>();

  async function requireImporter(request: Request): Promise<Context> {
    const context = contextOf(services, await requireSession(services, request));
    requirePermission(context, canImport);
    return context;
  }

  // Two imports at once would each take the other's new rows for missing, and add them again.
  async function importAlone(context: Context, upload: Upload): Promise<ImportResult> {
    if (progressByCompany.has(context.company.id)) throw new Refusal('importRunning');
    const progress: ImportProgress = { ...IDLE, stage: 'checking' };
    progressByCompany.set(context.company.id, progress);
    try {
      return await runImport(services, context, upload, progress);
    } finally {
      progressByCompany.delete(context.company.id);
    }
  }

  router.get('/imports/progress', async (request, response) => {
    const { company } = await requireImporter(request);
    response.json(progressByCompany.get(company.id) ?? IDLE);
  });

  for (const list of importLists) {
    router.post(`/imports/${list}`, async (request, response) => {
      const context = await requireImporter(request);
      const upload = await receiveUpload(context, list, request, response);
      // An idempotency key is held to the file's digest, which is quicker to compare than the file.
      request.body = { ...upload, bytes: createHash('sha256').update(upload.bytes).digest('hex') };
      const result = earlierAnswer(context, request) ?? (await importAlone(context, upload));
      response.json(commit(services, context, () => answerOnce(context, request, () => result)));
    });

    router.post(`/imports/${list}/preview`, async (request, response) => {
      const context = await requireImporter(request);
      const upload = await receiveUpload(context, list, request, response);
      response.json((await checkImport(context, upload)).preview);
    });

    router.get(`/imports/${list}/template`, async (request, response) => {
      const { company } = await requireImporter(request);
      sendWorkbook(response, list, await writeInFileProcess({ list, currency: company.currency }));
    });

    router.get(`/exports/${list}`, async (request, response) => {
      const context = await requireImporter(request);
      const { branchId } = validate(exportQuerySchema, { ...request.query });
      requireBranch(context, branchId);
      sendWorkbook(response, list, await exportList(context, list, branchId));
    });
  }

  return router;
}

async function receiveUpload(
  context: Context,
  list: ImportList,
  request: Request,
  response: Response,
): Promise<Upload> {
  const query = validate(importQuerySchema, { ...request.query });
  requireOpenBranch(context, query.branchId);
  if (Number(request.get('Content-Length')) > limits.importBytes) throw new Refusal('fileTooLarge');

  await readBody(request, response);
  return { ...query, list, bytes: request.body ?? new Uint8Array() };
}

function sendWorkbook(response: Response, list: ImportList, bytes: Uint8Array): void {
  response.attachment(`${list}.xlsx`).type(XLSX_MEDIA_TYPE).send(Buffer.from(bytes));
}
