import type { InferType } from 'yup';
import type { PaymentMethod } from '../accounts';
import type { Day } from '../days';
import { paymentSchema } from './documents';
import { amount, day, id, instant, name, note, requiredId } from './fields';
import { listQuerySchema } from './paging';
import type { Reversible } from './reversals';

export const expenseInputSchema = paymentSchema.shape({
  id,
  branchId: requiredId,
  category: name,
  /** The VAT within the amount. */
  vat: amount.test(
    'vat',
    'vatExceedsAmount',
    (vat, { parent }) => !vat || !parent.amount || vat < parent.amount,
  ),
  note,
  /** When it was paid, if that is not the day on which it was recorded. */
  date: day,
  at: instant,
  /** A photo already sent to `POST /expense-photos/:id`. */
  photoId: id.nullable(),
});
export type ExpenseInput = InferType<typeof expenseInputSchema>;

export const expenseQuerySchema = listQuerySchema.shape({ branchId: id, from: day, to: day });
export type ExpenseQuery = InferType<typeof expenseQuerySchema>;

export interface Expense extends Reversible {
  id: string;
  branchId: string;
  category: string;
  /** What was paid, VAT included. */
  amount: number;
  vat: number;
  method: PaymentMethod;
  note: string;
  date: Day;
  at: string;
  postedLate: boolean;
  createdBy: string;
  /** A path on this server, which takes the same token as the expense. */
  photoUrl: string | null;
}
