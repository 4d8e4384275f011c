import { openShop } from '@mizan/tests/shop';
import { connectSite, sampleOrder } from '@mizan/tests/website';

test("a site's prices include VAT unless the owner says otherwise", async () => {
  const site = await connectSite(await openShop());

  expect(site.pricesIncludeVat).toBe(true);
});

test('a manager neither makes a connection nor reads a secret', async () => {
  const shop = await openShop();
  const site = await connectSite(shop);
  const manager = await shop.hire('manager');

  await expect(connectSite(manager)).rejects.toMatchObject({ status: 403 });
  await expect(manager.get('/website-connections')).rejects.toMatchObject({ status: 403 });
  await expect(manager.post(`/website-connections/${site.id}/secret`)).rejects.toMatchObject({
    status: 403,
  });
});

test("another company's connection and branch are not found", async () => {
  const shop = await openShop();
  const site = await connectSite(shop);
  const other = await openShop({ server: shop.server });

  await expect(other.get(`/website-connections/${site.id}`)).rejects.toMatchObject({ status: 404 });
  await expect(connectSite(other, { branchId: shop.branchId })).rejects.toMatchObject({
    status: 404,
  });
});

test('replacing the secret shuts out the old one at once', async () => {
  const shop = await openShop();
  const site = await connectSite(shop);

  const { secret } = await shop.post(`/website-connections/${site.id}/secret`);

  await expect(site.order()).rejects.toMatchObject({ code: 'badSignature' });
  await expect(site.send('orders', sampleOrder, secret)).resolves.toHaveProperty('id');
});

test("a store's own secret is used, and kept out of the audit log", async () => {
  const shop = await openShop();
  const secret = 'chosen-by-the-store-itself';

  const site = await connectSite(shop, { secret });

  await expect(site.send('orders', sampleOrder, secret)).resolves.toHaveProperty('id');
  expect(
    JSON.stringify(shop.server.db.$client.prepare('select * from audit_log').all()),
  ).not.toContain(secret);
});

test('moving a connection sends only later orders to the new branch', async () => {
  const shop = await openShop();
  const site = await connectSite(shop);
  const branch = await shop.addBranch();
  await site.order({ externalRef: 'first' });

  await shop.patch(`/website-connections/${site.id}`, { branchId: branch.id });
  await site.order({ externalRef: 'second' });

  expect((await shop.get('/orders', { branchId: branch.id })).items).toMatchObject([
    { externalRef: 'second' },
  ]);
});

test('a removed connection takes nothing more, and its orders stay', async () => {
  const shop = await openShop();
  const site = await connectSite(shop);
  await site.order();

  await shop.delete(`/website-connections/${site.id}`);

  await expect(site.order({ externalRef: 'later' })).rejects.toMatchObject({ status: 404 });
  expect((await shop.get('/orders')).items).toHaveLength(1);
});

test('the last delivery says why it was refused', async () => {
  const site = await connectSite(await openShop());

  await expect(site.order({ total: undefined })).rejects.toMatchObject({ status: 400 });

  expect((await site.lastDelivery()).refusal).toEqual({
    code: 'invalidInput',
    fields: { total: 'required' },
  });
});

test('an accepted delivery replaces a refused one', async () => {
  const site = await connectSite(await openShop());
  await expect(site.send('orders', sampleOrder, 'wrong')).rejects.toMatchObject({ status: 401 });

  await site.order();

  expect(await site.lastDelivery()).toEqual({ at: '2027-03-10T09:00:00.000Z', refusal: null });
});

test('a branch that a website sends to cannot be archived', async () => {
  const shop = await openShop();
  const branch = await shop.post('/branches', { name: 'فرع العليا' });
  await connectSite(shop, { branchId: branch.id });

  await expect(shop.post(`/branches/${branch.id}/archive`)).rejects.toMatchObject({
    code: 'branchHasWebsite',
  });
});

test('a removed connection does not keep its branch from being archived', async () => {
  const shop = await openShop();
  const branch = await shop.post('/branches', { name: 'فرع العليا' });
  const site = await connectSite(shop, { branchId: branch.id });
  await shop.delete(`/website-connections/${site.id}`);

  expect(await shop.post(`/branches/${branch.id}/archive`)).toMatchObject({ archived: true });
});
