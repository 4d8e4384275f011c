import { sidesOfMove, type MoneyMove, type MoneyMoveInput } from '@mizan/domain/api/moneyMoves';
import type { ReversalInput } from '@mizan/domain/api/reversals';
import { toSearchText } from '@mizan/domain/arabicText';
import { canMoveMoney } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { dateOn, requireOpenDay } from '../../books/dating';
import { credit, debit, postEntry, postReversal, type EntryLine } from '../../books/journal';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { preparedInsert } from '../../db/prepared';
import { moneyMoves } from '../../db/schema/moneyMoves';
import { requireBranch, requirePermission } from '../../db/scope';
import { getMoneyMove } from './queries';

const insertMove = preparedInsert(moneyMoves);

export function moveMoney(context: Context, input: MoneyMoveInput): MoneyMove {
  const { id = newId(), kind, branchId, amount, fee = 0, account = 'bank', note = '' } = input;
  requirePermission(context, canMoveMoney);
  requireBranch(context, branchId);
  // Unlike a queued record, a move is made online, so the user can pick another day.
  if (input.date) requireOpenDay(context, input.date);
  const { date } = dateOn(context, input.date ?? context.today);

  const move: MoneyMove = {
    id,
    kind,
    branchId,
    fromAccount: sidesOfMove[kind].from ?? account,
    toAccount: sidesOfMove[kind].to ?? account,
    amount,
    fee,
    note,
    date,
    createdBy: context.actor.id,
    reversedOn: null,
    reversalReason: null,
  };
  insertMove(context.db, {
    ...move,
    companyId: context.company.id,
    searchText: toSearchText(note),
  });
  postEntry(context, 'moneyMove', move, entryLinesOf(move));
  return move;
}

/** The reversal is dated today, so that no past report changes. */
export function reverseMove(context: Context, { reason }: ReversalInput, id: string): MoneyMove {
  const move = getMoneyMove(context, id);
  if (move.reversedOn) throw new Refusal('alreadyReversed');

  const reversal = { reversedOn: context.today, reversalReason: reason };
  context.db.update(moneyMoves).set(reversal).where(eq(moneyMoves.id, id)).run();
  postReversal(context, 'moneyMove', { ...move, date: context.today }, entryLinesOf(move));
  return { ...move, ...reversal };
}

function entryLinesOf({ fromAccount, toAccount, amount, fee }: MoneyMove): EntryLine[] {
  return [debit(toAccount, amount - fee), debit('expenses', fee), credit(fromAccount, amount)];
}
