import { PORTAL_CODE } from '../../../dev/zatca/createAuthority';
import { address, BUYER_VAT_NUMBER } from '../../support/eInvoicing';

const portalCode = () => ({ code: PORTAL_CODE });

export const eInvoicingCases = {
  'GET /e-invoicing': { role: 'owner' },
  'POST /e-invoicing/join': {
    role: 'owner',
    // A company joins again only under a new VAT number.
    prepare: ({ owner }) => owner.patch('/company', { vatNumber: '399999999900003' }),
    body: portalCode,
  },
  'POST /e-invoicing/renew': { role: 'owner', body: portalCode },
  'GET /e-invoices': { role: 'owner' },
  'GET /e-invoices/export': {
    role: 'owner',
    query: () => ({ from: '2027-03-01', to: '2027-03-31' }),
  },
  'GET /e-invoices/:id/xml': { role: 'staff', id: 'invoice' },
  'POST /e-invoices/:id/correction': {
    role: 'owner',
    id: 'rejectedInvoice',
    body: () => ({ buyer: { name: 'مقهى الأصيل', taxNo: BUYER_VAT_NUMBER, address } }),
  },
};
