import { randomUUID } from 'node:crypto';
import { riyals } from './amounts';

export const JPEG = Buffer.from('\xFF\xD8\xFF\xE0 a picture of a receipt', 'latin1');
export const PDF = Buffer.from('%PDF-1.7 a receipt');

/** Pays 115 in cash for repairs, unless told otherwise. */
export const spend = (member, fields = {}) =>
  member.post('/expenses', {
    branchId: member.branchId,
    category: 'صيانة',
    amount: riyals(115),
    method: 'cash',
    ...fields,
  });

export const uploadPhoto = (member, bytes, id = randomUUID()) =>
  member.request('post', `/expense-photos/${id}`).type('image/jpeg').send(bytes);

export const reverseVoucher = (member, voucher, reason = 'سُجّل بالخطأ') =>
  member.post(`/vouchers/${voucher.id}/reversal`, { reason });

export const reverseExpense = (member, expense) =>
  member.post(`/expenses/${expense.id}/reversal`, { reason: 'سُجّل بالخطأ' });

export const setOpeningBalance = (member, party, amount, fields = {}) =>
  member.post(`/parties/${party.id}/opening-balance`, {
    branchId: member.branchId,
    amount,
    ...fields,
  });

export const statementOf = async (member, party, query = {}) =>
  (await member.get(`/parties/${party.id}/statement`, query)).items;
