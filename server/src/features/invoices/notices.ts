import type { DocumentSummary } from '@mizan/domain/api/documents';
import { moneyText } from '@mizan/domain/currencies';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

export function saleHeld({ company, actor }: Context, draft: DocumentSummary): AddressedNotice {
  return {
    to: [company.ownerId],
    type: 'saleHeld',
    title: 'فاتورة تنتظر موافقتك',
    body: `الكمية لا تكفي لفاتورة بمبلغ ${moneyText(draft.total, company.currency)}، بواسطة ${actor.displayName}`,
    refType: 'invoice',
    refId: draft.id,
  };
}
