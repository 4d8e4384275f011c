import type { Company } from '@mizan/domain/api/companies';
import { sumOf } from '@mizan/domain/money';
import { Refusal } from '@mizan/domain/refusals';
import { calculateTotals } from '@mizan/domain/totals';
import { companyAsTrader, partyAsTrader } from '@mizan/domain/traders';
import type { EntryOf } from '../../data/outbox';
import { findParty } from '../../data/replica/parties';
import { findProducts } from '../../data/replica/products';
import type { LocalData } from '../../data/workspace';
import type { PrintedSale } from './printedSale';

/** Fills a sale that the server has not seen with the names in the replica. */
export async function readQueuedSale(
  local: LocalData,
  company: Company,
  { body, madeAt }: EntryOf<'invoice'>,
): Promise<PrintedSale> {
  const { vatRate = company.vatRate, pricesIncludeVat = company.pricesIncludeVat } = body;
  const { status, branchId, partyId, payments = [], dueDate = null, note = '' } = body;
  const party = partyId ? await findParty(local, partyId) : null;
  const products = await findProducts(
    local.database,
    body.lines.map((line) => line.productId),
  );
  const lines = body.lines.map(({ productId, qty, unitPrice, discount = 0 }) => {
    const product = products.get(productId);
    if (!product) throw new Refusal('notFound');
    return { ...product, qty, unitPrice, discount };
  });

  return {
    ...calculateTotals(lines, vatRate, pricesIncludeVat),
    kind: 'invoice',
    number: null,
    status,
    branchId,
    company: companyAsTrader(company),
    party: party && partyAsTrader(party),
    at: body.soldAt ?? madeAt,
    dueDate,
    vatRate,
    pricesIncludeVat,
    payments,
    paid: sumOf(payments, (payment) => payment.amount),
    note,
  };
}
