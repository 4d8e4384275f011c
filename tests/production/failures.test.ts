import { readdirSync } from 'node:fs';
import { pino } from 'pino';
import { filesIn } from '../../server/src/dataDir';
import { riyals, units } from '../support/amounts';
import { JPEG, uploadPhoto } from '../support/money';
import { START, startProduction } from '../support/production';
import { startServer } from '../support/server';
import { openShop } from '../support/shop';

// In blocks of 512 bytes. No file of the server's may grow past it, as on a disk with 1.5 MB free.
const ON_SMALL_DISK = `ulimit -f 3000; ${START}`;

const sellForCash = (shop, product) =>
  shop.sell({ product, customer: null, payments: [{ method: 'cash', amount: riyals(23) }] });

async function sellUntilRefused(shop) {
  const product = await shop.addProduct({ stock: units(1000) });
  for (let sold = 0; sold < 1000; sold++) {
    const refusal = await sellForCash(shop, product).then(
      () => undefined,
      (error) => error,
    );
    if (refusal) return { product, sold, refusal };
  }
  throw new Error('The disk never filled');
}

test('a write that the disk refuses gets a clear error, and the books can still be read', async () => {
  const shop = await openShop({ server: await startProduction({ command: ON_SMALL_DISK }) });

  const { product, sold, refusal } = await sellUntilRefused(shop);

  expect(refusal).toMatchObject({ status: 503, code: 'storageFailed' });
  expect(await shop.stockOf(product)).toBe(units(1000 - sold));
});

test('a photo that the disk refuses gets a clear error, and leaves no file', async () => {
  const shop = await openShop({ server: await startProduction({ command: ON_SMALL_DISK }) });

  const { body } = await uploadPhoto(shop, Buffer.concat([JPEG, Buffer.alloc(3_500_000)]));

  expect(body.error.code).toBe('storageFailed');
  expect(readdirSync(filesIn(shop.server.env.DATA_DIR))).toEqual([]);
});

test('once a full disk has room again, the next sale takes the next number', async () => {
  const shop = await openShop({ server: await startServer({ log: pino({ level: 'silent' }) }) });
  const sqlite = shop.server.db.$client;
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true }) + 5}`);
  const { product, sold, refusal } = await sellUntilRefused(shop);

  sqlite.pragma('max_page_count = 1000000');

  expect(refusal.code).toBe('storageFailed');
  expect((await sellForCash(shop, product)).number).toBe(sold + 1);
});

test('an SMTP outage refuses sign-in clearly, stops no sale, and ends without a restart', async () => {
  const server = await startProduction();
  const shop = await openShop({ server });

  server.smtp.mood = 'down';
  await expect(server.signIn(shop.user.email)).rejects.toMatchObject({ code: 'mailUnavailable' });
  expect((await shop.sell()).number).toBe(1);

  server.smtp.mood = 'working';
  expect(await server.signIn(shop.user.email)).toHaveProperty('token');
});
