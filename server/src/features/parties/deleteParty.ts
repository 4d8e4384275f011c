import type { DeletedParty, Party } from '@mizan/domain/api/parties';
import { eq } from 'drizzle-orm';
import { recordChange } from '../../changes/recordChange';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { getParty } from './queries';

/** The foreign keys say whether a party has records, so no kind of record can be overlooked. */
export function deleteParty(context: Context, id: string): DeletedParty {
  const party = getParty(context, id);
  try {
    context.db.delete(parties).where(eq(parties.id, id)).run();
  } catch (error) {
    if (!String(error).includes('FOREIGN KEY constraint failed')) throw error;
    return { ...setArchived(context, party, true), removed: false };
  }
  recordChange(context, 'party', id);
  return { ...party, removed: true };
}

export function restoreParty(context: Context, id: string): Party {
  return setArchived(context, getParty(context, id), false);
}

function setArchived(context: Context, party: Party, archived: boolean): Party {
  context.db.update(parties).set({ archived }).where(eq(parties.id, party.id)).run();
  recordChange(context, 'party', party.id);
  return { ...party, archived };
}
