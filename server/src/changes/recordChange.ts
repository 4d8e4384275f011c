import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { changes } from '../db/schema/activity';

export type Entity = (typeof changes.$inferSelect)['entity'];

const moveToEnd = prepared((db) =>
  db
    .insert(changes)
    .values({ companyId: param('companyId'), entity: param('entity'), entityId: param('entityId') })
    .onConflictDoUpdate({
      target: [changes.entityId, changes.entity, changes.companyId],
      set: { seq: sql`(select max(seq) + 1 from ${changes})` },
    }),
);

/** Marks a record, changed or deleted, for every phone's next pull. */
export function recordChange(context: Context, entity: Entity, entityId: string): void {
  moveToEnd(context.db).run({ companyId: context.company.id, entity, entityId });
}
