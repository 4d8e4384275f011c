import type { Party, PartyKind } from '@mizan/domain/api/parties';
import { isFoundBy } from '@mizan/domain/arabicText';
import { partySearchText } from '@mizan/domain/partySearch';
import { readRecords } from '../localDatabase';
import type { LocalData } from '../workspace';
import { searchTable, type Search } from './search';

export interface LocalParty extends Party {
  /** Made on this phone, and not on the server yet. */
  isQueued?: boolean;
}

const isOfKind: Record<PartyKind, string> = {
  customer: `json ->> 'kind' = 'customer'`,
  supplier: `json ->> 'kind' = 'supplier'`,
};

export async function searchParties(
  local: LocalData,
  kind: PartyKind,
  { isArchived, ...search }: Search & { isArchived?: boolean },
): Promise<LocalParty[]> {
  const queued = isArchived ? [] : await queuedParties(local);
  const stored = await searchTable<Party>(local.database, 'parties', search, [
    isOfKind[kind],
    isArchived ? `json ->> 'archived'` : `not json ->> 'archived'`,
  ]);
  const isNew = (party: Party): boolean => !stored.some(({ id }) => id === party.id);
  const isFound = (party: Party): boolean =>
    party.kind === kind && isFoundBy(search.search, partySearchText(party));
  return [...queued.filter(isFound).filter(isNew), ...stored];
}

export async function findParty(local: LocalData, id: string): Promise<LocalParty | null> {
  const queued = (await queuedParties(local)).find((party) => party.id === id);
  const [stored] = await readRecords<Party>(
    local.database,
    'select json from parties where id = ?',
    [id],
  );
  return stored ?? queued ?? null;
}

async function queuedParties({ outbox }: LocalData): Promise<LocalParty[]> {
  const blank = {
    phone: null,
    email: null,
    taxNo: null,
    address: null,
    balance: 0,
    openingBalance: 0,
    archived: false,
  };
  const entries = await outbox.listKind('party');
  return entries.map(({ body, state }) => ({ ...blank, ...body, isQueued: state !== 'posted' }));
}
