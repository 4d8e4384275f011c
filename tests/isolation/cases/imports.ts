import { inBranch } from './inBranch';

function casesOf(list, csv) {
  const upload = { role: 'manager', query: inBranch, body: () => Buffer.from(csv) };
  return {
    [`POST /imports/${list}`]: upload,
    [`POST /imports/${list}/preview`]: upload,
    [`GET /imports/${list}/template`]: { role: 'manager' },
    [`GET /exports/${list}`]: { role: 'manager', query: inBranch, isCompanyWide: true },
  };
}

export const importCases = {
  'GET /imports/progress': { role: 'manager' },
  ...casesOf('products', 'sku,name,unit,cost,price,qty\nCOF-1,قهوة,كيس,30,45,4'),
  ...casesOf('customers', 'name,phone\nمخبز الريف,0500000001'),
  ...casesOf('suppliers', 'name,phone\nمطاحن الشرق,0500000002'),
};
