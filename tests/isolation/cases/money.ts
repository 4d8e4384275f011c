import { riyals } from '../../support/amounts';
import { JPEG } from '../../support/money';
import { inBranch } from './inBranch';

const reason = () => ({ reason: 'سُجّل بالخطأ' });
const cash = { amount: riyals(5), method: 'cash' };
const toInvoice = ({ invoice }) => [{ documentId: invoice, amount: riyals(5) }];
const statement = { role: 'staff', id: 'customer', filters: inBranch, isCompanyWide: true };

export const moneyCases = {
  'GET /parties': { role: 'staff', isCompanyWide: true },
  'GET /parties/:id': { role: 'staff', id: 'customer', isCompanyWide: true },
  'POST /parties': { role: 'staff', body: () => ({ kind: 'customer', name: 'مخبز الريف' }) },
  'PATCH /parties/:id': { role: 'staff', id: 'customer', body: () => ({ name: 'مخبز الريف' }) },
  'DELETE /parties/:id': { role: 'staff', id: 'customer' },
  'POST /parties/:id/restore': { role: 'staff', id: 'customer' },
  'GET /parties/:id/statement': statement,
  'GET /parties/:id/statement-totals': statement,
  'GET /parties/:id/opening-balance': { role: 'staff', id: 'customer' },
  'POST /parties/:id/opening-balance': {
    role: 'manager',
    id: 'customer',
    body: (ids) => ({ ...inBranch(ids), amount: riyals(500) }),
  },

  'GET /vouchers': {
    role: 'staff',
    filters: (ids) => ({ ...inBranch(ids), partyId: ids.customer }),
  },
  'GET /vouchers/:id': { role: 'staff', id: 'voucher' },
  'POST /vouchers': {
    role: 'staff',
    body: (ids) => ({
      ...inBranch(ids),
      ...cash,
      type: 'receipt',
      partyId: ids.customer,
      allocations: toInvoice(ids),
    }),
  },
  'POST /vouchers/:id/reversal': { role: 'manager', id: 'voucher', body: reason },
  'POST /allocations': {
    role: 'staff',
    body: (ids) => ({ creditId: ids.voucher, allocations: toInvoice(ids) }),
  },

  'GET /expenses': { role: 'staff', filters: inBranch },
  'GET /expenses/:id': { role: 'staff', id: 'expense' },
  'GET /expenses/:id/photo': { role: 'staff', id: 'expense' },
  'POST /expense-photos/:id': { role: 'staff', id: 'unusedId', body: () => JPEG },
  'POST /expenses': {
    role: 'staff',
    body: (ids) => ({ ...inBranch(ids), ...cash, category: 'صيانة', photoId: ids.unusedPhoto }),
  },
  'POST /expenses/:id/reversal': { role: 'manager', id: 'expense', body: reason },

  'GET /money-moves': { role: 'manager', filters: inBranch },
  'GET /money-moves/:id': { role: 'manager', id: 'moneyMove' },
  'POST /money-moves': {
    role: 'manager',
    body: (ids) => ({ ...inBranch(ids), kind: 'deposit', amount: riyals(5) }),
  },
  'POST /money-moves/:id/reversal': { role: 'manager', id: 'moneyMove', body: reason },

  'GET /branches/:id/drawer': { role: 'staff', id: 'branch' },
  'GET /drawer-closings': { role: 'staff', filters: inBranch },
  'GET /drawer-closings/:id': { role: 'staff', id: 'closing' },
  'POST /drawer-closings': {
    role: 'staff',
    body: (ids) => ({ ...inBranch(ids), counted: riyals(90) }),
  },
};
