import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { toPrintJob, type Paper } from '../../app/src/features/paper/page';
import type { PrintedSale } from '../../app/src/features/paper/printedSale';
import { saleReceipt } from '../../app/src/features/paper/saleReceipt';
import { saleSheet } from '../../app/src/features/paper/saleSheet';
import { statementSheet } from '../../app/src/features/paper/statementSheet';
import { taxHeading } from '../../app/src/features/paper/taxHeading';
import { voucherSheet } from '../../app/src/features/paper/voucherSheet';
import { createFormat } from '../../app/src/ui/format';
import { launchChromium } from '../browser/launchChromium';
import {
  awkwardLines,
  cafe,
  issuer,
  nineFigureLine,
  sampleCreditNote,
  sampleSale,
  sampleStatement,
  sampleVoucher,
} from './samples';
import { makeStampedSale } from './stampedSale';

// Prints each kind of paper to a PDF, and reads each QR back with pdftoppm and zbarimg.

const FOLDER = 'screenshots/paper';
// Coarser than a thermal printer, and it keeps the longest roll within what zbarimg opens.
const DPI = '150';

const onCredit = {
  party: cafe,
  paid: 0,
  payments: [],
  dueDate: '2027-02-06',
  note: 'التسليم صباحًا.',
};
const sales: Record<string, PrintedSale> = {
  simplified: sampleSale(),
  standard: sampleSale({ ...onCredit, status: 'issued' }, awkwardLines),
  long: sampleSale(
    { pricesIncludeVat: true },
    Array.from({ length: 40 }, () => awkwardLines).flat(),
  ),
  'nine-figures': sampleSale({ ...onCredit, status: 'issued' }, [
    nineFigureLine,
    ...awkwardLines,
    ...awkwardLines,
  ]),
  provisional: sampleSale({ number: null }),
  'credit-note': sampleCreditNote,
};

interface Sample {
  name: string;
  paper: Paper;
  qr?: string;
}

function inBothSizes(name: string, sale: PrintedSale): Sample[] {
  const { qr } = taxHeading(sale, issuer.company);
  return [
    { name: `${name}.a4`, paper: saleSheet(sale, issuer), qr },
    { name: `${name}.80mm`, paper: saleReceipt(sale, issuer), qr },
  ];
}

const inArabicDigits = { ...issuer, format: createFormat(issuer.company, 'arabic') };
const samples: Sample[] = [
  ...Object.entries(sales).flatMap(([name, sale]) => inBothSizes(name, sale)),
  { name: 'arabic-digits.a4', paper: saleSheet(sampleSale({}, awkwardLines), inArabicDigits) },
  { name: 'arabic-digits.80mm', paper: saleReceipt(sampleSale({}, awkwardLines), inArabicDigits) },
  { name: 'voucher.a4', paper: voucherSheet(sampleVoucher, issuer) },
  { name: 'statement.a4', paper: statementSheet(sampleStatement, issuer) },
];

function readFont(weight: string): string {
  const file = `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`;
  return readFileSync(require.resolve(file), 'base64');
}

function readQr(pdf: string): string {
  execFileSync('pdftoppm', ['-png', '-singlefile', '-r', DPI, pdf, pdf]);
  const options = ['--quiet', '--raw', '--nodbus', '-Sdisable', '-Sqrcode.enable'];
  return execFileSync('zbarimg', [...options, `${pdf}.png`], { encoding: 'utf8' }).trim();
}

async function printSamples(): Promise<void> {
  rmSync(FOLDER, { recursive: true, force: true });
  const fonts = { regular: readFont('400Regular'), bold: readFont('600SemiBold') };
  const stamped = inBothSizes('stamped', await makeStampedSale());
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ offline: true });
    for (const { name, paper, qr } of [...stamped, ...samples]) {
      const path = `${FOLDER}/${name}.pdf`;
      await page.setContent(toPrintJob(paper, fonts).html);
      await page.pdf({ path, preferCSSPageSize: true });
      if (qr && readQr(path) !== qr) throw new Error(`The QR in ${path} reads back wrongly`);
      console.log(qr ? `${path}: the QR reads back` : path);
    }
  } finally {
    await browser.close();
  }
}

void printSamples();
