import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LineInput, TradeDocument } from '@mizan/domain/api/documents';
import { xmlFileNameOf } from '@mizan/domain/eInvoiceNames';
import { ONE_UNIT, valueOf } from '@mizan/domain/money';
import { eInvoiceOf } from '../../server/src/features/eInvoicing/queries';
import { getXml } from '../../server/src/features/eInvoicing/xmlFiles';
import { getInvoice } from '../../server/src/features/invoices/queries';
import { saveInvoice } from '../../server/src/features/invoices/saveInvoice';
import { returnFromInvoice } from '../../server/src/features/returns/takeReturn';
import { createRandom } from '../random';
import { openSampleShop, type SampleShop } from './openSampleShop';

const random = createRandom(1);

function randomLine({ productIds }: SampleShop): LineInput {
  const qty = random.pick([
    ONE_UNIT,
    random.between(2, 40) * ONE_UNIT,
    random.between(1, 9999),
    random.between(1, random.chance(0.1) ? 90_000_000 : 500_000),
  ]);
  const unitPrice = random.between(0, random.pick([100, 10_000, 1_000_000]));
  const discount = random.chance(0.3) ? random.between(0, valueOf(qty, unitPrice)) : 0;
  return { productId: random.pick(productIds), qty, unitPrice, discount };
}

function sell(shop: SampleShop): TradeDocument {
  const sale = {
    branchId: shop.branchId,
    partyId: random.chance(0.3) ? null : random.pick(shop.customerIds),
    vatRate: random.chance(0.1) ? 500 : 1500,
    pricesIncludeVat: random.chance(0.5),
    lines: Array.from({ length: random.between(1, 6) }, () => randomLine(shop)),
  };
  return shop.act((context) => {
    const { id, total } = saveInvoice(context, { ...sale, status: 'draft' });
    const method = random.pick(['cash', 'card', 'transfer'] as const);
    const payments = sale.partyId || total === 0 ? [] : [{ method, amount: total }];
    return saveInvoice(context, { ...sale, id, payments, status: 'issued' });
  });
}

/** Undefined once all of the invoice has come back. */
function takeBack(shop: SampleShop, invoiceId: string): TradeDocument | undefined {
  return shop.act((context) => {
    const lines = getInvoice(context, invoiceId)
      .lines.filter((line) => line.returnedQty < line.qty)
      .slice(0, random.between(1, 3))
      .map(({ position, qty, returnedQty }) => ({
        position,
        qty: random.chance(0.4) ? qty - returnedQty : random.between(1, qty - returnedQty),
      }));
    if (lines.length === 0) return undefined;
    return returnFromInvoice(context, { lines, reason: 'تالف & <مفتوح>' }, invoiceId);
  });
}

async function writeSamples(folder: string, count: number): Promise<void> {
  const shop = await openSampleShop();
  mkdirSync(folder, { recursive: true });

  let last: TradeDocument | undefined;
  for (let written = 0; written < count; written++) {
    const note =
      last && random.chance(0.35) ? takeBack(shop, last.originalId ?? last.id) : undefined;
    const document = note ?? sell(shop);
    await shop.sendAll();
    shop.act((context) => {
      const { state, messages } = eInvoiceOf(context, document.id) ?? {};
      if (state !== 'accepted') {
        throw new Error(`A sample is ${state}: ${JSON.stringify(messages)}`);
      }
      writeFileSync(
        path.join(folder, xmlFileNameOf(document)),
        getXml(context, document.id).toBuffer(),
      );
    });
    last = document;
  }
  console.log(`Wrote ${count} documents to ${folder}. The stand-in gateway verified each.`);
}

const [folder, count = '500'] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npm run zatca:samples -- DIR [COUNT]');
void writeSamples(folder, Number(count));
