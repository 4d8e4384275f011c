import { riyals, units } from '@mizan/tests/amounts';
import { download } from '@mizan/tests/download';
import { exportFile, importFile, partiesOf, productsOf } from '@mizan/tests/imports';
import { openShop } from '@mizan/tests/shop';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';

const TEA = {
  sku: '00417',
  barcode: '0123456789012',
  name: '=1+1 <شاي> & "هيل" _x0041_',
  price: 125_005,
  reorderLevel: 1125,
  taxCategory: 'zeroRated',
  exemptionReason: 'VATEX-SA-35',
};
const CAFE = {
  name: '@مقهى',
  phone: '0500000123',
  email: 'cafe@example.com',
  taxNo: '300000000000003',
  address: { city: 'الرياض', buildingNumber: '0012' },
};

test('exported products come back unchanged', async () => {
  const shop = await openShop();
  await shop.addProduct({ ...TEA, stock: 1375 });
  await shop.addProduct({ name: 'توصيل  سريع', unit: '-', isService: true });
  await shop.sell({ product: await shop.addProduct(), overrideStock: true });

  const result = await importFile(shop, 'products', await exportFile(shop, 'products'));

  expect(result).toEqual({ rows: 3, created: 0, updated: 0, unchanged: 3, stockKept: 0 });
});

test('exported products arrive whole in another company', async () => {
  const shop = await openShop();
  const other = await openShop({ server: shop.server });
  await shop.addProduct({ ...TEA, stock: units(1500) });

  await importFile(other, 'products', await exportFile(shop, 'products'));

  expect(await productsOf(other)).toMatchObject([{ ...TEA, stock: [{ qty: units(1500) }] }]);
});

test('exported customers come back unchanged, namesakes too', async () => {
  const shop = await openShop();
  await shop.sell({ customer: await shop.addCustomer(CAFE) });
  await shop.addCustomer();
  await shop.addCustomer();

  const result = await importFile(shop, 'customers', await exportFile(shop, 'customers'));

  expect(result).toMatchObject({ rows: 3, unchanged: 3 });
});

test('exported suppliers arrive whole in another company', async () => {
  const shop = await openShop();
  const other = await openShop({ server: shop.server });
  const { id } = await shop.addSupplier(CAFE);
  await shop.post(`/parties/${id}/opening-balance`, {
    branchId: shop.branchId,
    amount: riyals(-75),
  });

  await importFile(other, 'suppliers', await exportFile(shop, 'suppliers'));

  expect(await partiesOf(other)).toMatchObject([{ ...CAFE, balance: riyals(-75) }]);
});

test('a name that looks like a formula is exported as text', async () => {
  const shop = await openShop();
  await shop.addProduct({ sku: '00417', name: '=1+1' });

  const file = await exportFile(shop, 'products');

  expect((await readSheet(file))[1].slice(0, 2)).toEqual(['00417', '=1+1']);
  expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
});

test('a template holds the headers and no row', async () => {
  const rows = await readSheet(await download(await openShop(), '/imports/customers/template'));

  expect(rows).toEqual([expect.arrayContaining(['الاسم', 'الجوال', 'الرصيد الافتتاحي'])]);
});

test('staff cannot export, since the file holds costs', async () => {
  const staff = await (await openShop()).hire('staff');

  await expect(staff.get('/exports/products', { branchId: staff.branchId })).rejects.toMatchObject({
    code: 'notAllowed',
  });
});
