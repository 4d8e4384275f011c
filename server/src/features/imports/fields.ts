import { addressSchema } from '@mizan/domain/api/address';
import { id, integer } from '@mizan/domain/api/fields';
import type { ImportField, RowProblem } from '@mizan/domain/api/imports';
import { partyChangesSchema } from '@mizan/domain/api/parties';
import { productChangesSchema } from '@mizan/domain/api/products';
import { limits } from '@mizan/domain/limits';
import type { InferType } from 'yup';

export const productRowSchema = productChangesSchema.shape({
  // An export holds the stock as it stands, which an owner's override can take below zero.
  qty: integer(-limits.quantity, limits.quantity),
});

export const partyRowSchema = partyChangesSchema
  .omit(['address'])
  .concat(addressSchema)
  .shape({ openingBalance: integer(-limits.amount, limits.amount), mizanId: id });

export type Value = string | number | boolean;

/** A row in the API's own units. An empty cell is left out. */
export type RowValues = InferType<typeof productRowSchema> & InferType<typeof partyRowSchema>;

export interface ImportRow {
  number: number;
  values: RowValues;
  problems: RowProblem[];
}

export type ExportRow = Partial<Record<ImportField, Value | null>>;

export const amountFields: ImportField[] = ['cost', 'price', 'openingBalance'];
export const codeFields: ImportField[] = ['sku', 'barcode', 'phone', 'taxNo'];
export const quantityFields: ImportField[] = ['qty', 'reorderLevel'];

/** An export writes the first word of each. */
export const choiceWords: Partial<Record<ImportField, { value: Value; words: string[] }[]>> = {
  taxCategory: [
    { value: 'standard', words: ['خاضع', 'خاضع للضريبة', 'النسبة الأساسية', 'أساسية', 'standard'] },
    { value: 'zeroRated', words: ['نسبة صفرية', 'صفرية', 'صفري', 'zero rated', 'zero'] },
    { value: 'exempt', words: ['معفى', 'معفاة', 'exempt'] },
  ],
  isService: [
    { value: false, words: ['لا', 'no', 'false', '0'] },
    { value: true, words: ['نعم', 'yes', 'true', '1'] },
  ],
};
