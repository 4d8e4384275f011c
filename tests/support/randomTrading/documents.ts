import { shiftDay } from '@mizan/domain/days';
import { valueOf } from '@mizan/domain/money';
import { allUnreturned } from '@mizan/domain/returns';
import { calculateTotals } from '@mizan/domain/totals';
import { reload, returnFrom, voidDocument } from '../trade';
import { allOrPart, anyMethod, anyQuantity } from './choices';

export const documentOperations = {
  sell(trader) {
    const { input, totals } = anyDocument(
      trader,
      trader.customers,
      trader.shop.company.vatRate,
      ({ price }) => price,
    );
    const payments = anyPayments(trader.random, input.partyId, totals().total);
    return trader.shop.post('/invoices', {
      ...input,
      payments,
      status: 'issued',
      overrideStock: true,
    });
  },

  buy(trader) {
    const { shop, random, suppliers } = trader;
    const { input, totals } = anyDocument(trader, suppliers, 1500, ({ cost }) =>
      random.between(Math.floor(cost / 2), cost * 2),
    );
    const printedVat =
      totals().vat > 10 && random.chance(0.3) ? totals().vat + random.between(-3, 3) : null;
    const payments = anyPayments(random, input.partyId, totals(printedVat).total);
    return shop.post('/bills', { ...input, payments, printedVat, status: 'received' });
  },

  returnSale: (trader) => returnSome(trader, 'invoice'),
  returnPurchase: (trader) => returnSome(trader, 'bill'),
  voidSale: (trader) => voidOne(trader, 'invoice'),
  voidPurchase: (trader) => voidOne(trader, 'bill'),
};

function anyDocument({ random, products, branchIds, today }, parties, vatRate, priceOf) {
  const lines = Array.from({ length: random.between(1, 4) }, () => {
    const product = random.pick(products);
    const qty = anyQuantity(random);
    const unitPrice = priceOf(product);
    const discount = random.chance(0.3) ? random.between(0, valueOf(qty, unitPrice)) : 0;
    return { productId: product.id, qty, unitPrice, discount, taxCategory: product.taxCategory };
  });
  const input = {
    branchId: random.pick(branchIds),
    partyId: random.chance(0.75) ? random.pick(parties).id : null,
    dueDate: random.chance(0.5) ? shiftDay(today(), random.between(0, 45)) : null,
    vatRate,
    pricesIncludeVat: random.chance(0.4),
    lines: lines.map(({ taxCategory, ...line }) => line),
  };
  const totals = (printedVat = null) =>
    calculateTotals(lines, input.vatRate, input.pricesIncludeVat, printedVat);
  return { input, totals };
}

function anyPayments(random, partyId, total) {
  if (total === 0 || (partyId && random.chance(0.6))) return [];
  const paid = partyId ? allOrPart(random, total) : total;
  const first = allOrPart(random, paid);
  return [first, paid - first]
    .filter((amount) => amount > 0)
    .map((amount) => ({ method: anyMethod(random), amount }));
}

async function anyReturnable({ shop, findAny }, kind) {
  const row = findAny('documents', `kind = '${kind}' and status not in ('draft', 'void')`);
  const document = row && (await reload(shop, row));
  return document && allUnreturned(document.lines).length > 0 ? document : undefined;
}

async function returnSome(trader, kind) {
  const { shop, random } = trader;
  const document = await anyReturnable(trader, kind);
  const lines = allUnreturned(document?.lines ?? [])
    .filter(() => random.chance(0.7))
    .map(({ position, qty }) => ({ position, qty: allOrPart(random, qty) }));
  if (lines.length === 0) return undefined;

  const refundMethod = random.chance(0.5) ? anyMethod(random) : null;
  return returnFrom(shop, document, { lines, refundMethod, overrideStock: true });
}

async function voidOne(trader, kind) {
  const document = await anyReturnable(trader, kind);
  if (!document) return undefined;
  return voidDocument(trader.shop, document, { overrideStock: true }).catch((refusal) => {
    if (refusal.code !== 'hasVouchers') throw refusal;
  });
}
