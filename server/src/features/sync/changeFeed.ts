import { and, eq, gt, max } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { changes } from '../../db/schema/activity';

export const PAGE_SIZE = 1000;

export type Change = Pick<typeof changes.$inferSelect, 'seq' | 'entity' | 'entityId'>;

const changesAfter = (settled: boolean) =>
  prepared((db) =>
    db
      .select({ seq: changes.seq, entity: changes.entity, entityId: changes.entityId })
      .from(changes)
      .where(
        and(
          eq(changes.companyId, param('companyId')),
          eq(changes.settled, settled),
          gt(changes.seq, param('after')),
        ),
      )
      .orderBy(changes.seq)
      .limit(PAGE_SIZE),
  );
const standingAfter = changesAfter(false);
const settledAfter = changesAfter(true);

const lastSettled = prepared((db) =>
  db
    .select({ seq: max(changes.seq) })
    .from(changes)
    .where(and(eq(changes.companyId, param('companyId')), eq(changes.settled, true))),
);

/** Where the company's settled history ends. The table's own end would tell of other companies. */
export function endOfHistory({ db, company }: Context): number {
  return lastSettled(db).get({ companyId: company.id })?.seq ?? 0;
}

/** A replica never held what was settled before it was begun, so that history is skipped. */
export function readFeed({ db, company }: Context, after: number, begunAt: number): Change[] {
  const companyId = company.id;
  return [
    ...standingAfter(db).all({ companyId, after }),
    ...settledAfter(db).all({ companyId, after: Math.max(after, begunAt) }),
  ]
    .sort((first, second) => first.seq - second.seq)
    .slice(0, PAGE_SIZE);
}
