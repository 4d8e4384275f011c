import { riyals, units } from '../../support/amounts';
import { inBranch } from './inBranch';

const oneUnit = ({ product }) => ({ productId: product, qty: units(1) });

export const stockCases = {
  'GET /products': { role: 'staff', isCompanyWide: true },
  'GET /products/:id': { role: 'staff', id: 'product', isCompanyWide: true },
  'POST /products': {
    role: 'manager',
    body: () => ({ sku: 'COF-1', name: 'قهوة', unit: 'كيس', cost: riyals(30), price: riyals(45) }),
  },
  'PATCH /products/:id': { role: 'manager', id: 'product', body: () => ({ price: riyals(25) }) },
  'DELETE /products/:id': { role: 'manager', id: 'product' },
  'POST /products/:id/restore': { role: 'manager', id: 'product' },
  'GET /products/:id/moves': { role: 'staff', id: 'product', filters: inBranch },
  'GET /low-stock': { role: 'staff', filters: inBranch },
  'POST /stock-adjustments': {
    role: 'manager',
    body: (ids) => ({ ...inBranch(ids), ...oneUnit(ids), reason: 'جرد' }),
  },

  'GET /stock-transfers': { role: 'staff', filters: inBranch },
  'GET /stock-transfers/:id': { role: 'staff', id: 'transfer' },
  'POST /stock-transfers': {
    role: 'staff',
    body: (ids) => ({ fromBranchId: ids.branch, toBranchId: ids.warehouse, lines: [oneUnit(ids)] }),
  },

  'GET /stock-counts': { role: 'staff', filters: inBranch },
  'GET /stock-counts/:id': { role: 'staff', id: 'count' },
  'POST /stock-counts': {
    role: 'staff',
    body: (ids) => ({ ...inBranch(ids), lines: [oneUnit(ids)] }),
  },
  'POST /stock-counts/:id/decision': {
    role: 'manager',
    id: 'count',
    body: () => ({ status: 'approved' }),
  },
};
