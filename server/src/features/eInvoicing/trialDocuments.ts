import type { Trader } from '@mizan/domain/api/documents';
import { ONE_UNIT } from '@mizan/domain/money';
import { calculateTotals } from '@mizan/domain/totals';
import type { TaxDocument } from './xml/taxDocument';

const VAT_RATE = 1500;

const trialLine = {
  sku: 'TRIAL',
  name: 'صنف تجريبي',
  qty: ONE_UNIT,
  unitPrice: 10_000,
  discount: 0,
  taxCategory: 'standard',
  exemptionReason: null,
} as const;

/** The six that the authority wants to see before it lets a unit go live. None enters the books. */
export function trialDocuments(company: Trader, now: Date): TaxDocument[] {
  const at = now.toISOString();
  const buyer = {
    ...company,
    name: 'منشأة تجريبية',
    taxNo: '399999999800003',
    registrationNumber: null,
  };
  const sale = {
    ...calculateTotals([trialLine], VAT_RATE, false),
    at,
    company,
    payments: [],
    vatRate: VAT_RATE,
    pricesIncludeVat: false,
  };

  return [buyer, null].flatMap((party, index): TaxDocument[] => {
    const invoice = { ...sale, party, number: index + 1 };
    const amends = { number: invoice.number, at, reason: 'تجربة الربط' };
    return [
      { ...invoice, kind: 'invoice' },
      { ...invoice, kind: 'creditNote', amends },
      { ...invoice, kind: 'debitNote', amends },
    ];
  });
}
