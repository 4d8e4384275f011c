import type { PartyKind } from '@mizan/domain/api/parties';
import { isSamePhone, phoneTail } from '@mizan/domain/phones';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { parties, type PartyRow } from '../../db/schema/parties';
import type { ImportRow, RowValues } from './fields';
import { inBatches } from './inBatches';
import { unpack, type Packed } from './packedRows';

/** By row number. A row with no match is a new party. */
export type PartyMatches = Map<number, { id: string } | 'ambiguous'>;

const partiesBy = (column: 'id' | 'name' | 'phoneTail') =>
  prepared((db) =>
    db
      .select()
      .from(parties)
      .where(
        and(
          eq(parties.companyId, param('companyId')),
          eq(parties[column], param('value')),
          eq(parties.kind, param('kind')),
        ),
      ),
  );
const lookups = { id: partiesBy('id'), name: partiesBy('name'), phoneTail: partiesBy('phoneTail') };

/**
 * Parties have no code, so a row is matched by the surest sign that it has. Each sign goes through
 * the whole file before the next, so that no row takes a party that a later one fits better.
 */
export async function matchParties(
  { db, company }: Context,
  kind: PartyKind,
  rows: Packed,
): Promise<PartyMatches> {
  const matches: PartyMatches = new Map();
  const takenIds = new Set<string>();

  function freeParties(by: keyof typeof lookups, value: string | undefined): PartyRow[] {
    if (!value) return [];
    return lookups[by](db)
      .all({ companyId: company.id, kind, value })
      .filter(({ id }) => !takenIds.has(id));
  }

  function withPhone(phone: string): PartyRow[] {
    return freeParties('phoneTail', phoneTail(phone)).filter(
      (party) => party.phone === phone || isSamePhone(party.phone ?? '', phone, company.currency),
    );
  }

  const byId = ({ mizanId }: RowValues): PartyRow | undefined => freeParties('id', mizanId)[0];

  const byNameAndPhone = ({ name, phone }: RowValues): PartyRow | undefined =>
    phone
      ? withPhone(phone).find((party) => party.name === name)
      : freeParties('name', name).find((party) => !party.phone);

  function byPhoneOrName(values: RowValues): PartyRow | 'ambiguous' | undefined {
    const samePhone = values.phone ? withPhone(values.phone) : [];
    if (samePhone.length === 1) return samePhone[0];
    const [namesake, ...others] = freeParties('name', values.name);
    if (!namesake) return undefined;
    return others.length === 0 && isSameNamesake(namesake, values) ? namesake : 'ambiguous';
  }

  for (const findMatch of [byId, byNameAndPhone, byPhoneOrName]) {
    await inBatches(unpack<ImportRow>(rows), (batch) => {
      for (const { number, values } of batch) {
        const match = matches.has(number) ? undefined : findMatch(values);
        if (!match) continue;
        matches.set(number, match === 'ambiguous' ? match : { id: match.id });
        if (match !== 'ambiguous') takenIds.add(match.id);
      }
    });
  }
  return matches;
}

/** One name with two phones may be two people, unless something else agrees. */
function isSameNamesake(party: PartyRow, values: RowValues): boolean {
  if (!party.phone || !values.phone) return true;
  return (['email', 'taxNo', 'openingBalance'] as const).some(
    (field) => values[field] && values[field] === party[field],
  );
}
