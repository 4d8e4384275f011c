import type { Changes } from '@mizan/domain/api/changes';
import { canUseBranch } from '@mizan/domain/permissions';
import { and, eq } from 'drizzle-orm';
import { toOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { openItems, parties } from '../../db/schema/parties';
import { products } from '../../db/schema/products';
import type { Condition } from '../../db/sql';
import { toParty } from '../parties/queries';
import { toProduct } from '../products/queries';
import type { Change } from './changeFeed';

type Changed = Pick<Changes, 'products' | 'parties' | 'openItems' | 'removedIds'>;

function hasIdInCompany(table: typeof products | typeof parties | typeof openItems): Condition {
  return and(eq(table.id, param('id')), eq(table.companyId, param('companyId')));
}

// One at a time: given a list of ids, SQLite reads all the company's rows instead.
const productById = prepared((db) => db.select().from(products).where(hasIdInCompany(products)));
const partyById = prepared((db) => db.select().from(parties).where(hasIdInCompany(parties)));
const itemById = prepared((db) => db.select().from(openItems).where(hasIdInCompany(openItems)));

/** The changed records as they now stand, and the ids of those that are deleted or settled. */
export function loadChanged(context: Context, changes: Change[]): Changed {
  const { db, company, actor } = context;
  const changed: Changed = { products: [], parties: [], openItems: [], removedIds: [] };

  for (const { entity, entityId: id } of changes) {
    const key = { id, companyId: company.id };
    if (entity === 'product') {
      const product = productById(db).get(key);
      if (product) changed.products.push(toProduct(context, product));
      else changed.removedIds.push(id);
    } else if (entity === 'party') {
      const party = partyById(db).get(key);
      if (party) changed.parties.push(toParty(party));
      else changed.removedIds.push(id);
    } else {
      const item = itemById(db).get(key);
      // Other branches' documents never reached this phone, so it is not told to remove them.
      if (item && !canUseBranch(actor, item.branchId)) continue;
      if (item && item.remaining !== 0) changed.openItems.push(toOpenItem(item));
      else changed.removedIds.push(id);
    }
  }
  return changed;
}
