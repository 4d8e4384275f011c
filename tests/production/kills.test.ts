import { randomUUID } from 'node:crypto';
import { checkBooks } from '../../server/src/books/checkBooks';
import { riyals, units } from '../support/amounts';
import { partsOnDisk } from '../support/folders';
import { startProduction } from '../support/production';
import { openShop } from '../support/shop';

const KILLS = Number(process.env.KILLS ?? 3);
const WRITERS = 8;

/** What each writer sends in turn. A sale writes an invoice, a receipt, stock and the journal. */
async function listRecords(shop) {
  const { branchId } = shop;
  const tea = await shop.addProduct({ stock: units(100_000) });
  const { id: partyId } = await shop.addCustomer();
  const lines = [1, 2].map((count) => ({
    productId: tea.id,
    qty: units(count),
    unitPrice: riyals(20),
    discount: 0,
  }));
  const cash = { method: 'cash', amount: riyals(10) };
  return [
    { path: '/invoices', body: { status: 'issued', branchId, partyId, lines, payments: [cash] } },
    { path: '/vouchers', body: { type: 'receipt', branchId, partyId, ...cash } },
    { path: '/expenses', body: { branchId, category: 'صيانة', ...cash } },
  ];
}

test(
  `${KILLS} kills under ${WRITERS} writers lose no answered record, and leave none twice or in part`,
  async () => {
    const server = await startProduction();
    const shop = await openShop({ server });
    const records = await listRecords(shop);
    const answered = { '/invoices': [], '/vouchers': [], '/expenses': [] };
    const unanswered = [];
    let made = 0;

    // As a phone does, a writer sends an unanswered record again under the same key.
    async function sendNext() {
      const record = unanswered.pop() ?? { ...records[made++ % records.length], key: randomUUID() };
      const { path, body, key } = record;
      try {
        const { id } = await server
          .withToken(shop.token)
          .post(path, body, { 'Idempotency-Key': key });
        answered[path].push(id);
        return true;
      } catch (error) {
        if (error.status) throw error;
        unanswered.push(record);
        return false;
      }
    }

    for (let kill = 0; kill < KILLS; kill++) {
      const victim = server.process;
      let answersLeft = 20 + ((kill * 37) % 60);
      const write = async () => {
        while (await sendNext()) {
          // The delay moves the kill about within a write.
          if (--answersLeft === 0) setTimeout(() => victim.stop('SIGKILL'), kill % 7);
        }
      };
      await Promise.all([victim.ended, ...Array.from({ length: WRITERS }, write)]);
      await server.start();
    }
    await Promise.all([...unanswered].map(sendNext));
    await server.process.stop('SIGKILL');

    const { db } = partsOnDisk(server.env.DATA_DIR);
    const select = (query) => db.$client.prepare(query).pluck().all().sort();
    for (const ids of Object.values(answered)) ids.sort();
    expect({
      '/invoices': select('select id from documents'),
      '/vouchers': select(
        'select id from vouchers where id not in (select credit_id from allocations)',
      ),
      '/expenses': select('select id from expenses'),
    }).toEqual(answered);
    expect(select("select distinct paid || ' of ' || total from documents")).toEqual([
      '1000 of 6900',
    ]);
    expect([...checkBooks(db), ...select('pragma integrity_check')]).toEqual(['ok']);
  },
  60_000 + KILLS * 20_000,
);
