import { basicTaxQrFields, encodeTaxQr, fitsTaxQr } from './taxQr';

test("a sale's QR holds the seller, the time in Riyadh, the total and the VAT", () => {
  const sale = {
    company: { name: 'متجر النخلة', taxNo: '300000000000003' },
    at: '2027-01-07T11:30:00.000Z',
    total: 6900,
    vat: 900,
  };

  expect(encodeTaxQr(basicTaxQrFields(sale, { currency: 'SAR', timeZone: 'Asia/Riyadh' }))).toBe(
    'ARXZhdiq2KzYsSDYp9mE2YbYrtmE2KkCDzMwMDAwMDAwMDAwMDAwMwMTMjAyNy0wMS0wN1QxNDozMDowMAQFNjkuMDAFBDkuMDA=',
  );
});

test('a field of bytes is written as it is', () => {
  const text = encodeTaxQr(['a', Uint8Array.of(0, 200, 255)]);

  expect([...Buffer.from(text, 'base64')]).toEqual([1, 1, 97, 2, 3, 0, 200, 255]);
});

test('a field that its length byte cannot count is an error', () => {
  expect(() => encodeTaxQr(['م'.repeat(128)])).toThrow('QR tag 1 is too long');
});

test("a seller's name is measured in bytes, not letters", () => {
  expect([fitsTaxQr('م'.repeat(63)), fitsTaxQr('م'.repeat(64))]).toEqual([true, false]);
});
