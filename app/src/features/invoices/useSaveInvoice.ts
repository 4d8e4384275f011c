import type { InvoiceInput } from '@mizan/domain/api/invoices';
import { requireFittingPayments } from '@mizan/domain/payments';
import { useDevice } from '../../data/phone';
import { useProfile } from '../../data/profile';
import { findParty } from '../../data/replica/parties';
import { useWorkspace } from '../../data/workspace';
import { useSubmit } from '../../data/writes';
import { UserError } from '../../ui/errorText';
import { toDocumentInput, totalsOf, type DocumentForm } from '../documents/documentForm';
import { strings as documentStrings } from '../documents/strings';
import { isStockRefusal } from '../documents/useStockOverride';
import { findSaleProblem } from '../eInvoicing/saleProblem';
import { useStockRule } from './useStockRule';

type Intent = Pick<InvoiceInput, 'status' | 'soldAt' | 'overrideStock' | 'sendToOwner'>;

interface InvoiceSaving {
  keepDraft(form: DocumentForm): Promise<void>;
  /** Answers false when stock was short and the user chose to go back to the invoice. */
  issue(form: DocumentForm): Promise<boolean>;
}

/** `firstSoldAt` is the time of a queued sale that is being edited, which it keeps. */
export function useSaveInvoice(
  firstSoldAt: string | undefined,
  orderId?: string | null,
): InvoiceSaving {
  const device = useDevice();
  const workspace = useWorkspace();
  const { company } = useProfile();
  const submit = useSubmit();
  const stockRule = useStockRule();

  async function save(form: DocumentForm, intent: Intent): Promise<void> {
    const customer = form.partyId ? await findParty(workspace, form.partyId) : null;
    await submit({
      kind: 'invoice',
      body: { ...toDocumentInput(form), ...intent, orderId },
      title: customer?.name ?? documentStrings.cashSale,
      amount: totalsOf(form).total,
    });
  }

  async function saveDespiteShortage(form: DocumentForm, soldAt: string): Promise<boolean> {
    const wayOut = await stockRule.askForWayOut(form);
    if (wayOut === 'override') await save(form, { status: 'issued', soldAt, overrideStock: true });
    if (wayOut === 'sendToOwner') await save(form, { status: 'draft', soldAt, sendToOwner: true });
    return wayOut !== 'goBack';
  }

  async function issue(form: DocumentForm): Promise<boolean> {
    const soldAt = firstSoldAt ?? device.now().toISOString();
    requireFittingPayments({ ...toDocumentInput(form), ...totalsOf(form) });
    const problem = await findSaleProblem(workspace, company, form);
    if (problem) throw new UserError(problem.text);
    if (await stockRule.isShort(form)) return saveDespiteShortage(form, soldAt);

    try {
      await save(form, { status: 'issued', soldAt });
      return true;
    } catch (error) {
      // Another phone sold the last of it a moment ago.
      if (isStockRefusal(error)) return saveDespiteShortage(form, soldAt);
      throw error;
    }
  }

  return { issue, keepDraft: (form) => save(form, { status: 'draft' }) };
}
