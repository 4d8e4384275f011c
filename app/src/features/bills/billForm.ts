import { supplierFields, type Bill, type BillInput } from '@mizan/domain/api/bills';
import type { Company } from '@mizan/domain/api/companies';
import { calculateTotals } from '@mizan/domain/totals';
import type { InferType } from 'yup';
import {
  documentFormSchema,
  toDocumentForm,
  toDocumentInput,
  type FormLine,
} from '../documents/documentForm';

export const billFormSchema = documentFormSchema.shape(supplierFields);
export type BillForm = InferType<typeof billFormSchema>;

export function toBillForm(
  input: Partial<BillInput> & { branchId: string },
  lines: FormLine[],
  company: Company,
): BillForm {
  const { supplierNumber = null, supplierDate = null, printedVat = null } = input;
  // Suppliers quote before VAT, as the costs that fill the lines are, however shelves are priced.
  const form = toDocumentForm({ pricesIncludeVat: false, ...input }, lines, company);
  return { ...form, supplierNumber, supplierDate, printedVat };
}

export function toBillInput(form: BillForm, status: BillInput['status']): BillInput {
  const { supplierNumber, supplierDate, printedVat } = form;
  return { ...toDocumentInput(form), supplierNumber, supplierDate, printedVat, status };
}

/** VAT that nobody corrected goes on following the lines when the draft is edited. */
export function reopenDraft(draft: Bill): BillInput {
  const calculated = calculateTotals(draft.lines, draft.vatRate, draft.pricesIncludeVat);
  return { ...draft, status: 'draft', printedVat: draft.vat === calculated.vat ? null : draft.vat };
}
