import type { Payment } from '@mizan/domain/api/documents';
import type { ReturnableDocument, ReturnInput, ReturnKind } from '@mizan/domain/api/returns';
import { Refusal } from '@mizan/domain/refusals';
import { calculateReturn, excessOf, refundAsPaid } from '@mizan/domain/returns';
import { companyAsTrader } from '@mizan/domain/traders';
import { dateRecord } from '../../books/dating';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { requireOpenBranch } from '../../db/scope';
import type { NewDocument, NewLine } from '../documents/composeDocument';
import { findReturnableLines, findReturns, type CostedLine } from '../documents/queries';

export interface NewReturn extends NewDocument {
  originalId: string;
  lines: (NewLine & { original: CostedLine })[];
}

export function requireReturnable({ status }: ReturnableDocument): void {
  if (status === 'draft') throw new Refusal('stillADraft');
  if (status === 'void') throw new Refusal('alreadyVoid');
}

/** Works out a return at the original's prices and in its branch, dated today. */
export function composeReturn(
  context: Context,
  kind: ReturnKind,
  original: ReturnableDocument,
  input: ReturnInput,
): NewReturn {
  const { branchId, partyId, party, vatRate, pricesIncludeVat } = original;
  requireReturnable(original);
  requireOpenBranch(context, branchId);

  const earlierReturns = findReturns(context, original);
  const lines = findReturnableLines(context, original, earlierReturns);
  const totals = calculateReturn({ lines, pricesIncludeVat }, input.lines);
  const refunded = earlierReturns.flatMap((earlier) => earlier.payments);

  return {
    ...totals,
    ...dateRecord(context),
    id: input.id ?? newId(),
    companyId: context.company.id,
    branchId,
    kind,
    number: null,
    status: 'draft',
    heldForOwner: false,
    originalId: original.id,
    orderId: null,
    partyId,
    party,
    company: companyAsTrader(context.company),
    dueDate: null,
    vatRate,
    pricesIncludeVat,
    paid: 0,
    payments: refundsOf(original, totals.total, input.refundMethod, refunded),
    note: input.reason,
    createdBy: context.actor.id,
  };
}

function refundsOf(
  original: ReturnableDocument,
  total: number,
  method: ReturnInput['refundMethod'],
  refundedBefore: Payment[],
): Payment[] {
  const excess = excessOf(total, original);
  if (excess === 0) return [];
  if (method) return [{ method, amount: excess }];
  return original.partyId ? [] : refundAsPaid(excess, original.payments, refundedBefore);
}
