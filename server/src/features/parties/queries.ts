import type { Page } from '@mizan/domain/api/paging';
import type { Party, PartyQuery } from '@mizan/domain/api/parties';
import { toSearchText } from '@mizan/domain/arabicText';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { parties, type PartyRow } from '../../db/schema/parties';
import { inScope, requireInScope } from '../../db/scope';
import { equalsIfGiven, matchesSearch } from '../../db/sql';

const partyById = prepared((db) =>
  db
    .select()
    .from(parties)
    .where(eq(parties.id, param('id'))),
);

export function findParty(context: Context, id: string): PartyRow {
  return requireInScope(context, partyById(context.db).get({ id }));
}

export function getParty(context: Context, id: string): Party {
  return toParty(findParty(context, id));
}

export function listParties(context: Context, query: PartyQuery): Page<Party> {
  const paging = pageBy(parties, 'name', 'asc', query);
  const rows = context.db
    .select()
    .from(parties)
    .where(
      and(
        inScope(context, parties),
        equalsIfGiven(parties.kind, query.kind),
        eq(parties.archived, query.archived === 'true'),
        matchesSearch(parties.searchText, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toParty);
}

export function toParty({
  seq,
  companyId,
  searchText,
  phoneTail,
  openingItemId,
  ...party
}: PartyRow): Party {
  return party;
}

export interface RecordSearch {
  by: 'number' | 'party';
  matches: SQL;
}

/** A short number finds the record that has it. Anything else, a phone too, finds by party. */
export function searchRecords(
  context: Context,
  table: { number: SQLiteColumn; partyId: SQLiteColumn },
  search: string | undefined,
): RecordSearch | undefined {
  const text = toSearchText(search).replace(/^#/, '');
  if (text === '') return undefined;
  if (/^[1-9]\d{0,7}$/.test(text)) return { by: 'number', matches: eq(table.number, Number(text)) };

  const matchingParties = context.db
    .select({ id: parties.id })
    .from(parties)
    .where(and(inScope(context, parties), matchesSearch(parties.searchText, text)));
  return { by: 'party', matches: inArray(table.partyId, matchingParties) };
}
