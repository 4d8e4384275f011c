import { riyals, units } from '../../support/amounts';

const ofCustomer = ({ branch, customer }) => ({ branchId: branch, partyId: customer });
const ofSupplier = ({ branch, supplier }) => ({ branchId: branch, partyId: supplier });
const reason = () => ({ reason: 'عبوة تالفة' });
const oneUnitBack = () => ({ ...reason(), lines: [{ position: 0, qty: units(1) }] });

const goods = ({ product }) => ({
  lines: [{ productId: product, qty: units(2), unitPrice: riyals(20), discount: 0 }],
  payments: [{ method: 'cash', amount: riyals(10) }],
});

export const documentCases = {
  'GET /invoices': { role: 'staff', filters: ofCustomer },
  'GET /invoices/:id': { role: 'staff', id: 'invoice' },
  'POST /invoices': {
    role: 'staff',
    body: (ids) => ({
      id: ids.draftInvoice,
      status: 'issued',
      orderId: ids.order,
      ...ofCustomer(ids),
      ...goods(ids),
    }),
  },
  'DELETE /invoices/:id': { role: 'staff', id: 'draftInvoice' },
  'POST /invoices/:id/returns': { role: 'manager', id: 'invoice', body: oneUnitBack },
  'POST /invoices/:id/void': { role: 'manager', id: 'invoice', body: reason },
  'GET /credit-notes': { role: 'staff', filters: ofCustomer },
  'GET /credit-notes/:id': { role: 'staff', id: 'creditNote' },
  'GET /branches/:id/best-sellers': { role: 'staff', id: 'branch' },

  'GET /bills': { role: 'staff', filters: ofSupplier },
  'GET /bills/:id': { role: 'staff', id: 'bill' },
  'POST /bills': {
    role: 'staff',
    body: (ids) => ({ id: ids.draftBill, status: 'received', ...ofSupplier(ids), ...goods(ids) }),
  },
  'DELETE /bills/:id': { role: 'staff', id: 'draftBill' },
  'POST /bills/:id/returns': { role: 'manager', id: 'bill', body: oneUnitBack },
  'POST /bills/:id/void': { role: 'manager', id: 'bill', body: reason },
  'GET /supplier-returns': { role: 'staff', filters: ofSupplier },
  'GET /supplier-returns/:id': { role: 'staff', id: 'supplierReturn' },
};
