import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { changes } from '../db/schema/activity';

export type Entity = (typeof changes.$inferSelect)['entity'];

const moveToEnd = prepared((db) =>
  db
    .insert(changes)
    .values({
      companyId: param('companyId'),
      entity: param('entity'),
      entityId: param('entityId'),
      settled: param('settled'),
    })
    .onConflictDoUpdate({
      target: [changes.entityId, changes.entity, changes.companyId],
      set: { seq: sql`(select max(seq) + 1 from ${changes})`, settled: sql`excluded.settled` },
    }),
);

/** Marks a record, changed or deleted, for every phone's next pull. */
export function recordChange(
  context: Context,
  entity: Entity,
  entityId: string,
  settled = false,
): void {
  moveToEnd(context.db).run({ companyId: context.company.id, entity, entityId, settled });
}
