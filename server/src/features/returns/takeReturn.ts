import type { ReturnInput, ReturnNote } from '@mizan/domain/api/returns';
import { canTakeReturns } from '@mizan/domain/permissions';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { requirePermission } from '../../db/scope';
import { getReturnable } from '../documents/queries';
import { issueCreditNote } from './issueCreditNote';
import { issueSupplierReturn } from './issueSupplierReturn';
import { cashRefunded } from './notices';
import { getReturn } from './queries';

export function returnFromInvoice(context: Context, input: ReturnInput, id: string): ReturnNote {
  requirePermission(context, canTakeReturns);
  const note = issueCreditNote(context, getReturnable(context, 'invoice', id), input);
  if (!note.partyId) notify(context, cashRefunded(context, note));
  return getReturn(context, 'creditNote', note.id);
}

export function returnFromBill(context: Context, input: ReturnInput, id: string): ReturnNote {
  requirePermission(context, canTakeReturns);
  const note = issueSupplierReturn(context, getReturnable(context, 'bill', id), input);
  if (!note.partyId) notify(context, cashRefunded(context, note));
  return getReturn(context, 'supplierReturn', note.id);
}
