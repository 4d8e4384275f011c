import type { DocumentSummary } from '@mizan/domain/api/documents';
import type { GatewayMessage } from '@mizan/domain/api/eInvoicing';
import { standingWarnings, type Warned } from '@mizan/domain/eInvoicingWarnings';
import { limits } from '@mizan/domain/limits';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

export type NamedDocument = Pick<DocumentSummary, 'id' | 'kind' | 'number'>;

export const stampedByEarlierUnit: GatewayMessage = {
  code: '',
  message: 'خُتم هذا المستند بشهادة سابقة لم تعد مقبولة. أعد إرساله إن لم يكن قد وصل إلى الهيئة.',
};

export function documentRejected(
  { company }: Context,
  { id, kind, number }: NamedDocument,
  messages: GatewayMessage[],
): AddressedNotice {
  return {
    to: [company.ownerId],
    type: 'eInvoiceRejected',
    title: `رفضت الهيئة ${kind === 'invoice' ? 'الفاتورة' : 'الإشعار الدائن'} رقم ${number}`,
    body: messages[0]?.message ?? 'صحّح البيانات ثم أعد الإرسال.',
    refType: kind,
    refId: id,
  };
}

export function deadlineNear({ company }: Context, count: number): AddressedNotice {
  const counted = count < limits.eInvoiceCount ? count : `${count} أو أكثر`;
  return {
    to: [company.ownerId],
    type: 'eInvoiceDeadline',
    title: 'مهلة إبلاغ الهيئة توشك أن تنتهي',
    body: `المهلة 24 ساعة من وقت البيع. عدد المستندات التي لم تُقبل بعد: ${counted}`,
    refType: 'eInvoicing',
    refId: company.id,
  };
}

export function unitNeedsOwner({ company }: Context, standing: Warned): AddressedNotice {
  return {
    ...standingWarnings[standing],
    to: [company.ownerId],
    type: 'eInvoicingStanding',
    refType: 'eInvoicing',
    refId: company.id,
  };
}
