import { tidyAddress } from '@mizan/domain/addresses';
import type { Address } from '@mizan/domain/api/address';
import type { PartyKind } from '@mizan/domain/api/parties';
import { canUseBranch } from '@mizan/domain/permissions';
import type { Context } from '../../context';
import type { PartyRow } from '../../db/schema/parties';
import { getOpeningBalance, setOpeningBalance } from '../parties/openingBalance';
import { findParty } from '../parties/queries';
import { addParty, changeParty } from '../parties/saveParty';
import type { ImportRow, RowValues } from './fields';
import type { PartyMatches } from './matchParties';
import { changesTo, fault, type Plan } from './plan';

interface Target {
  kind: PartyKind;
  branchId: string;
  matches: PartyMatches;
}

export function planParty(context: Context, { number, values }: ImportRow, target: Target): Plan {
  const match = target.matches.get(number);
  if (match === 'ambiguous') return fault('name', 'ambiguousParty');
  return match
    ? planChange(context, findParty(context, match.id), values, target)
    : planNew(context, values, target);
}

function planNew(context: Context, values: RowValues, { kind, branchId }: Target): Plan {
  const { name, phone, email, taxNo, openingBalance: amount } = values;
  if (name === undefined) return fault('name', 'required');
  return {
    outcome: 'created',
    write() {
      const { id } = addParty(context, {
        kind,
        name,
        phone,
        email,
        taxNo,
        address: addressOf(values),
      });
      if (amount) setOpeningBalance(context, { branchId, amount }, id);
    },
  };
}

function planChange(context: Context, party: PartyRow, values: RowValues, target: Target): Plan {
  const { name, phone, email, taxNo, openingBalance: amount = party.openingBalance } = values;
  const addressChanges = changesTo(party.address ?? {}, addressOf(values) ?? {});
  const address = addressChanges && { ...party.address, ...addressChanges };
  const changes = changesTo(party, { name, phone, email, taxNo, address });

  // A corrected balance stays in its own branch, and on its own day.
  const isBalanceChanged = amount !== party.openingBalance;
  const branchId =
    (isBalanceChanged && getOpeningBalance(context, party.id).branchId) || target.branchId;
  if (!canUseBranch(context.actor, branchId)) return fault('openingBalance', 'notYourBranch');

  return {
    outcome: changes || isBalanceChanged ? 'updated' : 'unchanged',
    write() {
      if (changes) changeParty(context, changes, party.id);
      if (isBalanceChanged) setOpeningBalance(context, { branchId, amount }, party.id);
    },
  };
}

function addressOf({
  street,
  buildingNumber,
  district,
  city,
  postcode,
}: RowValues): Address | null {
  return tidyAddress({ street, buildingNumber, district, city, postcode });
}
