import { createHash } from 'node:crypto';
import type { Changes, ChangesQuery } from '@mizan/domain/api/changes';
import { canSeeAllBranches } from '@mizan/domain/permissions';
import { and, inArray, ne, notInArray } from 'drizzle-orm';
import { toOpenItem } from '../../books/openItems';
import type { Entity } from '../../changes/recordChange';
import type { Context } from '../../context';
import { openItems, parties } from '../../db/schema/parties';
import { products } from '../../db/schema/products';
import { inScope } from '../../db/scope';
import { listReminders } from '../events/reminders';
import { currentPosition, listUnreadAfter, toNotification } from '../notifications/queries';
import { toParty } from '../parties/queries';
import { toProduct } from '../products/queries';
import { getProfile } from '../users/queries';
import { endOfHistory, PAGE_SIZE, readFeed, type Change } from './changeFeed';

// About as many as a phone's tray keeps. The feed has the rest.
const MOST_PUSHED = 50;

// The user's view, a position in the change feed, one among the notifications, and where the
// settled history ended when the replica was begun.
const CURSOR = /^(\w+)\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/;

export function pullChanges(context: Context, { cursor = '' }: ChangesQuery): Changes {
  const view = fingerprintView(context);
  const [, cursorView, cursorSeq, notifiedSeq, begunSeq] = CURSOR.exec(cursor) ?? [];
  const after = cursorView === view ? Number(cursorSeq) : 0;
  const begunAt = cursorView === view ? Number(begunSeq) : endOfHistory(context);

  const rows = readFeed(context, after, begunAt);
  const records = loadRecords(context, rows);
  const presentIds = new Set(Object.values(records).flatMap((list) => list.map(({ id }) => id)));
  const hiddenIds = findHiddenIds(context, rows);
  // A phone that has just signed in is not alerted to what came before.
  const unseen = notifiedSeq ? listUnreadAfter(context, Number(notifiedSeq), MOST_PUSHED) : [];

  return {
    ...records,
    notifications: unseen.map(toNotification),
    reset: cursor !== '' && cursorView !== view,
    profile: getProfile(context),
    reminders: listReminders(context),
    removedIds: rows
      .map((row) => row.entityId)
      .filter((id) => !presentIds.has(id) && !hiddenIds.has(id)),
    cursor: `${view}.${rows.at(-1)?.seq ?? after}.${currentPosition(context)}.${begunAt}`,
    hasMore: rows.length === PAGE_SIZE,
  };
}

/** Everything that decides what this user's replica holds. */
function fingerprintView({ company, actor }: Context): string {
  const view = JSON.stringify([company.replicaEpoch, actor.id, actor.role, actor.branchIds]);
  return createHash('sha256').update(view).digest('hex').slice(0, 16);
}

/** Other branches' documents never reached this phone, so it is not told to remove them. */
function findHiddenIds({ db, actor }: Context, rows: Change[]): Set<string> {
  if (canSeeAllBranches(actor) || rows.length === 0) return new Set();
  const changedIds = rows.map((row) => row.entityId);
  const hidden = db
    .select({ id: openItems.id })
    .from(openItems)
    .where(and(inArray(openItems.id, changedIds), notInArray(openItems.branchId, actor.branchIds)))
    .all();
  return new Set(hidden.map(({ id }) => id));
}

function loadRecords(
  context: Context,
  rows: Change[],
): Pick<Changes, 'products' | 'parties' | 'openItems'> {
  const { db } = context;
  const idsOf = (entity: Entity): string[] =>
    rows.filter((row) => row.entity === entity).map((row) => row.entityId);

  return {
    products: db
      .select()
      .from(products)
      .where(and(inScope(context, products), inArray(products.id, idsOf('product'))))
      .all()
      .map((row) => toProduct(context, row)),
    parties: db
      .select()
      .from(parties)
      .where(and(inScope(context, parties), inArray(parties.id, idsOf('party'))))
      .all()
      .map(toParty),
    openItems: db
      .select()
      .from(openItems)
      .where(
        and(
          inScope(context, openItems),
          inArray(openItems.id, idsOf('openItem')),
          ne(openItems.remaining, 0),
        ),
      )
      .all()
      .map(toOpenItem),
  };
}
