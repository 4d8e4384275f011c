import type { Page } from '@mizan/domain/api/paging';
import type { WebsiteConnection } from '@mizan/domain/api/websiteConnections';
import { canManageConnections } from '@mizan/domain/permissions';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { singlePage } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { websiteConnections, type ConnectionRow } from '../../db/schema/websiteConnections';
import { inScope, requireInScope, requirePermission } from '../../db/scope';

const isLive = eq(websiteConnections.removed, false);

const connectionById = prepared((db) =>
  db
    .select()
    .from(websiteConnections)
    .where(and(eq(websiteConnections.id, param('id')), isLive)),
);

/** In any company, since a webhook has no user to scope it by. */
export function findConnection(db: Database, id: string): ConnectionRow | undefined {
  return connectionById(db).get({ id });
}

export function getConnection(context: Context, id: string): WebsiteConnection {
  requirePermission(context, canManageConnections);
  return toConnection(requireInScope(context, findConnection(context.db, id)));
}

export function listConnections(context: Context): Page<WebsiteConnection> {
  requirePermission(context, canManageConnections);
  const rows = context.db
    .select()
    .from(websiteConnections)
    .where(and(inScope(context, websiteConnections), isLive))
    .orderBy(websiteConnections.seq)
    .all();
  return singlePage(rows.map(toConnection));
}

function toConnection({
  seq,
  companyId,
  removed,
  ...connection
}: ConnectionRow): WebsiteConnection {
  return connection;
}
