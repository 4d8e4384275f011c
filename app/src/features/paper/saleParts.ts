import { exemptionOf } from '@mizan/domain/exemptionReasons';
import { sumOf } from '@mizan/domain/money';
import { taxCategories } from '@mizan/domain/totals';
import type { Format } from '../../ui/format';
import { common, methodNames } from '../../ui/strings';
import { strings as words } from '../documents/strings';
import type { Issuer } from './issuer';
import type { Content } from './markup';
import { fact, sum } from './parts';
import type { PrintedSale } from './printedSale';
import { strings } from './strings';

// What the A4 sheet and the receipt both say about a sale.

export function showsVat(sale: PrintedSale): boolean {
  return sale.vat > 0 || Boolean(sale.company.taxNo);
}

export function saleFacts(sale: PrintedSale, { format, branchName }: Issuer): Content {
  const { number, dueDate, original } = sale;
  return [
    fact(strings.number, number !== null && format.digits(number)),
    fact(common.date, format.moment(sale.at)),
    fact(words.dueDate, dueDate && format.day(dueDate)),
    fact(common.branch, branchName(sale.branchId)),
    original && [
      fact(
        strings.original,
        strings.numberAndDay(format.digits(original.number ?? ''), format.day(original.date)),
      ),
      fact(strings.reason, sale.note),
    ],
  ];
}

export function saleRemarks(sale: PrintedSale): Content {
  const methods = new Set(sale.payments.map(({ method }) => methodNames[method]));
  const exemptions = new Set(sale.lines.flatMap((line) => exemptionOf(line)?.text ?? []));
  return [
    fact(sale.original ? words.refundMethod : common.method, [...methods].join('، ')),
    fact(strings.prices, showsVat(sale) && sale.pricesIncludeVat && strings.withVat),
    fact(strings.whyNoVat, [...exemptions].join('، ')),
    fact(common.note, !sale.original && sale.note),
  ];
}

export function saleTotals(sale: PrintedSale, format: Format): Content {
  return [
    showsVat(sale) && [
      sum(words.subtotal, format.money(sale.subtotal)),
      netByCategory(sale, format),
      sum(`${words.vat} (${format.rate(sale.vatRate)})`, format.money(sale.vat)),
    ],
    sum(showsVat(sale) ? strings.totalWithVat : words.total, format.money(sale.total), 'grand'),
    settlement(sale, format),
  ];
}

function netByCategory({ lines }: PrintedSale, format: Format): Content {
  if (lines.every((line) => line.taxCategory === 'standard')) return null;
  return taxCategories.map((category) => {
    const net = sumOf(lines, (line) => (line.taxCategory === category ? line.net : 0));
    return net > 0 && sum(strings.ofWhich[category], format.money(net));
  });
}

function settlement(sale: PrintedSale, format: Format): Content {
  if (sale.kind === 'creditNote') {
    const refunded = sumOf(sale.payments, (payment) => payment.amount);
    return refunded > 0 && sum(strings.refunded, format.money(refunded));
  }
  if (sale.status === 'draft' || sale.status === 'void') return null;
  return [
    sum(sale.returns?.length ? strings.paidOrReturned : words.paid, format.money(sale.paid)),
    sale.paid < sale.total && sum(words.outstanding, format.money(sale.total - sale.paid)),
  ];
}
