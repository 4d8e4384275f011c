import { ONE_UNIT } from '@mizan/domain/money';
import { calculateTotals } from '@mizan/domain/totals';
import { companyAsTrader, partyAsTrader } from '@mizan/domain/traders';
import type { Issuer } from '../../app/src/features/paper/issuer';
import type { PrintedLine, PrintedSale } from '../../app/src/features/paper/printedSale';
import type { PrintedStatement } from '../../app/src/features/paper/statementSheet';
import type { PrintedVoucher } from '../../app/src/features/paper/voucherSheet';
import { createFormat } from '../../app/src/ui/format';

const at = '2027-01-07T11:30:00.000Z';

const company: Issuer['company'] = {
  name: 'النخلة',
  legalName: 'متجر النخلة',
  vatNumber: '300000000000003',
  registrationNumber: '1010000000',
  address: {
    buildingNumber: '2322',
    street: 'طريق الملك عبدالعزيز',
    district: 'المربع',
    city: 'الرياض',
    postcode: '12613',
  },
  currency: 'SAR',
  timeZone: 'Asia/Riyadh',
};

export const issuer: Issuer = {
  company,
  format: createFormat(company, 'latin'),
  branchName: () => 'الفرع الرئيسي',
};

export const cafe = partyAsTrader({
  name: 'مقهى الأصيل',
  taxNo: '399999999800003',
  address: {
    buildingNumber: '7012',
    street: 'شارع التحلية',
    district: 'العليا',
    city: 'الرياض',
    postcode: '12241',
  },
});

type Line = Omit<PrintedLine, 'net' | 'vat'>;

export const tea: Line = {
  sku: 'TEA-250',
  name: 'شاي سيلاني 250 جم',
  unit: 'علبة',
  qty: 3 * ONE_UNIT,
  unitPrice: 2000,
  discount: 0,
  taxCategory: 'standard',
  exemptionReason: null,
};

export const awkwardLines: Line[] = [
  tea,
  { ...tea, sku: '250-NUT', name: 'لوز مملح', unit: 'كجم', qty: 375, unitPrice: 4550 },
  { ...tea, sku: 'V60/02', name: 'V60 Dripper (02) <b>&', unit: 'pcs', discount: 500 },
  {
    ...tea,
    sku: 'MED-1',
    name: 'ضمادات طبية',
    taxCategory: 'zeroRated',
    exemptionReason: 'VATEX-SA-35',
  },
  {
    ...tea,
    sku: 'GIFT-XL',
    name: 'صندوق ضيافة فاخر من التمر السكري والقهوة العربية والمعمول، بتغليف المناسبات',
    qty: 12 * ONE_UNIT,
    unitPrice: 125050,
  },
];

export const nineFigureLine: Line = {
  ...tea,
  sku: 'ROASTING-LINE-2400',
  name: 'توريد وتركيب خط تحميص وتعبئة آلي متكامل مع الصيانة الدورية وقطع الغيار لخمس سنوات',
  unit: 'وحدة',
  qty: ONE_UNIT,
  unitPrice: 87_654_321_098,
  discount: 11_111_110_111,
};

/** By default a cash sale of 69.00. */
export function sampleSale(changes: Partial<PrintedSale> = {}, lines = [tea]): PrintedSale {
  const { vatRate = 1500, pricesIncludeVat = false } = changes;
  const totals = calculateTotals(lines, vatRate, pricesIncludeVat);
  return {
    ...totals,
    kind: 'invoice',
    number: 1042,
    status: 'paid',
    branchId: '',
    company: companyAsTrader(company),
    party: null,
    at,
    dueDate: null,
    vatRate,
    pricesIncludeVat,
    paid: totals.total,
    payments: [{ method: 'cash', amount: totals.total }],
    note: '',
    ...changes,
  };
}

export const sampleCreditNote = sampleSale({
  kind: 'creditNote',
  number: 7,
  original: { number: 1042, date: '2027-01-05' },
  note: 'عبوات تالفة',
});

export const sampleVoucher: PrintedVoucher = {
  type: 'receipt',
  number: 311,
  branchId: '',
  partyName: cafe.name,
  amount: 180_000,
  method: 'transfer',
  at,
  note: 'حوالة رقم TRX-20871',
  allocations: [
    { documentId: '', kind: 'invoice', number: 1001, date: '2026-12-20', amount: 115_000 },
    { documentId: '', kind: 'invoice', number: 1017, date: '2026-12-28', amount: 57_500 },
  ],
  unallocated: 7500,
};

export const sampleStatement: PrintedStatement = {
  party: { ...cafe, kind: 'customer' },
  from: '2026-12-01',
  to: '2027-01-07',
  lines: [
    {
      kind: 'invoice',
      number: 1001,
      date: '2026-12-20',
      amount: 115_000,
      balance: 120_000,
      reverses: null,
    },
    {
      kind: 'invoice',
      number: 1017,
      date: '2026-12-28',
      amount: 57_500,
      balance: 177_500,
      reverses: null,
    },
    {
      kind: 'receipt',
      number: 311,
      date: '2027-01-07',
      amount: -180_000,
      balance: -2500,
      reverses: null,
    },
  ],
  totals: {
    opening: 5000,
    added: 172_500,
    deducted: 180_000,
    otherBranches: 23_000,
    closing: 20_500,
  },
};
