import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

const vatNumber = '300000000000003';
const longName = 'م'.repeat(64);

test('numbers typed in Arabic-Indic digits are kept in Latin ones', async () => {
  const shop = await openShop();

  const company = await shop.patch('/company', {
    vatNumber: '٣٠٠٠٠ ٠٠٠٠٠ ٠٠٠٠٣',
    registrationNumber: '١٠١٠٠٠٠٠٠١',
    address: { buildingNumber: '٢٣٢٢', postcode: '١٢٢١١' },
  });

  expect(company).toMatchObject({
    vatNumber,
    registrationNumber: '1010000001',
    address: { buildingNumber: '2322', postcode: '12211' },
  });
});

test.each([
  [{ vatNumber: '300000000000001' }, { vatNumber: 'notSaudiVatNumber' }],
  [{ registrationNumber: '123' }, { registrationNumber: 'notSaudiRegistration' }],
  [{ address: { buildingNumber: '12' } }, { 'address.buildingNumber': 'notSaudiBuildingNumber' }],
  [{ address: { postcode: '1221' } }, { 'address.postcode': 'notSaudiPostcode' }],
  [{ legalName: longName }, { legalName: 'legalNameTooLong' }],
  [{ name: longName, vatNumber }, { legalName: 'legalNameNeeded' }],
  [{ name: '' }, { name: 'required' }],
  [{ timeZone: 'Asia/Nowhere' }, { timeZone: 'invalid' }],
])('%j is refused by its field', async (changes, fields) => {
  const shop = await openShop();

  await expect(shop.patch('/company', changes)).rejects.toMatchObject({ status: 400, fields });
});

test('a company outside Saudi Arabia may have a VAT number of any shape', async () => {
  const shop = await openShop({ currency: 'OMR' });

  expect((await shop.patch('/company', { vatNumber: 'OM1100000001' })).vatNumber).toBe(
    'OM1100000001',
  );
});

test('the next sale follows the new rate and shelf prices', async () => {
  const shop = await openShop();
  await shop.patch('/company', { vatRate: 500, pricesIncludeVat: true });

  expect(await shop.sell({ unitPrice: riyals(21) })).toMatchObject({ vat: 100, total: 2100 });
});

test('an issued invoice keeps the seller that it was issued by', async () => {
  const shop = await openShop();
  await shop.patch('/company', { legalName: 'مؤسسة النخلة', vatNumber });
  const { id } = await shop.sell();

  await shop.patch('/company', { legalName: 'شركة النخلة', vatNumber: null });

  expect((await shop.get(`/invoices/${id}`)).company).toMatchObject({
    name: 'مؤسسة النخلة',
    taxNo: vatNumber,
  });
});

test('leaving the VAT register drops the rate and the number', async () => {
  const shop = await openShop();
  await shop.patch('/company', { vatNumber });

  expect(await shop.patch('/company', { vatRegistered: false })).toMatchObject({
    vatRate: 0,
    vatNumber: null,
  });
});

test("registering for VAT starts at the currency's rate", async () => {
  const shop = await openShop({ vatRegistered: false });

  expect((await shop.patch('/company', { vatRegistered: true })).vatRate).toBe(1500);
});

test('a sale is dated in the new time zone', async () => {
  const shop = await openShop();
  await shop.patch('/company', { timeZone: 'Asia/Dubai' });
  shop.server.setTime('2027-03-10T20:30:00Z');

  expect((await shop.sell()).date).toBe('2027-03-11');
});

test('a currency with three decimals keeps the face value of prices', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct({ price: riyals(20) });

  await shop.patch('/company', { currency: 'BHD' });

  expect((await shop.get(`/products/${tea.id}`)).price).toBe(20_000);
});

test('the currency is fixed once anything is posted', async () => {
  const shop = await openShop();
  await shop.addProduct({ stock: units(1) });

  await expect(shop.patch('/company', { currency: 'AED' })).rejects.toMatchObject({
    code: 'currencyIsFixed',
  });
});

test('a manager cannot change the settings', async () => {
  const manager = await (await openShop()).hire('manager');

  await expect(manager.patch('/company', { vatRate: 0 })).rejects.toMatchObject({ status: 403 });
});
