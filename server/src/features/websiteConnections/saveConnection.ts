import { randomBytes } from 'node:crypto';
import type {
  ConnectionChanges,
  ConnectionInput,
  WebsiteConnection,
} from '@mizan/domain/api/websiteConnections';
import { canManageConnections } from '@mizan/domain/permissions';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { websiteConnections, type ConnectionRow } from '../../db/schema/websiteConnections';
import { requireOpenBranch, requirePermission } from '../../db/scope';
import { getConnection } from './queries';

export function addConnection(context: Context, input: ConnectionInput): WebsiteConnection {
  const { id = newId(), kind, branchId, pricesIncludeVat = true } = input;
  requirePermission(context, canManageConnections);
  requireOpenBranch(context, branchId);

  const secret = input.secret ?? newSecret();
  context.db
    .insert(websiteConnections)
    .values({ id, companyId: context.company.id, kind, branchId, pricesIncludeVat, secret })
    .run();
  return getConnection(context, id);
}

/** Orders that have already arrived keep their branch and their prices. */
export function changeConnection(
  context: Context,
  changes: ConnectionChanges,
  id: string,
): WebsiteConnection {
  const { secret } = getConnection(context, id);
  if (changes.branchId) requireOpenBranch(context, changes.branchId);

  updateConnection(context, id, { ...changes, secret: changes.secret ?? secret });
  return getConnection(context, id);
}

export function replaceSecret(context: Context, id: string): WebsiteConnection {
  return changeConnection(context, { secret: newSecret() }, id);
}

export function removeConnection(context: Context, id: string): { id: string } {
  updateConnection(context, getConnection(context, id).id, { removed: true });
  return { id };
}

export function updateConnection(
  { db }: Context,
  id: string,
  changes: Partial<ConnectionRow>,
): void {
  db.update(websiteConnections).set(changes).where(eq(websiteConnections.id, id)).run();
}

function newSecret(): string {
  return randomBytes(32).toString('hex');
}
