import { accountOfMethod } from '@mizan/domain/accounts';
import type { PartyKind } from '@mizan/domain/api/parties';
import type { VoucherInput, VoucherSummary } from '@mizan/domain/api/vouchers';
import { accountOfParty, refundType } from '@mizan/domain/balances';
import { allocate } from '../../books/allocations';
import { amendClosingAfter } from '../../books/amendClosing';
import { dateRecord } from '../../books/dating';
import { credit, debit, postEntry, type EntryLine } from '../../books/journal';
import { takeNextNumber } from '../../books/numbering';
import { addOpenItem } from '../../books/openItems';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { preparedInsert } from '../../db/prepared';
import { vouchers } from '../../db/schema/vouchers';
import { requireOpenBranch } from '../../db/scope';
import { getParty } from '../parties/queries';
import { drawOnCredit } from './drawOnCredit';
import { voucherRecorded } from './notices';

const insertVoucher = preparedInsert(vouchers);

export function recordVoucher(context: Context, input: VoucherInput): VoucherSummary {
  const {
    id = newId(),
    type,
    branchId,
    partyId,
    amount,
    method,
    note = '',
    allocations = [],
  } = input;
  requireOpenBranch(context, branchId);
  const party = getParty(context, partyId);

  const voucher: VoucherSummary = {
    id,
    type,
    number: takeNextNumber(context, type),
    branchId,
    partyId,
    partyName: party.name,
    amount,
    method,
    note,
    createdBy: context.actor.id,
    reversedOn: null,
    reversalReason: null,
    ...dateRecord(context, input.at),
  };
  insertVoucher(context.db, { companyId: context.company.id, ...voucher });
  postEntry(context, type, voucher, entryLinesOf(voucher, party.kind));
  amendClosingAfter(context, voucher, [{ method, amount: type === 'receipt' ? amount : -amount }]);

  const isRefund = type === refundType[party.kind];
  const balanceChange = isRefund ? amount : -amount;
  addOpenItem(context, { ...voucher, kind: type, dueDate: null, amount: balanceChange });
  for (const allocation of allocations) allocate(context, id, allocation, voucher.date);
  if (isRefund) drawOnCredit(context, voucher);

  notify(context, voucherRecorded(context, voucher, party.kind));
  return voucher;
}

export function entryLinesOf(
  { type, method, amount }: VoucherSummary,
  partyKind: PartyKind,
): EntryLine[] {
  const money = accountOfMethod[method];
  const party = accountOfParty[partyKind];
  return type === 'receipt'
    ? [debit(money, amount), credit(party, amount)]
    : [debit(party, amount), credit(money, amount)];
}
