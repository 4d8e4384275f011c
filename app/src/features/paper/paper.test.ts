import {
  cafe,
  issuer,
  nineFigureLine,
  sampleCreditNote,
  sampleSale,
  sampleStatement,
  sampleVoucher,
  tea,
} from '../../../../dev/paper/samples';
import { toPrintJob } from './page';
import { saleReceipt } from './saleReceipt';
import { saleSheet } from './saleSheet';
import { statementSheet } from './statementSheet';
import { taxHeading } from './taxHeading';
import { voucherSheet } from './voucherSheet';

const htmlOf = (paper) => toPrintJob(paper, { regular: '', bold: '' }).html;
const textOf = (paper) => paper.body.source.replace(/(<[^>]*>|\s)+/g, ' ');
const headingOf = (changes) => taxHeading(sampleSale(changes), issuer.company);
const tag = '<img src="x">';

test('a sale to someone with no VAT number is a simplified tax invoice, with its QR', () => {
  expect(headingOf({})).toMatchObject({
    title: { arabic: 'فاتورة ضريبية مبسطة' },
    qr: 'ARXZhdiq2KzYsSDYp9mE2YbYrtmE2KkCDzMwMDAwMDAwMDAwMDAwMwMTMjAyNy0wMS0wN1QxNDozMDowMAQFNjkuMDAFBDkuMDA=',
  });
});

test('beside nine-figure amounts a name has a row of its own', () => {
  const [, nameRow] = htmlOf(saleSheet(sampleSale({}, [nineFigureLine]), issuer)).split('</tr>');

  expect(nameRow).toContain(nineFigureLine.name);
  expect(nameRow).not.toContain('876,543,210.98');
});

test('a sale to a buyer with a VAT number is a tax invoice', () => {
  expect(headingOf({ party: cafe }).title.arabic).toBe('فاتورة ضريبية');
});

test('a company with no VAT number issues a plain invoice with no QR', () => {
  const { title, qr } = headingOf({ company: { ...cafe, taxNo: null } });

  expect([title.arabic, qr]).toEqual(['فاتورة', undefined]);
});

test('a tax invoice outside Saudi Arabia has no QR', () => {
  expect(taxHeading(sampleSale(), { ...issuer.company, currency: 'AED' }).qr).toBeUndefined();
});

test('an e-invoice carries the QR of its stamp', () => {
  expect(headingOf({ eInvoice: { needsClearance: false, qr: 'AQID' } }).qr).toBe('AQID');
});

test('a tax invoice that is not yet cleared says so, and has no QR', () => {
  expect(headingOf({ party: cafe, eInvoice: { needsClearance: true, qr: null } })).toEqual({
    title: { arabic: 'فاتورة', english: 'Invoice' },
    warning: expect.stringContaining('لم تعتمد'),
  });
});

test('a rejected simplified invoice says so, and has no QR', () => {
  expect(headingOf({ eInvoice: { state: 'rejected', needsClearance: false, qr: null } })).toEqual({
    title: { arabic: 'فاتورة', english: 'Invoice' },
    warning: expect.stringContaining('رفضت'),
  });
});

test('a draft is provisional, with no QR', () => {
  const { title, qr } = headingOf({ number: null, status: 'draft' });

  expect([title.arabic, qr]).toEqual(['فاتورة مؤقتة', undefined]);
});

describe.each([
  ['A4', saleSheet],
  ['a receipt', saleReceipt],
])('on %s', (_size, layOut) => {
  test('a tax invoice has the address and VAT number of both sides', () => {
    const text = textOf(layOut(sampleSale({ party: cafe }), issuer));

    expect(text).toContain('الرياض 12613 الرقم الضريبي: 300000000000003');
    expect(text).toContain('الرياض 12241 الرقم الضريبي: 399999999800003');
  });

  test('exempt goods are summed apart from taxed ones', () => {
    const sale = sampleSale({}, [tea, { ...tea, unitPrice: 1000, taxCategory: 'exempt' }]);

    expect(textOf(layOut(sale, issuer))).toContain(
      'منه خاضع للضريبة 60.00 ر.س منه معفى 30.00 ر.س ضريبة القيمة المضافة (15٪) 9.00 ر.س',
    );
  });

  test('goods with no VAT say why', () => {
    const sale = sampleSale({}, [
      { ...tea, taxCategory: 'zeroRated', exemptionReason: 'VATEX-SA-35' },
    ]);

    expect(textOf(layOut(sale, issuer))).toContain('الأدوية والمعدات الطبية');
  });

  test('a credit note names its invoice and its reason', () => {
    expect(textOf(layOut(sampleCreditNote, issuer))).toContain(
      'عن الفاتورة: رقم 1042 بتاريخ 5 يناير 2027 السبب: عبوات تالفة',
    );
  });

  test('a void invoice says so', () => {
    expect(textOf(layOut(sampleSale({ status: 'void' }), issuer))).toContain('ملغاة');
  });

  test("users' text stays text", () => {
    const trader = { name: tag, taxNo: tag, registrationNumber: tag, address: { street: tag } };
    const sale = sampleSale({ company: trader, party: trader, note: tag }, [
      { ...tea, name: tag, sku: tag, unit: tag },
    ]);

    const html = htmlOf(layOut(sale, { ...issuer, branchName: () => tag }));

    expect(html).not.toContain('<img');
    expect(html).toContain('&#60;img src=&#34;x&#34;&#62;');
  });
});

test('a voucher lists what it settles and what is left', () => {
  expect(textOf(voucherSheet(sampleVoucher, issuer))).toContain(
    'فاتورة رقم 1017 28 ديسمبر 2026 575.00 ر.س على الحساب 75.00 ر.س',
  );
});

test('a reversed voucher says so', () => {
  const voucher = { ...sampleVoucher, reversedOn: '2027-01-08' };

  expect(textOf(voucherSheet(voucher, issuer))).toContain('عُكس هذا السند في 8 يناير 2027');
});

test('a statement adds the other branches to its closing balance', () => {
  expect(textOf(statementSheet(sampleStatement, issuer))).toContain(
    'رصيد الفروع الأخرى 230.00 عليه الرصيد الختامي 205.00 عليه',
  );
});

test("a supplier's positive balance is owed to them", () => {
  const statement = { ...sampleStatement, party: { ...cafe, kind: 'supplier' } };

  expect(textOf(statementSheet(statement, issuer))).toContain('الرصيد الختامي 205.00 له');
});

test("a party's name stays text in a statement's title", () => {
  const statement = { ...sampleStatement, party: { ...sampleStatement.party, name: tag } };

  expect(htmlOf(statementSheet(statement, issuer))).not.toContain('<img');
});
