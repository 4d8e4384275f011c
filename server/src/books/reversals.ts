import type { OpenItem } from '@mizan/domain/api/openItems';
import type { Day } from '@mizan/domain/days';
import { negate } from '@mizan/domain/money';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { allocate, allocationsOf, recordAllocation, type StandingAllocation } from './allocations';
import { addOpenItem, findOpenItem } from './openItems';

/** Cancels an item with an opposite one. Answers with what it had settled, now open again. */
export function reverseOpenItem(context: Context, item: OpenItem, date: Day): StandingAllocation[] {
  const freed = allocationsOf(context, item).map((each) => undo(context, item.id, each, date));

  const id = newId();
  addOpenItem(context, {
    id,
    kind: 'reversal',
    reversesId: item.id,
    number: item.number,
    partyId: item.partyId,
    branchId: item.branchId,
    date,
    dueDate: null,
    amount: negate(item.amount),
  });
  allocate(context, id, { documentId: item.id, amount: Math.abs(item.amount) }, date);
  return freed;
}

/** Adds a negative row and leaves the old ones, so that aging as of earlier days stays as it was. */
function undo(
  context: Context,
  itemId: string,
  { other, amount, lastDate }: StandingAllocation,
  day: Day,
): StandingAllocation {
  const date = lastDate > day ? lastDate : day;
  recordAllocation(context, findOpenItem(context, itemId), other, -amount, date);
  const remaining = other.remaining + Math.sign(other.amount) * amount;
  return { other: { ...other, remaining }, amount, lastDate: date };
}
