import type { InferType } from 'yup';
import { exactly, requiredId, text } from './fields';

export const importLists = ['products', 'customers', 'suppliers'] as const;
export type ImportList = (typeof importLists)[number];

export const kindOfList = { customers: 'customer', suppliers: 'supplier' } as const;

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const productFields = [
  'sku',
  'name',
  'barcode',
  'unit',
  'cost',
  'price',
  'qty',
  'reorderLevel',
  'taxCategory',
  'exemptionReason',
  'isService',
] as const;
const partyFields = [
  'name',
  'phone',
  'email',
  'taxNo',
  'openingBalance',
  'city',
  'district',
  'street',
  'buildingNumber',
  'postcode',
  'mizanId',
] as const;
export type ImportField = (typeof productFields)[number] | (typeof partyFields)[number];

/** In the order of an export's columns. */
export const importFields: Record<ImportList, readonly ImportField[]> = {
  products: productFields,
  customers: partyFields,
  suppliers: partyFields,
};

/** The column of the file that each field is read from, counted from zero. */
export type ColumnMatching = Partial<Record<ImportField, number>>;

export const exportQuerySchema = exactly({ branchId: requiredId });

export const importQuerySchema = exportQuerySchema.shape({
  /** Replaces the matching by headers, as in `sku:0,name:2`. */
  columns: text(500).matches(/^\w+:\d{1,3}(,\w+:\d{1,3})*$/, 'invalid'),
});
export type ImportQuery = InferType<typeof importQuerySchema>;

export interface RowProblem {
  /** As the spreadsheet numbers it. */
  row: number;
  /** Left out where the whole row is at fault. */
  field?: ImportField;
  code: string;
  /** What the cell holds. */
  value?: string;
  /** The earlier row that this one repeats. */
  repeats?: number;
}

export interface ImportResult {
  rows: number;
  created: number;
  updated: number;
  unchanged: number;
  /** Products whose quantity in the file is not applied, since the branch has traded them. */
  stockKept: number;
}

export interface FileLayout {
  /** Left out for CSV. */
  sheetName?: string;
  headerRow: number;
  headers: { title: string; example: string }[];
  columns: ColumnMatching;
}

export interface ImportPreview extends FileLayout, ImportResult {
  badRows: number;
  /** The first `limits.importProblems` of them. */
  problems: RowProblem[];
}

export interface ImportProgress {
  stage: 'idle' | 'checking' | 'writing';
  written: number;
  rows: number;
}
