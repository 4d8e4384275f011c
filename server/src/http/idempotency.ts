import { createHash } from 'node:crypto';
import { canSendOthersQueue } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';
import type { Context } from '../context';
import { param, prepared, preparedInsert } from '../db/prepared';
import { storedAnswers } from '../db/schema/activity';

const MAX_KEY_LENGTH = 200;

const storeAnswer = preparedInsert(storedAnswers);
const answerByKey = prepared((db) =>
  db
    .select()
    .from(storedAnswers)
    .where(
      and(eq(storedAnswers.companyId, param('companyId')), eq(storedAnswers.key, param('key'))),
    ),
);

/** Runs inside the write's transaction, so a record and its answer are stored together or not at all. */
export function answerOnce(context: Context, request: Request, write: () => object): object {
  const key = request.get('Idempotency-Key');
  if (!key) return write();
  if (key.length > MAX_KEY_LENGTH)
    throw new Refusal('invalidInput', { 'Idempotency-Key': 'tooLong' });

  const { db, actor, company } = context;
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.method, request.path, request.body]))
    .digest('base64');

  const stored = answerByKey(db).get({ companyId: company.id, key });
  if (stored) {
    const maySeeAnswer = stored.userId === actor.id || canSendOthersQueue(actor);
    if (stored.requestHash !== requestHash || !maySeeAnswer) throw new Refusal('keyReused');
    return stored.answer;
  }

  const answer = write();
  storeAnswer(db, { companyId: company.id, key, userId: actor.id, requestHash, answer });
  return answer;
}
