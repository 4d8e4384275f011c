import type { DocumentSummary } from '@mizan/domain/api/documents';
import { moneyText } from '@mizan/domain/currencies';
import { exceptActor } from '../../changes/audience';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

export function documentVoided(
  context: Context,
  { id, kind, number, total }: DocumentSummary,
  reason: string,
): AddressedNotice {
  const { company, actor } = context;
  return {
    to: exceptActor(context, [company.ownerId]),
    type: 'documentVoided',
    title: `أُلغيت ${kind === 'bill' ? 'فاتورة المشتريات' : 'الفاتورة'} رقم ${number}`,
    body: `بمبلغ ${moneyText(total, company.currency)}، بواسطة ${actor.displayName}. السبب: ${reason}`,
    refType: kind,
    refId: id,
  };
}

/** For a return with no party. A party's refund is a voucher, which has a notice of its own. */
export function cashRefunded(
  context: Context,
  { id, kind, total, note }: DocumentSummary & { note: string },
): AddressedNotice {
  const { company, actor } = context;
  const name = kind === 'creditNote' ? 'مرتجع بيع نقدي' : 'مرتجع شراء نقدي';
  return {
    to: exceptActor(context, [company.ownerId]),
    type: 'cashRefunded',
    title: `${name} بمبلغ ${moneyText(total, company.currency)}`,
    body: `بواسطة ${actor.displayName}. السبب: ${note}`,
    refType: kind,
    refId: id,
  };
}
