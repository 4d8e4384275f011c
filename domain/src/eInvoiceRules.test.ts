import { findEInvoiceProblem } from './eInvoiceRules';

const address = {
  street: 'العليا',
  buildingNumber: '2322',
  district: 'الورود',
  city: 'الرياض',
  postcode: '12211',
};
const company = {
  name: 'متجر النخلة',
  taxNo: '300000000000003',
  registrationNumber: '1010203040',
  address,
};
const taxNo = '310000000000003';
const line = (taxCategory, exemptionReason = null) => ({ taxCategory, exemptionReason });
const medicine = line('zeroRated', 'VATEX-SA-35');

const problemWith = (sale) =>
  findEInvoiceProblem({ company, party: null, vatRate: 1500, lines: [line('standard')], ...sale })
    ?.code;

test.each([
  ['a cash sale', {}],
  ['the 5% rate', { vatRate: 500 }],
  ['a buyer with no VAT number and no address', { party: { taxNo: null, address: null } }],
  [
    'numbers in Arabic digits',
    { party: { taxNo: '٣١٠٠٠٠٠٠٠٠٠٠٠٠٣', address: { ...address, postcode: '١٢٢١١' } } },
  ],
  ['any rate where no line is standard', { vatRate: 0, lines: [medicine] }],
  ['a reason for each category', { lines: [medicine, line('exempt', 'VATEX-SA-29')] }],
])('%s passes', (_case, sale) => {
  expect(problemWith(sale)).toBeUndefined();
});

test.each([
  ['sellerIncomplete', { company: { ...company, registrationNumber: null } }],
  ['buyerVatNumberInvalid', { party: { taxNo: '12345', address } }],
  ['buyerIsSeller', { party: company }],
  ['buyerAddressIncomplete', { party: { taxNo, address: null } }],
  ['buyerAddressIncomplete', { party: { taxNo, address: { ...address, postcode: '122' } } }],
  ['vatRateNotAllowed', { vatRate: 1000 }],
  ['exemptionReasonMissing', { lines: [line('zeroRated')] }],
  ['exemptionReasonMissing', { lines: [line('exempt', 'VATEX-SA-35')] }],
  ['exemptionReasonsMixed', { lines: [medicine, line('zeroRated', 'VATEX-SA-36')] }],
])('%s is found (case %#)', (code, sale) => {
  expect(problemWith(sale)).toBe(code);
});
