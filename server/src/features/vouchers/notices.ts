import type { VoucherSummary } from '@mizan/domain/api/vouchers';
import { moneyText } from '@mizan/domain/currencies';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

const words = {
  receipt: { name: 'سند قبض', direction: 'من' },
  payment: { name: 'سند صرف', direction: 'إلى' },
};

/** The owner hears of every voucher, their own too. */
export function voucherRecorded(
  { company, actor }: Context,
  voucher: VoucherSummary,
): AddressedNotice {
  const { name, direction } = words[voucher.type];
  return {
    to: [company.ownerId],
    type: 'voucherRecorded',
    title: `${name} بمبلغ ${moneyText(voucher.amount, company.currency)}`,
    body: `${direction} ${voucher.partyName}، بواسطة ${actor.displayName}`,
    refType: 'voucher',
    refId: voucher.id,
  };
}
