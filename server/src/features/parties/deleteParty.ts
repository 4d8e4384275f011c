import type { DeletedParty, Party } from '@mizan/domain/api/parties';
import { eq } from 'drizzle-orm';
import { recordChange } from '../../changes/recordChange';
import type { Context } from '../../context';
import { deleteIfUnused } from '../../db/deleteIfUnused';
import { openItems, parties } from '../../db/schema/parties';
import { getParty } from './queries';

export function deleteParty(context: Context, id: string): DeletedParty {
  const party = getParty(context, id);
  if (hasTraded(context, id) || !deleteIfUnused(context.db, parties, id)) {
    return { ...setArchived(context, party, true), removed: false };
  }

  recordChange(context, 'party', id);
  return { ...party, removed: true };
}

export function restoreParty(context: Context, id: string): Party {
  return setArchived(context, getParty(context, id), false);
}

// Asked first, since a refused delete has SQLite count every record of the party.
function hasTraded({ db }: Context, id: string): boolean {
  return db.select().from(openItems).where(eq(openItems.partyId, id)).get() !== undefined;
}

function setArchived(context: Context, party: Party, archived: boolean): Party {
  context.db.update(parties).set({ archived }).where(eq(parties.id, party.id)).run();
  recordChange(context, 'party', party.id);
  return { ...party, archived };
}
