import type { Account, EntrySource } from '@mizan/domain/accounts';
import type { Day } from '@mizan/domain/days';
import { negate, sumOf } from '@mizan/domain/money';
import type { Context } from '../context';
import { preparedInsert } from '../db/prepared';
import { journalEntries, journalLines } from '../db/schema/journal';
import { addToAccountTotal } from './accountTotals';
import { requireOpenDay } from './dating';
import { requirePostable } from './requirePostable';

export interface EntryLine {
  account: Account;
  amount: number;
}

/** What the books need to know of the record being posted. */
export interface PostedRecord {
  id: string;
  branchId: string;
  date: Day;
  number?: number | null;
  isReversal?: boolean;
}

export function debit(account: Account, amount: number): EntryLine {
  return { account, amount };
}

export function credit(account: Account, amount: number): EntryLine {
  return { account, amount: negate(amount) };
}

const insertEntry = preparedInsert(journalEntries);
const insertLine = preparedInsert(journalLines);

/** The only door into the journal. */
export function postEntry(
  context: Context,
  source: EntrySource,
  record: PostedRecord,
  allLines: EntryLine[],
): void {
  const { db, company } = context;
  const { id: refId, branchId, date, number, isReversal } = record;
  requireOpenDay(context, date);
  const lines = allLines.filter((line) => line.amount !== 0);
  if (lines.length === 0) return;
  for (const line of lines) requirePostable(line.amount);
  if (sumOf(lines, (line) => line.amount) !== 0) {
    throw new Error(`The entry for ${source} ${refId} does not balance`);
  }

  const entrySeq = insertEntry(db, {
    companyId: company.id,
    branchId,
    date,
    source,
    refId,
    number,
    isReversal,
  });
  for (const { account, amount } of lines) {
    insertLine(db, { entrySeq, account, amount });
    addToAccountTotal(context, { account, amount, branchId, date, source });
  }
}

/** Undoes the entry that posted `lines`, with an opposite one. */
export function postReversal(
  context: Context,
  source: EntrySource,
  record: PostedRecord,
  lines: EntryLine[],
): void {
  const opposite = lines.map((line) => ({ ...line, amount: negate(line.amount) }));
  postEntry(context, source, { ...record, isReversal: true }, opposite);
}
