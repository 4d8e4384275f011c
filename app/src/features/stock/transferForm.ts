import { linesOf } from '@mizan/domain/api/documents';
import { name } from '@mizan/domain/api/fields';
import type { Product } from '@mizan/domain/api/products';
import {
  stockTransferInputSchema,
  transferLineSchema,
  type StockTransferInput,
} from '@mizan/domain/api/stockTransfers';
import { ONE_UNIT } from '@mizan/domain/money';
import type { InferType } from 'yup';

export const transferFormSchema = stockTransferInputSchema.shape({
  lines: linesOf(transferLineSchema.shape({ name })),
});
export type TransferForm = InferType<typeof transferFormSchema>;

export function toTransferLine(product: Product): TransferForm['lines'][number] {
  return { productId: product.id, name: product.name, qty: ONE_UNIT };
}

export function toTransferInput({ lines, ...form }: TransferForm): StockTransferInput {
  return { ...form, lines: lines.map(({ productId, qty }) => ({ productId, qty })) };
}
