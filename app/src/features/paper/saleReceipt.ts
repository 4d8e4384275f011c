import { sumOf } from '@mizan/domain/money';
import type { PageSize } from '../../device/Printer';
import type { Format } from '../../ui/format';
import { strings as words } from '../documents/strings';
import { taxCategoryNames } from '../products/strings';
import type { Issuer } from './issuer';
import { markup, type Markup } from './markup';
import { paperName, type Paper } from './page';
import { qrPicture, sum, titleLines, traderLines, userText, warningLine } from './parts';
import type { PrintedLine, PrintedSale } from './printedSale';
import { saleFacts, saleRemarks, saleTotals } from './saleParts';
import { strings } from './strings';
import { taxHeading } from './taxHeading';

export const ROLL_MILLIMETRES = 80;

// In points, to match the stylesheet's `.roll`.
const ROLL = { width: 227, margin: 12 };
const LINE_HEIGHT = 14;
const QR_HEIGHT = 148;
const RULES_AND_MARGINS = 50;
const LONGEST_PDF_PAGE = 14_400;
const LETTERS_PER_LINE = 42;
// iOS prints a page about a fifteenth larger than Android does.
const ROOM_TO_SPARE = 1.07;

/** An invoice or a credit note on a till roll. */
export function saleReceipt(sale: PrintedSale, issuer: Issuer): Paper {
  const { title, qr, warning } = taxHeading(sale, issuer.company);
  const text = markup`
    <header>${titleLines(title)}${traderLines(sale.company)}</header>
    ${warningLine(warning)}
    <section>${saleFacts(sale, issuer)}</section>
    ${sale.party && markup`<section><p>${strings.buyer}</p>${traderLines(sale.party)}</section>`}
    <section>${sale.lines.map((line) => receiptLine(sale, line, issuer.format))}</section>
    <section>${saleTotals(sale, issuer.format)}${saleRemarks(sale)}</section>`;

  return {
    name: paperName(title, sale.number),
    page: rollFor(text, qr ? QR_HEIGHT : 0),
    body: markup`<main class="roll">${text}${qr && qrPicture(qr)}</main>`,
  };
}

function receiptLine(sale: PrintedSale, line: PrintedLine, format: Format): Markup {
  const amount = sale.pricesIncludeVat ? line.net + line.vat : line.net;
  const details = [
    `${format.quantity(line.qty)} × ${format.amount(line.unitPrice)}`,
    line.discount > 0 && words.discountOf(format.amount(line.discount)),
    line.taxCategory !== 'standard' && taxCategoryNames[line.taxCategory],
  ];
  return markup`<div class="line">
    <p><b>${userText(line.name)}</b> (${userText(line.unit)})</p>
    ${sum(details.filter(Boolean).join('، '), format.amount(amount))}
  </div>`;
}

/** A PDF needs its height before it is laid out, so the lines of text are counted generously. */
function rollFor(text: Markup, qrHeight: number): PageSize {
  const paragraphs = text.source.split(/<\/(?:p|h1|h2)>/).flatMap((paragraph) =>
    paragraph
      .replace(/<[^>]*>/g, '')
      .trim()
      .split('\n'),
  );
  const lines = sumOf(paragraphs, ({ length }) => Math.ceil(length / LETTERS_PER_LINE) || 1);
  const height = (lines * LINE_HEIGHT + qrHeight + RULES_AND_MARGINS) * ROOM_TO_SPARE;
  return { ...ROLL, height: Math.min(Math.ceil(height), LONGEST_PDF_PAGE) };
}
