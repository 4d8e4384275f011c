import { DAYS, openJoinedShop } from '../../../../tests/support/eInvoicing';
import { retireAllEInvoicingUnits } from './units';

test('the owner is warned a month before the certificate ends, and then weekly', async () => {
  const shop = await openJoinedShop();
  const warningsAfter = (days) =>
    shop.wait(days * DAYS).then(() => shop.noticesOf('eInvoicingStanding').length);

  const counts = [
    await warningsAfter(335),
    await warningsAfter(2),
    await warningsAfter(6),
    await warningsAfter(1),
  ];

  expect(counts).toEqual([0, 1, 1, 2]);
});

test.each([
  ['at once', undefined],
  ['after new trials', 428],
])('a certificate renewed %s goes on with the chain', async (_way, status) => {
  const shop = await openJoinedShop();
  await shop.eInvoiceOf(await shop.sell());
  shop.gateway.answerNext(status);

  await shop.renew();
  const { state } = await shop.eInvoiceOf(await shop.sell());

  const [first, second] = await shop.sent();
  expect({ ...second, state }).toMatchObject({
    counter: 2,
    previousHash: first.hash,
    state: 'accepted',
  });
  expect(second.certificate).not.toBe(first.certificate);
});

test('after a restore the owner is asked to join again', async () => {
  const shop = await openJoinedShop();

  retireAllEInvoicingUnits(shop.server.db);
  await shop.settle();

  expect(await shop.notifications()).toMatchObject([
    { title: 'أعد ربط المنشأة بمنصة فاتورة', refType: 'eInvoicing' },
  ]);
});

test("a sale made after a restore starts the new unit's chain", async () => {
  const shop = await openJoinedShop();
  await shop.eInvoiceOf(await shop.sell());
  retireAllEInvoicingUnits(shop.server.db);

  const invoice = await shop.sell();
  expect(await shop.eInvoiceOf(invoice)).toMatchObject({ state: 'waiting', qr: null });
  await shop.join();

  expect((await shop.eInvoiceOf(invoice)).state).toBe('accepted');
  expect((await shop.sent()).map(({ counter }) => counter)).toEqual([1, 1]);
});

test.each([
  [undefined, 'accepted'],
  [401, 'rejected'],
])('what an earlier unit left waiting and gets %s is %s', async (status, state) => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(503);
  const invoice = await shop.sell();
  await shop.settle();
  retireAllEInvoicingUnits(shop.server.db);

  const callsOfJoining = Array(8).fill(undefined);
  shop.gateway.answerNext(...callsOfJoining, status);
  await shop.join();

  expect((await shop.eInvoiceOf(invoice)).state).toBe(state);
});

test('a sale made under the wrong secret is stamped once the right one is back', async () => {
  const shop = await openJoinedShop();
  shop.server.services.eInvoicing = shop.connect({}, 'another secret');
  const invoice = await shop.sell();

  shop.server.services.eInvoicing = shop.connect();

  expect(invoice.eInvoice.qr).toBeNull();
  expect((await shop.eInvoiceOf(invoice)).state).toBe('accepted');
});

test('a company that has joined keeps its address', async () => {
  const shop = await openJoinedShop();

  await expect(shop.patch('/company', { address: null })).rejects.toMatchObject({
    code: 'sellerIncomplete',
  });
});

test('a company that has joined keeps a rate that the authority accepts', async () => {
  const shop = await openJoinedShop();

  await expect(shop.patch('/company', { vatRate: 1000 })).rejects.toMatchObject({
    code: 'vatRateNotAllowed',
  });
});

test('a new VAT number needs a new unit', async () => {
  const shop = await openJoinedShop();

  await shop.patch('/company', { vatNumber: '322222222200003' });

  expect(await shop.standing()).toBe('mustRejoin');
});
