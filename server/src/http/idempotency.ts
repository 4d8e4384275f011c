import { createHash } from 'node:crypto';
import { canSendOthersQueue } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';
import type { Context } from '../context';
import { param, prepared, preparedInsert } from '../db/prepared';
import { storedAnswers } from '../db/schema/activity';

const MAX_KEY_LENGTH = 200;

interface KeyedRequest extends Pick<Request, 'method' | 'path' | 'body'> {
  get(header: 'Idempotency-Key'): string | undefined;
}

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
export function answerOnce(context: Context, request: KeyedRequest, write: () => object): object {
  const key = keyOf(request);
  if (!key) return write();
  const earlier = earlierAnswer(context, request);
  if (earlier) return earlier;

  const { db, actor, company } = context;
  const requestHash = hashOf(request);
  const answer = write();
  storeAnswer(db, { companyId: company.id, key, userId: actor.id, requestHash, answer });
  return answer;
}

/** What was answered the first time, where the request repeats an idempotency key. */
export function earlierAnswer(
  { db, actor, company }: Context,
  request: KeyedRequest,
): object | undefined {
  const key = keyOf(request);
  if (!key) return undefined;

  const stored = answerByKey(db).get({ companyId: company.id, key });
  if (!stored) return undefined;
  const maySeeAnswer = stored.userId === actor.id || canSendOthersQueue(actor);
  if (stored.requestHash !== hashOf(request) || !maySeeAnswer) throw new Refusal('keyReused');
  return stored.answer;
}

export function keyOf(request: KeyedRequest): string | undefined {
  const key = request.get('Idempotency-Key');
  if (key && key.length > MAX_KEY_LENGTH) {
    throw new Refusal('invalidInput', { 'Idempotency-Key': 'tooLong' });
  }
  return key;
}

function hashOf({ method, path, body }: KeyedRequest): string {
  return createHash('sha256')
    .update(JSON.stringify([method, path, body]))
    .digest('base64');
}
