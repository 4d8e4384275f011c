import type { PartyKind } from '@mizan/domain/api/parties';
import type { VoucherSummary } from '@mizan/domain/api/vouchers';
import { refundType } from '@mizan/domain/balances';
import { moneyText } from '@mizan/domain/currencies';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

const words = {
  receipt: { name: 'سند قبض', direction: 'من', refund: 'مبلغ مسترد من' },
  payment: { name: 'سند صرف', direction: 'إلى', refund: 'مبلغ مردود إلى' },
};

// The owner hears of every voucher, their own too.

export function voucherRecorded(
  { company, actor }: Context,
  voucher: VoucherSummary,
  partyKind: PartyKind,
): AddressedNotice {
  const { name, direction, refund } = words[voucher.type];
  const isRefund = voucher.type === refundType[partyKind];
  return {
    to: [company.ownerId],
    type: 'voucherRecorded',
    title: `${name} بمبلغ ${moneyText(voucher.amount, company.currency)}`,
    body: `${isRefund ? refund : direction} ${voucher.partyName}، بواسطة ${actor.displayName}`,
    refType: 'voucher',
    refId: voucher.id,
  };
}

export function voucherReversed(
  { company, actor }: Context,
  voucher: VoucherSummary,
  reason: string,
): AddressedNotice {
  return {
    to: [company.ownerId],
    type: 'voucherReversed',
    title: `عكس ${words[voucher.type].name} بمبلغ ${moneyText(voucher.amount, company.currency)}`,
    body: `${voucher.partyName}، بواسطة ${actor.displayName}: ${reason}`,
    refType: 'voucher',
    refId: voucher.id,
  };
}
