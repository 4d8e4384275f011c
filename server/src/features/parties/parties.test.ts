import { riyals } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

async function deletedCustomerWith(status) {
  const shop = await openShop();
  const invoice = await shop.sell({ status });
  const path = `/parties/${invoice.partyId}`;
  await shop.delete(path);
  return { shop, invoice, path };
}

test('deleting a party with no records removes it, from phones too', async () => {
  const shop = await openShop();
  const { id } = await shop.addCustomer();
  const { cursor } = await shop.get('/changes');

  await shop.delete(`/parties/${id}`);

  await expect(shop.get(`/parties/${id}`)).rejects.toMatchObject({ status: 404 });
  expect((await shop.get('/changes', { cursor })).removedIds).toEqual([id]);
});

test.each(['issued', 'draft'])(
  'deleting a party with an invoice (%s) archives it',
  async (status) => {
    const { shop, path } = await deletedCustomerWith(status);

    expect((await shop.get(path)).archived).toBe(true);
  },
);

test('an archived party is listed only among the archived', async () => {
  const { shop } = await deletedCustomerWith('issued');

  expect((await shop.get('/parties')).items).toEqual([]);
  expect((await shop.get('/parties', { archived: true })).items).toHaveLength(1);
});

test('an archived party can still pay', async () => {
  const { shop, invoice, path } = await deletedCustomerWith('issued');

  await shop.collect({ invoice, amount: riyals(23) });

  expect((await shop.get(path)).balance).toBe(0);
});

test('a restored party is listed again', async () => {
  const { shop, path } = await deletedCustomerWith('issued');

  await shop.post(`${path}/restore`);

  expect((await shop.get('/parties')).items).toHaveLength(1);
});

test('a tax number and a postcode are kept in Latin digits', async () => {
  const shop = await openShop();

  const customer = await shop.addCustomer({ taxNo: '٣٠٠ ١٢٣', address: { postcode: '١٢٢١١' } });

  expect(customer).toMatchObject({ taxNo: '300123', address: { postcode: '12211' } });
});
