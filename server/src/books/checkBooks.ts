import type { Database } from '../db/database';
import { countingChecks } from './checks/counting';
import { eInvoicingChecks } from './checks/eInvoicing';
import { expenseChecks } from './checks/expenses';
import { journalChecks } from './checks/journal';
import { moneyMoveChecks } from './checks/moneyMoves';
import { numberingChecks } from './checks/numbering';
import { partyChecks } from './checks/parties';
import { productTotalChecks } from './checks/productTotals';
import { purchaseChecks } from './checks/purchases';
import { returnChecks } from './checks/returns';
import { stockChecks } from './checks/stock';

// Each check is a promise about the books, and a query for the rows that break it. They are plain
// SQL so that they share no code with what they check.
const checks: Record<string, string> = {
  ...journalChecks,
  ...partyChecks,
  ...expenseChecks,
  ...purchaseChecks,
  ...returnChecks,
  ...moneyMoveChecks,
  ...stockChecks,
  ...productTotalChecks,
  ...countingChecks,
  ...numberingChecks,
  ...eInvoicingChecks,
};

export interface BrokenPromise {
  promise: string;
  example: unknown;
}

/** Proves, for every company, that entries, balances, stock and numbering agree. */
export function checkBooks(db: Database): BrokenPromise[] {
  return Object.entries(checks)
    .map(([promise, query]) => ({ promise, example: db.$client.prepare(query).get() }))
    .filter(({ example }) => example !== undefined);
}
