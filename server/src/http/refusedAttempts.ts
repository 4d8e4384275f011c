import { isFinalRefusal, Refusal } from '@mizan/domain/refusals';
import { and, eq, gte } from 'drizzle-orm';
import type { Request } from 'express';
import type { Context } from '../context';
import { param, prepared, preparedInsert } from '../db/prepared';
import { refusedAttempts } from '../db/schema/activity';
import { toRefusal } from './errors';
import { earlierAnswer, keyOf } from './idempotency';

const storeRefusal = preparedInsert(refusedAttempts);
const refusalAtOrAfter = prepared((db) =>
  db
    .select()
    .from(refusedAttempts)
    .where(
      and(
        eq(refusedAttempts.companyId, param('companyId')),
        eq(refusedAttempts.key, param('key')),
        gte(refusedAttempts.attempt, param('attempt')),
      ),
    )
    .orderBy(refusedAttempts.attempt),
);

/**
 * For a caller that numbers its attempts under a key, a refusal stands for that attempt and all
 * earlier ones. Otherwise a copy that was delayed on its way could be posted after the user was
 * told no. Runs around the write's transaction, which a refusal rolls back.
 */
export function keepRefusal(context: Context, request: Request, commitWrite: () => object): object {
  const key = keyOf(request);
  const attempt = attemptOf(request);
  if (!key || !attempt) return commitWrite();

  const { db, company } = context;
  const sending = { companyId: company.id, key, attempt };
  const refused = refusalAtOrAfter(db).get(sending);
  if (refused) {
    const laterSuccess = earlierAnswer(context, request);
    if (laterSuccess) return laterSuccess;
    throw new Refusal(refused.refusal.code, refused.refusal.fields);
  }

  try {
    return commitWrite();
  } catch (error) {
    const refusal = error instanceof Error && toRefusal(error);
    if (isFinalRefusal(refusal)) {
      storeRefusal(db, { ...sending, refusal: { code: refusal.code, fields: refusal.fields } });
    }
    throw error;
  }
}

function attemptOf(request: Request): number | undefined {
  const text = request.get('Idempotency-Attempt');
  if (text === undefined) return undefined;
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Refusal('invalidInput', { 'Idempotency-Attempt': 'invalid' });
  }
  return Number(text);
}
