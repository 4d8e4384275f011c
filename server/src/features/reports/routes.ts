import { noInput } from '@mizan/domain/api/fields';
import {
  agingQuerySchema,
  asOfQuerySchema,
  ledgerQuerySchema,
  pagedReportQuerySchema,
  partyAgingQuerySchema,
  periodQuerySchema,
  productLinesQuerySchema,
  reportQuerySchema,
  stockValueQuerySchema,
} from '@mizan/domain/api/reports';
import { canSeeReports } from '@mizan/domain/permissions';
import type { AnyObjectSchema, InferType } from 'yup';
import type { Context } from '../../context';
import { requirePermission } from '../../db/scope';
import { route, type Route } from '../../http/route';
import { getAging, getPartyAging } from './aging';
import { getBalanceSheet, getTrialBalance } from './balances';
import { getCashFlow } from './cashFlow';
import { csvFile, type Table } from './files/csvFile';
import { exportJournal } from './files/hledgerJournal';
import { ledgerTable } from './files/ledgerTable';
import * as tables from './files/tables';
import { getLedger } from './ledger';
import { listProductLines } from './productLines';
import { getProfit } from './profit';
import { EVERY_ROW } from './ranking';
import { getSalesByBranch, getSalesByPeriod } from './sales';
import { getSalesByProduct } from './salesByProduct';
import { getStockValue } from './stockValue';
import { getVatReturn } from './vatReturn';

function report<Schema extends AnyObjectSchema>(
  name: string,
  schema: Schema,
  read: (context: Context, query: InferType<Schema>, id: string) => object,
): Route {
  return route.get(`/reports/${name}`, schema, (context, query, id) => {
    requirePermission(context, canSeeReports);
    return read(context, query, id);
  });
}

/** The file is made from the screen's own answer, so the two cannot differ. */
function reportAndFile<Schema extends AnyObjectSchema, Report extends object>(
  name: string,
  schema: Schema,
  read: (context: Context, query: InferType<Schema>) => Report,
  toTable: (report: Report) => Table,
): Route[] {
  return [
    report(name, schema, read),
    report(`${name}.csv`, schema, (context, query) =>
      csvFile(context, [toTable(read(context, { ...query, ...EVERY_ROW }))]),
    ),
  ];
}

const quick = [
  reportAndFile('sales-by-period', reportQuerySchema, getSalesByPeriod, tables.salesByPeriodTable),
  reportAndFile('sales-by-branch', reportQuerySchema, getSalesByBranch, tables.salesByBranchTable),
  reportAndFile('profit', reportQuerySchema, getProfit, tables.profitTable),
  reportAndFile('cash-flow', reportQuerySchema, getCashFlow, tables.cashFlowTable),
  reportAndFile('vat-return', reportQuerySchema, getVatReturn, tables.vatReturnTable),
  reportAndFile('trial-balance', periodQuerySchema, getTrialBalance, tables.trialBalanceTable),
  reportAndFile('balance-sheet', asOfQuerySchema, getBalanceSheet, tables.balanceSheetTable),
  report('ledger', ledgerQuerySchema, getLedger),
  report('product-lines', productLinesQuerySchema, listProductLines),
].flat();

/** These read a row for each product, unpaid document or posting. */
const long = [
  reportAndFile(
    'sales-by-product',
    pagedReportQuerySchema,
    getSalesByProduct,
    tables.salesByProductTable,
  ),
  reportAndFile('aging', agingQuerySchema, getAging, tables.agingTable),
  report('aging/:id', partyAgingQuerySchema, getPartyAging),
  reportAndFile('stock-value', stockValueQuerySchema, getStockValue, tables.stockValueTable),
  report('ledger.csv', ledgerQuerySchema, (context, query) =>
    csvFile(context, ledgerTable(context, query)),
  ),
  report('journal', noInput, exportJournal),
].flat();

export const reportRoutes = [...quick, ...long.map((each) => ({ ...each, isLong: true }))];
