import { inBranch } from './inBranch';

const ofBranches = { role: 'manager', filters: inBranch };

const withFile = (name, details = ofBranches) => ({
  [`GET /reports/${name}`]: details,
  [`GET /reports/${name}.csv`]: details,
});

export const reportCases = {
  'GET /dashboard': { role: 'staff', filters: inBranch },
  'GET /dashboard/records': {
    role: 'staff',
    query: () => ({ figure: 'sales', from: '2027-03-10' }),
    filters: inBranch,
  },
  ...withFile('sales-by-period'),
  ...withFile('sales-by-branch'),
  ...withFile('sales-by-product'),
  ...withFile('profit'),
  ...withFile('aging'),
  ...withFile('cash-flow'),
  ...withFile('vat-return'),
  ...withFile('stock-value'),
  ...withFile('ledger', { ...ofBranches, query: () => ({ account: 'cash' }) }),
  ...withFile('trial-balance', { role: 'owner' }),
  ...withFile('balance-sheet', { role: 'owner' }),
  'GET /reports/aging/:id': { ...ofBranches, id: 'customer' },
  'GET /reports/product-lines': { ...ofBranches, query: ({ product }) => ({ productId: product }) },
  'GET /reports/journal': { role: 'owner' },
};
