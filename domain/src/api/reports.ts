import type { InferType } from 'yup';
import { accounts, entrySources, type Account, type EntrySource } from '../accounts';
import type { Ages } from '../aging';
import type { Day, Period } from '../days';
import type { DocumentKind } from '../documentStatus';
import type { Step } from '../periods';
import type { TaxCategory } from '../totals';
import { choice, day, exactly, id, requiredId } from './fields';
import type { OpenItem } from './openItems';
import { listQuerySchema, type Page } from './paging';

const paging = listQuerySchema.omit(['search']);

/** Both days are included. With no `from` a report starts with the books, and `to` is today. */
export const periodQuerySchema = exactly({
  from: day,
  to: day.test('order', 'invalidDate', (to, { parent }) => !to || !(parent.from > to)),
});
export const reportQuerySchema = periodQuerySchema.shape({ branchId: id });
export type ReportQuery = InferType<typeof reportQuerySchema>;

export const pagedReportQuerySchema = reportQuerySchema.concat(paging);
export type PagedReportQuery = InferType<typeof pagedReportQuerySchema>;

export const productLinesQuerySchema = pagedReportQuerySchema.shape({ productId: requiredId });
export type ProductLinesQuery = InferType<typeof productLinesQuerySchema>;

export const ledgerQuerySchema = pagedReportQuerySchema.shape({
  account: choice(accounts).required('required'),
  source: choice(entrySources),
});
export type LedgerQuery = InferType<typeof ledgerQuerySchema>;

/** At the end of that day, which is today unless given. */
export const asOfQuerySchema = exactly({ asOf: day });
export type AsOfQuery = InferType<typeof asOfQuerySchema>;

export const stockValueQuerySchema = asOfQuerySchema.shape({ branchId: id }).concat(paging);
export type StockValueQuery = InferType<typeof stockValueQuerySchema>;

export const agingQuerySchema = stockValueQuerySchema.shape({
  kind: choice(['customer', 'supplier']),
});
export type AgingQuery = InferType<typeof agingQuerySchema>;

export const partyAgingQuerySchema = asOfQuerySchema.shape({ branchId: id }).concat(paging);
export type PartyAgingQuery = InferType<typeof partyAgingQuerySchema>;

/** Every figure of sales is before VAT and after returns. */
export interface PeriodSales extends Period {
  sales: number;
}

export interface SalesByPeriod {
  sales: number;
  step: Step;
  rows: PeriodSales[];
}

export interface SalesByBranch {
  sales: number;
  rows: { id: string; name: string; sales: number }[];
}

export interface ReportedProduct {
  id: string;
  sku: string;
  name: string;
  unit: string;
  qty: number;
}

export interface ProductSales extends ReportedProduct {
  sales: number;
  cost: number;
}

export interface SalesByProduct extends Page<ProductSales> {
  sales: number;
  cost: number;
}

/** A product on one invoice or, with negative figures, on one credit note. */
export interface ProductLine {
  id: string;
  kind: DocumentKind;
  number: number | null;
  date: Day;
  qty: number;
  sales: number;
}

export interface ExpenseGroup {
  source: EntrySource;
  name: string;
  amount: number;
}

export interface Profit {
  /** What `sales` is already lower by. */
  returns: number;
  sales: number;
  costOfGoods: number;
  grossProfit: number;
  expenses: number;
  expenseGroups: ExpenseGroup[];
  profit: number;
}

export interface AgedParty extends Ages {
  id: string;
  name: string;
  phone: string | null;
}

export interface Aging extends Page<AgedParty> {
  totals: Ages;
}

/** Oldest first. Each item's `remaining` is as it stood on `asOf`. */
export interface PartyAging extends AgedParty, Page<OpenItem> {
  asOf: Day;
}

export interface MoneyFlow {
  account: Account;
  opening: number;
  rows: { source: EntrySource; moneyIn: number; moneyOut: number }[];
  closing: number;
}

export interface CashFlow {
  opening: number;
  accounts: MoneyFlow[];
  closing: number;
}

export interface VatLine {
  category: TaxCategory;
  /** Before VAT and before returns. */
  net: number;
  returns: number;
  /** After returns. */
  vat: number;
}

export interface VatReturn {
  sales: VatLine[];
  purchases: VatLine[];
  vatCollected: number;
  vatPaid: number;
  /** Negative when the tax authority owes the company. */
  due: number;
  /**
   * All that fell due up to the period's end, less every payment made so far. The company pays as
   * one, so a report on some of its branches has none.
   */
  unpaid?: number;
}

export interface ProductValue extends ReportedProduct {
  value: number;
}

export interface StockValue extends Page<ProductValue> {
  value: number;
}

/** `opening` and `closing` are debits less credits. */
export interface Movement {
  opening: number;
  debit: number;
  credit: number;
  closing: number;
}

export interface TrialBalance {
  rows: (Movement & { account: Account })[];
  /** The closing balances on each side. */
  debit: number;
  credit: number;
}

/** The two VAT accounts are settled against each other, so the sheet shows only their net. */
export type BalanceSheetAccount = Account | 'vatDue' | 'vatRefundable';

export interface BalanceSheetRow {
  account: BalanceSheetAccount;
  amount: number;
}

export interface BalanceSheetSide {
  rows: BalanceSheetRow[];
  total: number;
}

export interface BalanceSheet {
  assets: BalanceSheetSide;
  liabilities: BalanceSheetSide;
  /** Its total includes the retained profit. */
  equity: BalanceSheetSide;
  retainedProfit: number;
}

/** One journal entry's effect on an account. */
export interface Posting {
  id: string;
  date: Day;
  branchId: string;
  source: EntrySource;
  refId: string;
  number: number | null;
  /** It undoes the record's first entry. */
  isReversal: boolean;
  /** The party, expense category, product or kind of move that the record is about. */
  subject: string | null;
  partyId: string | null;
  /** For a stock adjustment, which has no screen of its own. */
  productId: string | null;
  amount: number;
}

export interface LedgerLine extends Posting {
  balance: number;
}

export interface Ledger extends Page<LedgerLine>, Movement {}
