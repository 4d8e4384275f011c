import { HOURS, MINUTES, openJoinedShop } from '../../../../tests/support/eInvoicing';
import { startServer } from '../../../../tests/support/server';
import { tendEInvoicing } from './tendEInvoicing';

test('a simplified invoice is reported', async () => {
  const shop = await openJoinedShop();

  const invoice = await shop.sell();

  expect((await shop.eInvoiceOf(invoice)).state).toBe('accepted');
  expect(await shop.sent()).toMatchObject([{ path: '/invoices/reporting/single', type: '388/02' }]);
});

test('a simplified invoice has its full QR before the gateway answers', async () => {
  const shop = await openJoinedShop();

  const { eInvoice } = await shop.sell();

  expect(eInvoice.state).toBe('waiting');
  expect((await shop.sent())[0].xml).toContain(`>${eInvoice.qr}<`);
});

test('a standard invoice has no QR until it is cleared', async () => {
  const shop = await openJoinedShop();

  const invoice = await shop.sell({ customer: await shop.addTaxpayer() });

  expect(invoice.eInvoice).toMatchObject({ needsClearance: true, qr: null });
  expect(await shop.eInvoiceOf(invoice)).toMatchObject({
    state: 'accepted',
    qr: expect.any(String),
  });
  expect(await shop.sent()).toMatchObject([
    { path: '/invoices/clearance/single', headers: { 'clearance-status': '1' } },
  ]);
});

test('with clearance off, a standard invoice is reported', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(303);

  const invoice = await shop.sell({ customer: await shop.addTaxpayer() });

  expect((await shop.eInvoiceOf(invoice)).state).toBe('accepted');
  expect((await shop.sent())[1].path).toBe('/invoices/reporting/single');
});

test('warnings are kept', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(202);

  expect(await shop.eInvoiceOf(await shop.sell())).toMatchObject({
    state: 'warned',
    messages: [{ code: 'BR-KSA-F-08' }],
  });
});

test.each([401, 429, 500, 503, 'lost'])(
  'after %s the same document is sent again',
  async (mishap) => {
    const shop = await openJoinedShop();
    shop.gateway.answerNext(mishap);
    const invoice = await shop.sell();
    expect((await shop.eInvoiceOf(invoice)).state).toBe('waiting');

    await shop.wait(1 * MINUTES);

    const [first, second] = await shop.sent();
    expect(second.xml).toBe(first.xml);
    expect((await shop.eInvoiceOf(invoice)).state).toBe('accepted');
  },
);

test('a clearance whose answer was lost counts when it is repeated', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext('lost');
  const invoice = await shop.sell({ customer: await shop.addTaxpayer() });

  await shop.wait(1 * MINUTES);

  expect((await shop.eInvoiceOf(invoice)).state).toBe('accepted');
});

test('a gateway that never answers is given up on, and the document waits', async () => {
  const shop = await openJoinedShop();
  shop.server.services.eInvoicing = shop.connect({ timeoutMs: 50 });
  shop.gateway.answerNext('silence');

  expect((await shop.eInvoiceOf(await shop.sell())).state).toBe('waiting');
});

test('a 200 with no verdict in it is no acceptance', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(200);

  expect((await shop.eInvoiceOf(await shop.sell())).state).toBe('waiting');
});

test('new sales do not press a gateway that has asked for a pause', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(429);

  await shop.sell();
  await shop.sell();

  expect(await shop.sent()).toHaveLength(1);
});

test('a document that keeps failing lets the next one by', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(500, 500, 500);
  await shop.sell();
  await shop.sell();

  for (const minutes of [1, 1, 1]) await shop.wait(minutes * MINUTES);

  expect((await shop.sent()).map(({ counter }) => counter)).toEqual([1, 1, 1, 2, 1]);
});

test('a restarted server sends what was waiting', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(503);
  const invoice = await shop.sell();
  await shop.settle();

  const restarted = await startServer({ db: shop.server.db, eInvoicing: shop.connect() });
  restarted.setTime('2027-03-10T10:00:00Z');
  await tendEInvoicing(restarted.services);

  expect((await shop.eInvoiceOf(invoice)).state).toBe('accepted');
});

test('refused credentials are brought to the owner, until they work again', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(401);
  await shop.eInvoiceOf(await shop.sell());
  expect(await shop.notifications()).toMatchObject([{ title: 'الهيئة لا تقبل شهادة المنشأة' }]);

  await shop.wait(1 * MINUTES);

  expect(await shop.standing()).toBe('active');
});

test('the owner is told once, six hours before the 24 run out', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(...Array(9).fill(503));
  await shop.sell();
  await shop.wait(17 * HOURS);
  await shop.sell();
  expect(shop.noticesOf('eInvoiceDeadline')).toHaveLength(0);

  await shop.wait(1 * HOURS);
  await shop.wait(1 * HOURS);

  expect(shop.noticesOf('eInvoiceDeadline')).toHaveLength(1);
});

test('a second warning also counts the documents that the first spoke of', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(400, 400);
  await shop.sell();
  await shop.wait(18 * HOURS);

  await shop.sell();
  await shop.wait(18 * HOURS);

  expect(shop.noticesOf('eInvoiceDeadline')[1].body).toMatch(/: 2$/);
});

test('the owner sees what is waiting, warned and rejected', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(undefined, 202, 400, 503);
  for (let sales = 0; sales < 5; sales++) await shop.sell();
  await shop.settle();

  const waiting = await shop.get('/e-invoices', { state: 'waiting' });

  expect((await shop.get('/e-invoicing')).counts).toEqual({ waiting: 2, warned: 1, rejected: 1 });
  expect(waiting.items.map(({ number }) => number)).toEqual([5, 4]);
});
