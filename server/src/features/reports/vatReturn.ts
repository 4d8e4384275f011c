import type { ReportQuery, VatLine, VatReturn } from '@mizan/domain/api/reports';
import type { Day } from '@mizan/domain/days';
import type { DocumentKind } from '@mizan/domain/documentStatus';
import { sumOf } from '@mizan/domain/money';
import { taxCategories, type TaxCategory } from '@mizan/domain/totals';
import { and } from 'drizzle-orm';
import {
  creditOf,
  debitOf,
  netDebit,
  totalsBySource,
  type SourceTotal,
} from '../../books/accountTotals';
import type { Context } from '../../context';
import { taxTotals } from '../../db/schema/journal';
import { branchesInScope, inScope } from '../../db/scope';
import { sum, within } from '../../db/sql';
import { readExpenseTotals } from './expenseTotals';

const vatAccounts = ['vatCollected', 'vatPaid'] as const;

interface Traded {
  kind: DocumentKind;
  category: TaxCategory;
  net: number;
}

/** The VAT itself comes from its two accounts, so the return cannot differ from the books. */
export function getVatReturn(context: Context, query: ReportQuery): VatReturn {
  const { vatCollected, vatPaid, due } = vatOf(totalsBySource(context, vatAccounts, query));
  const isWholeCompany = !branchesInScope(context, query.branchId);
  const traded = readTraded(context, query);

  return {
    sales: linesOf(traded, 'invoice', 'creditNote', vatCollected),
    purchases: linesOf(traded, 'bill', 'supplierReturn', vatPaid),
    vatCollected,
    vatPaid,
    due,
    unpaid: isWholeCompany ? unpaidUpTo(context, query.to) : undefined,
  };
}

/** A period's VAT is paid after it ends, so payments count whatever their date. */
function unpaidUpTo(context: Context, to: Day | undefined): number {
  const totals = totalsBySource(context, vatAccounts, { to });
  const refunded = creditOf(totals, 'vatPaid', 'moneyMove');
  const paidLessOpening = netDebit(context, ['vatCollected'], { source: 'moneyMove' });
  return Math.max(vatOf(totals).due + refunded - paidLessOpening, 0);
}

// Paying the tax authority is no trade, so it changes no return.
function vatOf(totals: SourceTotal[]): Pick<VatReturn, 'vatCollected' | 'vatPaid' | 'due'> {
  const fromTrade = totals.filter((total) => total.source !== 'moneyMove');
  const vatCollected = creditOf(fromTrade, 'vatCollected');
  const vatPaid = debitOf(fromTrade, 'vatPaid');
  return { vatCollected, vatPaid, due: vatCollected - vatPaid };
}

function readTraded(context: Context, query: ReportQuery): Traded[] {
  const { kind, category, net, date } = taxTotals;
  const onDocuments = context.db
    .select({ kind, category, net: sum(net) })
    .from(taxTotals)
    .where(and(inScope(context, taxTotals, query.branchId), within(date, query)))
    .groupBy(kind, category)
    .all();

  // An expense with VAT is a standard-rated purchase. One without, such as wages, is not declared.
  const taxedExpenses = sumOf(readExpenseTotals(context, query), (total) => total.taxedNet);
  return [...onDocuments, { kind: 'bill', category: 'standard', net: taxedExpenses }];
}

function linesOf(
  traded: Traded[],
  tradeKind: DocumentKind,
  returnKind: DocumentKind,
  vat: number,
): VatLine[] {
  return taxCategories.map((category) => {
    const netOf = (kind: DocumentKind): number =>
      sumOf(traded, (row) => (row.kind === kind && row.category === category ? row.net : 0));
    return {
      category,
      net: netOf(tradeKind),
      returns: netOf(returnKind),
      vat: category === 'standard' ? vat : 0,
    };
  });
}
