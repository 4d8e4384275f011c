import { leftToRight, type Format } from '../../ui/format';
import { strings as words } from '../documents/strings';
import { taxCategoryNames } from '../products/strings';
import type { Issuer } from './issuer';
import { markup, type Content, type Markup } from './markup';
import { A4, paperName, type Paper } from './page';
import {
  figureCell,
  qrPicture,
  sheetHeader,
  table,
  traderBox,
  userText,
  warningLine,
} from './parts';
import type { PrintedLine, PrintedSale } from './printedSale';
import { saleFacts, saleRemarks, saleTotals, showsVat } from './saleParts';
import { strings } from './strings';
import { taxHeading } from './taxHeading';

/** As long as 99,999.99. Longer figures would leave a name too little of their row. */
const LONGEST_BESIDE_NAME = 9;

/** An invoice or a credit note on A4. */
export function saleSheet(sale: PrintedSale, issuer: Issuer): Paper {
  const { title, qr, warning } = taxHeading(sale, issuer.company);
  const body = markup`<main class="sheet">
    ${sheetHeader(title, saleFacts(sale, issuer), qr && qrPicture(qr))}
    ${warningLine(warning)}
    <section class="columns">
      ${traderBox(strings.seller, sale.company)}
      ${sale.party && traderBox(strings.buyer, sale.party)}
    </section>
    ${linesTable(sale, issuer.format)}
    <section class="columns">
      <div>${saleRemarks(sale)}</div>
      <div>${saleTotals(sale, issuer.format)}</div>
    </section>
  </main>`;
  return { name: paperName(title, sale.number), page: A4, body };
}

function linesTable(sale: PrintedSale, format: Format): Markup {
  const hasDiscount = sale.lines.some((line) => line.discount > 0);
  const hasVat = showsVat(sale);
  const rateOf = ({ taxCategory }: PrintedLine): string =>
    taxCategory === 'exempt'
      ? taxCategoryNames.exempt
      : format.rate(taxCategory === 'standard' ? sale.vatRate : 0);

  const figureHeadings = [
    strings.quantity,
    words.unitPrice,
    ...(hasDiscount ? [words.discount] : []),
    ...(hasVat ? [strings.net, strings.rate, strings.vat] : []),
    words.total,
  ];
  const figureCells = (line: PrintedLine): Content => [
    markup`<td><p class="figure">${format.quantity(line.qty)}</p><p class="quiet small unit">${line.unit}</p></td>`,
    figureCell(format.amount(line.unitPrice)),
    hasDiscount && figureCell(line.discount > 0 && format.amount(line.discount)),
    hasVat && [format.amount(line.net), rateOf(line), format.amount(line.vat)].map(figureCell),
    figureCell(format.amount(line.net + line.vat)),
  ];

  const isCrowded = sale.lines.some((line) => longestFigure(line, format) > LONGEST_BESIDE_NAME);
  const rows = sale.lines.flatMap((line, index) => {
    const position = figureCell(format.digits(index + 1));
    if (!isCrowded) return [[position, nameCell(line), figureCells(line)]];
    return [
      [position, nameAcross(figureHeadings.length + 1, line)],
      [markup`<td colspan="2"></td>`, figureCells(line)],
    ];
  });
  const headings = [strings.position, strings.item, ...figureHeadings];
  return markup`<div class="${isCrowded && 'two-rows'}">${table(headings, rows)}</div>`;
}

function longestFigure({ unitPrice, discount, net, vat }: PrintedLine, format: Format): number {
  return format.amount(Math.max(unitPrice, discount, net + vat)).length;
}

function nameCell({ name, sku }: PrintedLine): Markup {
  return markup`<td>${userText(name)}<p class="quiet small">${leftToRight(sku)}</p></td>`;
}

function nameAcross(columns: number, { name, sku }: PrintedLine): Markup {
  return markup`<td colspan="${String(columns)}">
    ${userText(name)} <span class="quiet small">${leftToRight(sku)}</span>
  </td>`;
}
