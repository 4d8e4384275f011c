import { promisify } from 'node:util';
import { expenseInputSchema, expenseQuerySchema } from '@mizan/domain/api/expenses';
import { noInput, requiredId } from '@mizan/domain/api/fields';
import { reversalInputSchema } from '@mizan/domain/api/reversals';
import { limits } from '@mizan/domain/limits';
import { requirePhotoSize } from '@mizan/domain/photos';
import { raw, Router } from 'express';
import { contextOf, requireSession } from '../../http/authenticate';
import { validate } from '../../http/input';
import { route } from '../../http/route';
import type { Services } from '../../services';
import { findPhotoOf, storePhoto } from './photos';
import { getExpense, listExpenses } from './queries';
import { recordExpense } from './recordExpense';
import { reverseExpense } from './reverseExpense';

export const expenseRoutes = [
  route.get('/expenses', expenseQuerySchema, listExpenses),
  route.get('/expenses/:id', noInput, (context, _input, id) => getExpense(context, id)),
  route.create('/expenses', expenseInputSchema, recordExpense),
  route.post('/expenses/:id/reversal', reversalInputSchema, reverseExpense),
];

const readPhoto = promisify(raw({ type: () => true, limit: limits.photoBytes }));

export function expensePhotoRouter(services: Services): Router {
  const router = Router();

  router.post('/expense-photos/:id', async (request, response) => {
    const context = contextOf(services, await requireSession(services, request));
    const id = validate(requiredId, request.params.id);
    requirePhotoSize(Number(request.get('Content-Length') ?? 0));

    await readPhoto(request, response);
    await storePhoto(context, services.files, id, request.body ?? Buffer.alloc(0));
    response.status(201).json({ id });
  });

  router.get('/expenses/:id/photo', async (request, response) => {
    const context = contextOf(services, await requireSession(services, request));
    const { file, mediaType } = findPhotoOf(context, request.params.id);
    const bytes = await services.files.read(file);
    response.attachment().type(mediaType).set('Cache-Control', 'no-store').send(bytes);
  });

  return router;
}
