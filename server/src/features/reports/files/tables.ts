import { agingBuckets, type Ages } from '@mizan/domain/aging';
import type {
  Aging,
  BalanceSheet,
  BalanceSheetSide,
  CashFlow,
  Profit,
  ReportedProduct,
  SalesByBranch,
  SalesByPeriod,
  SalesByProduct,
  StockValue,
  TrialBalance,
  VatLine,
  VatReturn,
} from '@mizan/domain/api/reports';
import {
  accountNames,
  balanceSheetNames,
  bookWords as words,
  bucketNames,
  sourceGroupNames,
  vatLineNames,
} from '@mizan/domain/bookWords';
import { QUANTITY_DECIMALS, sumOf, toShortDecimalText } from '@mizan/domain/money';
import type { Table } from './csvFile';

const productHeadings = ['الرمز', 'الصنف', 'الوحدة', 'الكمية'];

function productCells({ sku, name, unit, qty }: ReportedProduct): string[] {
  return [sku, name, unit, toShortDecimalText(qty, QUANTITY_DECIMALS)];
}

/** Debits less credits, as an accountant's two columns. */
export function debitAndCredit(amount: number): number[] {
  return [Math.max(amount, 0), Math.max(-amount, 0)];
}

export function salesByPeriodTable({ rows, sales }: SalesByPeriod): Table {
  return [
    ['من', 'إلى', words.netSales],
    ...rows.map((row) => [row.from, row.to, row.sales]),
    [words.total, '', sales],
  ];
}

export function salesByBranchTable({ rows, sales }: SalesByBranch): Table {
  return [
    ['الفرع', words.netSales],
    ...rows.map((row) => [row.name, row.sales]),
    [words.total, sales],
  ];
}

export function salesByProductTable({ items, sales, cost }: SalesByProduct): Table {
  return [
    [...productHeadings, words.netSales, 'التكلفة', words.grossProfit],
    ...items.map((row) => [...productCells(row), row.sales, row.cost, row.sales - row.cost]),
    [words.total, '', '', '', sales, cost, sales - cost],
  ];
}

export function profitTable(report: Profit): Table {
  return [
    ['البند', 'التفصيل', 'المبلغ'],
    [words.sales, '', report.sales + report.returns],
    [words.returns, '', report.returns],
    [words.netSales, '', report.sales],
    [accountNames.costOfGoods, '', report.costOfGoods],
    [words.grossProfit, '', report.grossProfit],
    ...report.expenseGroups.map(({ name, amount }) => [accountNames.expenses, name, amount]),
    [accountNames.expenses, words.total, report.expenses],
    [words.profit, '', report.profit],
  ];
}

export function agingTable({ items, totals }: Aging): Table {
  const cells = (ages: Ages): number[] => [...agingBuckets.map((each) => ages[each]), ages.balance];
  return [
    ['الاسم', ...agingBuckets.map((bucket) => bucketNames[bucket]), words.balance],
    ...items.map((party) => [party.name, ...cells(party)]),
    [words.total, ...cells(totals)],
  ];
}

export function cashFlowTable(report: CashFlow): Table {
  return [
    ['الحساب', 'البند', words.moneyIn, words.moneyOut, words.balance],
    ...report.accounts.flatMap(({ account, opening, rows, closing }) => {
      const name = accountNames[account];
      return [
        [name, words.opening, '', '', opening],
        ...rows.map((row) => [name, sourceGroupNames[row.source], row.moneyIn, row.moneyOut, '']),
        [name, words.closing, '', '', closing],
      ];
    }),
    [words.total, words.opening, '', '', report.opening],
    [words.total, words.closing, '', '', report.closing],
  ];
}

export function vatReturnTable({ sales, purchases, due }: VatReturn): Table {
  const rowsOf = (side: string, lines: VatLine[]): Table =>
    lines.map((line) => [side, vatLineNames[line.category], line.net, line.returns, line.vat]);
  return [
    ['البند', 'الفئة', 'المبلغ', words.returns, words.vat],
    ...rowsOf(words.sales, sales),
    ...rowsOf(words.purchases, purchases),
    [words.vatDue, '', '', '', due],
  ];
}

export function stockValueTable({ items, value }: StockValue): Table {
  return [
    [...productHeadings, 'القيمة'],
    ...items.map((row) => [...productCells(row), row.value]),
    [words.total, '', '', '', value],
  ];
}

export function trialBalanceTable({ rows }: TrialBalance): Table {
  const headings = [words.opening, 'الحركة', words.closing].flatMap((name) => [
    `${name} (${words.debit})`,
    `${name} (${words.credit})`,
  ]);
  const lines = rows.map(({ account, opening, debit, credit, closing }) => ({
    name: accountNames[account],
    amounts: [...debitAndCredit(opening), debit, credit, ...debitAndCredit(closing)],
  }));
  return [
    ['الحساب', ...headings],
    ...lines.map(({ name, amounts }) => [name, ...amounts]),
    [
      words.total,
      ...headings.map((_, column) => sumOf(lines, (line) => line.amounts[column] ?? 0)),
    ],
  ];
}

export function balanceSheetTable(sheet: BalanceSheet): Table {
  const rowsOf = (name: string, side: BalanceSheetSide): Table =>
    side.rows.map(({ account, amount }) => [name, balanceSheetNames[account], amount]);
  return [
    ['القسم', 'الحساب', 'المبلغ'],
    ...rowsOf(words.assets, sheet.assets),
    [words.assets, words.total, sheet.assets.total],
    ...rowsOf(words.liabilities, sheet.liabilities),
    [words.liabilities, words.total, sheet.liabilities.total],
    ...rowsOf(words.equity, sheet.equity),
    [words.equity, words.retainedProfit, sheet.retainedProfit],
    [words.equity, words.total, sheet.equity.total],
  ];
}
