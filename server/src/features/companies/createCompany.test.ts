import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';

const company = { name: 'متجر', currency: 'SAR', branchName: 'الرئيسي' };

test('the currency gives a company its VAT rate and time zone', async () => {
  const shop = await openShop({ currency: 'BHD' });

  expect(shop.company).toMatchObject({ vatRate: 1000, timeZone: 'Asia/Bahrain' });
});

test('a company that is not registered for VAT charges none', async () => {
  const shop = await openShop({ vatRegistered: false });

  expect((await shop.sell()).vat).toBe(0);
});

test('an owner cannot create a second company', async () => {
  const shop = await openShop();

  await expect(shop.post('/companies', company)).rejects.toMatchObject({ code: 'emailTaken' });
});

test('repeating the request after a lost answer gives the same company', async () => {
  const newcomer = await (await startServer()).signIn('new@example.com');
  const create = () => newcomer.post('/companies', company, { 'Idempotency-Key': 'once' });
  const first = await create();

  expect((await create()).profile).toEqual(first.profile);
});

test('someone with no company reads nothing', async () => {
  const newcomer = await (await startServer()).signIn('new@example.com');

  await expect(newcomer.get('/products')).rejects.toMatchObject({ code: 'noCompany' });
});
