import { unzipSync } from 'fflate';
import { CLEARED_MARK } from '../../../../dev/zatca/createAuthority';
import { openJoinedShop } from '../../../../tests/support/eInvoicing';
import { openShop } from '../../../../tests/support/shop';

const today = { from: '2027-03-10', to: '2027-03-10' };

async function download(shop, path, query = {}) {
  await shop.settle();
  return (await shop.request('get', path).query(query).responseType('blob')).body;
}

test('a cleared invoice is shared as the authority gave it back', async () => {
  const shop = await openJoinedShop();
  const { id } = await shop.sell({ customer: await shop.addTaxpayer() });

  expect(String(await download(shop, `/e-invoices/${id}/xml`))).toContain(CLEARED_MARK);
});

test('a standard invoice is not shared before it is cleared', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(503);
  const { id } = await shop.sell({ customer: await shop.addTaxpayer() });

  await expect(shop.get(`/e-invoices/${id}/xml`)).rejects.toMatchObject({ code: 'xmlNotReady' });
});

test('the XML stays within its company and branch', async () => {
  const shop = await openJoinedShop();
  const { id } = await shop.sell();
  const stranger = await openShop({ server: shop.server });
  const colleague = await shop.hire('staff', { branchIds: [(await shop.addBranch()).id] });

  await expect(stranger.get(`/e-invoices/${id}/xml`)).rejects.toMatchObject({ status: 404 });
  await expect(colleague.get(`/e-invoices/${id}/xml`)).rejects.toMatchObject({ status: 403 });
});

test("an export holds its period's documents, with the rejected ones apart", async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(undefined, undefined, 400);
  await shop.sell({ soldAt: '2027-03-09T09:00:00Z' });
  await shop.takeBack(await shop.sell());

  const files = unzipSync(await download(shop, '/e-invoices/export', today));

  expect(Object.keys(files)).toEqual([
    '300000000000003_20270310T120000_2.xml',
    'rejected/300000000000003_20270310T120000_CN-1.xml',
  ]);
  expect(Buffer.from(Object.values(files)[0]).toString()).toBe((await shop.sent())[1].xml);
});

test('an export of many documents misses none', async () => {
  const shop = await openJoinedShop();
  const sale = {
    product: await shop.addProduct({ isService: true }),
    customer: await shop.addCustomer(),
  };
  for (let sales = 0; sales < 21; sales++) await shop.sell(sale);

  expect(Object.keys(unzipSync(await download(shop, '/e-invoices/export', today)))).toHaveLength(
    21,
  );
});

test('an empty period says so', async () => {
  const shop = await openJoinedShop();

  await expect(shop.get('/e-invoices/export', today)).rejects.toMatchObject({
    code: 'noEInvoices',
  });
});
