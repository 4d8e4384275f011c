import {
  kindOfList,
  type ImportList,
  type ImportPreview,
  type ImportQuery,
  type RowProblem,
} from '@mizan/domain/api/imports';
import { limits } from '@mizan/domain/limits';
import type { Context } from '../../context';
import type { ImportRow } from './fields';
import { readInFileProcess } from './fileProcess';
import type { ReadFile } from './files/readImport';
import { inBatches } from './inBatches';
import { matchParties } from './matchParties';
import { unpack, type Packed } from './packedRows';
import type { Plan, Planner } from './plan';
import { planParty } from './planParty';
import { planProduct } from './planProduct';

export interface Upload extends ImportQuery {
  list: ImportList;
  bytes: Uint8Array;
}

export interface CheckedImport {
  preview: ImportPreview;
  rows: Packed;
  plan: Planner;
}

/** Reads a file and tries every row against the company's records. It writes nothing. */
export async function checkImport(context: Context, upload: Upload): Promise<CheckedImport> {
  const { currency, pricesIncludeVat } = context.company;
  const file = await readInFileProcess({ ...upload, currency, pricesIncludeVat });
  const plan = await createPlanner(context, upload, file);
  const counts = { rows: 0, created: 0, updated: 0, unchanged: 0, stockKept: 0, badRows: 0 };
  const preview: ImportPreview = { ...file.layout, ...counts, problems: [] };

  if (file.headerProblems.length > 0) countBadRow(preview, file.headerProblems);
  await inBatches(unpack<ImportRow>(file.rows), (batch) => {
    for (const row of batch) {
      preview.rows += 1;
      if (row.problems.length > 0) countBadRow(preview, row.problems);
      else countPlan(preview, row, plan(context, row));
    }
  });
  return { preview, rows: file.rows, plan };
}

async function createPlanner(
  context: Context,
  { list, branchId }: Upload,
  file: ReadFile,
): Promise<Planner> {
  if (list === 'products') {
    const hasCostColumn = file.layout.columns.cost !== undefined;
    return (current, row) => planProduct(current, row.values, { branchId, hasCostColumn });
  }
  const kind = kindOfList[list];
  const matches = await matchParties(context, kind, file.rows);
  return (current, row) => planParty(current, row, { kind, branchId, matches });
}

function countPlan(preview: ImportPreview, row: ImportRow, plan: Plan): void {
  if ('faults' in plan) {
    return countBadRow(
      preview,
      plan.faults.map((fault) => ({ row: row.number, ...fault })),
    );
  }
  preview[plan.outcome] += 1;
  if (plan.isStockKept) preview.stockKept += 1;
}

function countBadRow(preview: ImportPreview, problems: RowProblem[]): void {
  preview.badRows += 1;
  preview.problems.push(...problems.slice(0, limits.importProblems - preview.problems.length));
}
