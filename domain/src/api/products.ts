import type { InferType } from 'yup';
import { exemptionReasons } from '../exemptionReasons';
import { limits } from '../limits';
import { taxCategories, type TaxCategory } from '../totals';
import {
  amount,
  choice,
  exactly,
  flag,
  id,
  integer,
  name,
  queryFlag,
  requiredText,
  text,
} from './fields';
import { listQuerySchema } from './paging';

export const productInputSchema = exactly({
  id,
  sku: requiredText(limits.codeLength),
  barcode: text(limits.codeLength).nullable(),
  name,
  unit: requiredText(limits.codeLength),
  cost: amount.required('required'),
  price: amount.required('required'),
  reorderLevel: integer(0, limits.quantity),
  taxCategory: choice(taxCategories),
  exemptionReason: choice(exemptionReasons.map(({ code }) => code)).nullable(),
  isService: flag,
});
export type ProductInput = InferType<typeof productInputSchema>;

export const productChangesSchema = productInputSchema.omit(['id']).partial();
export type ProductChanges = InferType<typeof productChangesSchema>;

export const productQuerySchema = listQuerySchema.shape({ archived: queryFlag });
export type ProductQuery = InferType<typeof productQuerySchema>;

export interface Product {
  id: string;
  sku: string;
  barcode: string | null;
  name: string;
  unit: string;
  /** Left out for staff. */
  cost?: number;
  price: number;
  reorderLevel: number;
  taxCategory: TaxCategory;
  /** The tax authority's code for why a product is zero-rated or exempt. */
  exemptionReason: string | null;
  isService: boolean;
  archived: boolean;
  /** Only the reader's branches, and only those that ever held the product. */
  stock: { branchId: string; qty: number }[];
}
