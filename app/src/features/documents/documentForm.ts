import { paymentMethods } from '@mizan/domain/accounts';
import { supplierFields } from '@mizan/domain/api/bills';
import type { Company } from '@mizan/domain/api/companies';
import {
  documentInputSchema,
  lineInputSchema,
  linesOf,
  type DocumentInput,
  type LineInput,
  type Payment,
} from '@mizan/domain/api/documents';
import { amount, choice, exactly, flag, name, rate, requiredId } from '@mizan/domain/api/fields';
import type { Product } from '@mizan/domain/api/products';
import { sumOf } from '@mizan/domain/money';
import { paidWith } from '@mizan/domain/payments';
import {
  calculateTotals,
  lineAmount,
  taxCategories,
  taxedAmount,
  type Totals,
} from '@mizan/domain/totals';
import { mixed, type InferType } from 'yup';
import { newId } from '../../data/ids';

/** A line of the request, with what the editor needs to show and total it. */
const formLineSchema = lineInputSchema.shape({
  name,
  unit: name,
  taxCategory: choice(taxCategories).required(),
  isService: flag.required(),
});
export type FormLine = InferType<typeof formLineSchema>;

const splitAmount = amount.required('required');

/** The form behind both the invoice editor and the bill editor. */
export const documentFormSchema = documentInputSchema.omit(['payments']).shape({
  id: requiredId,
  lines: linesOf(formLineSchema),
  vatRate: rate.required('required'),
  pricesIncludeVat: flag.required(),
  printedVat: supplierFields.printedVat,
  /** A method pays the whole total. Null until the user chooses. */
  paidBy: choice([...paymentMethods, 'credit', 'split'])
    .nullable()
    .defined(),
  split: exactly({ cash: splitAmount, card: splitAmount, transfer: splitAmount }),
  /** Only for working out the change, so whatever is typed there holds up no sale. */
  handedOver: mixed<number>().nullable(),
});
export type DocumentForm = InferType<typeof documentFormSchema>;
export type PaidBy = NonNullable<DocumentForm['paidBy']>;

export function toFormLine(
  product: Product,
  { qty, unitPrice, discount = 0 }: Omit<LineInput, 'productId'>,
): FormLine {
  const { id: productId, unit, taxCategory, isService } = product;
  return { productId, qty, unitPrice, discount, name: product.name, unit, taxCategory, isService };
}

/** A half-typed or impossible line counts as nothing until it is mended. */
export function pricedLine(line: FormLine): FormLine & { discount: number } {
  const { qty, unitPrice, discount = 0 } = line;
  const isReadable = [qty, unitPrice, discount].every(
    (value) => Number.isSafeInteger(value) && value >= 0,
  );
  const isPossible = isReadable && lineAmount({ qty, unitPrice, discount }) >= 0;
  return isPossible ? { ...line, discount } : { ...line, qty: 0, unitPrice: 0, discount: 0 };
}

/** Printed VAT that is half-typed or impossible gives way to the calculated one. */
export function totalsOf(
  form: Pick<DocumentForm, 'lines' | 'vatRate' | 'pricesIncludeVat' | 'printedVat'>,
): Totals {
  const { vatRate, pricesIncludeVat, printedVat = null } = form;
  const lines = form.lines.map(pricedLine);
  const fits = printedVat !== null && printedVat >= 0 && printedVat <= sumOf(lines, taxedAmount);
  return calculateTotals(
    lines,
    vatRate > 0 ? vatRate : 0,
    pricesIncludeVat,
    fits ? printedVat : null,
  );
}

/** Until the user says otherwise, a party buys on credit and a passer-by pays cash. */
export function paidByOf({ paidBy, partyId }: Pick<DocumentForm, 'paidBy' | 'partyId'>): PaidBy {
  const chosen = paidBy ?? 'credit';
  return chosen === 'credit' && !partyId ? 'cash' : chosen;
}

export function paymentsOf(
  form: Pick<DocumentForm, 'paidBy' | 'partyId' | 'split'>,
  total: number,
): Payment[] {
  const paidBy = paidByOf(form);
  if (paidBy === 'credit') return [];
  const payments =
    paidBy === 'split'
      ? paymentMethods.map((method) => ({ method, amount: form.split[method] }))
      : [{ method: paidBy, amount: total }];
  return payments.filter((payment) => payment.amount > 0);
}

export function toDocumentInput(
  form: DocumentForm,
): DocumentInput & { id: string; payments: Payment[] } {
  const { id, branchId, partyId, vatRate, pricesIncludeVat, dueDate, note } = form;
  return {
    id,
    branchId,
    partyId,
    vatRate,
    pricesIncludeVat,
    note,
    dueDate: partyId ? dueDate : null,
    lines: form.lines.map(({ productId, qty, unitPrice, discount }) => ({
      productId,
      qty,
      unitPrice,
      discount,
    })),
    payments: paymentsOf(form, totalsOf(form).total),
  };
}

export function toDocumentForm(
  input: Partial<DocumentInput> & Pick<DocumentForm, 'branchId' | 'printedVat'>,
  lines: FormLine[],
  company: Company,
): DocumentForm {
  const {
    id = newId(),
    branchId,
    partyId = null,
    dueDate = null,
    note = '',
    payments = [],
  } = input;
  const { vatRate = company.vatRate, pricesIncludeVat = company.pricesIncludeVat } = input;
  const { total } = totalsOf({ lines, vatRate, pricesIncludeVat, printedVat: input.printedVat });
  const inFull = payments.find((payment) => payment.amount === total);

  return {
    id,
    branchId,
    partyId,
    dueDate,
    note,
    lines,
    vatRate,
    pricesIncludeVat,
    paidBy: payments.length === 0 ? null : (inFull?.method ?? 'split'),
    split: {
      cash: paidWith('cash', payments),
      card: paidWith('card', payments),
      transfer: paidWith('transfer', payments),
    },
  };
}
