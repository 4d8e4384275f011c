import { tidyAddress, tidyNumber } from '@mizan/domain/addresses';
import type { Party, PartyChanges, PartyInput } from '@mizan/domain/api/parties';
import { toLatinDigits } from '@mizan/domain/arabicText';
import { partySearchText } from '@mizan/domain/partySearch';
import { phoneTail } from '@mizan/domain/phones';
import { eq } from 'drizzle-orm';
import { recordChange } from '../../changes/recordChange';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { parties, type PartyRow } from '../../db/schema/parties';
import { getParty } from './queries';

export function addParty(context: Context, { id = newId(), ...input }: PartyInput): Party {
  context.db
    .insert(parties)
    .values({ ...input, ...tidyColumns(input), id, companyId: context.company.id })
    .run();
  recordChange(context, 'party', id);
  return getParty(context, id);
}

export function changeParty(context: Context, changes: PartyChanges, id: string): Party {
  const party = { ...getParty(context, id), ...changes };
  context.db
    .update(parties)
    .set({ ...changes, ...tidyColumns(party) })
    .where(eq(parties.id, id))
    .run();
  recordChange(context, 'party', id);
  return getParty(context, id);
}

function tidyColumns({
  name,
  phone,
  taxNo,
  address,
}: PartyChanges): Pick<PartyRow, 'phone' | 'phoneTail' | 'taxNo' | 'address' | 'searchText'> {
  return {
    phone: phone ? toLatinDigits(phone) : null,
    phoneTail: phone ? phoneTail(phone) : null,
    taxNo: tidyNumber(taxNo) ?? null,
    address: address ? tidyAddress(address) : null,
    searchText: partySearchText({ name, phone, taxNo }),
  };
}
