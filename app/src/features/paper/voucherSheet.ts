import type { Voucher } from '@mizan/domain/api/vouchers';
import { companyAsTrader } from '@mizan/domain/traders';
import type { Format } from '../../ui/format';
import { recordTitle } from '../../ui/recordTitle';
import { common, methodNames } from '../../ui/strings';
import type { Issuer } from './issuer';
import { markup, type Content } from './markup';
import { A4, paperName, type Paper } from './page';
import { fact, figureCell, sheetHeader, sum, table, traderLines, warningLine } from './parts';
import { strings, titles } from './strings';

type Known = 'type' | 'branchId' | 'partyName' | 'amount' | 'method' | 'at';
type KnownOncePosted = 'number' | 'note' | 'allocations' | 'unallocated' | 'reversedOn';
export type PrintedVoucher = Pick<Voucher, Known> & Partial<Pick<Voucher, KnownOncePosted>>;

export function voucherSheet(voucher: PrintedVoucher, issuer: Issuer): Paper {
  const { company, format, branchName } = issuer;
  const { type, number = null, reversedOn } = voucher;
  const title = number === null ? titles[type].provisional : titles[type].plain;
  const facts = [
    fact(strings.number, number !== null && format.digits(number)),
    fact(common.date, format.moment(voucher.at)),
    fact(common.branch, branchName(voucher.branchId)),
  ];

  const body = markup`<main class="sheet">
    ${sheetHeader(title, facts, markup`<div>${traderLines(companyAsTrader(company))}</div>`)}
    ${number === null && warningLine(strings.provisional)}
    ${reversedOn && warningLine(strings.reversed(format.day(reversedOn)))}
    <section>${sum(common.amount, format.money(voucher.amount), 'grand')}</section>
    <section class="box">
      ${fact(type === 'receipt' ? strings.receivedFrom : strings.paidTo, voucher.partyName)}
      ${fact(common.method, methodNames[voucher.method])}
      ${fact(common.note, voucher.note)}
    </section>
    ${allocationsTable(voucher, format)}
    <section class="columns">
      <div class="signature">${strings.recipientSigns}</div>
      <div class="signature">${strings.accountantSigns}</div>
    </section>
  </main>`;
  return { name: paperName(title, number), page: A4, body };
}

function allocationsTable(
  { allocations = [], unallocated = 0 }: PrintedVoucher,
  format: Format,
): Content {
  if (allocations.length === 0) return null;
  const rows = allocations.map((settled) => [
    recordTitle(settled, format),
    format.day(settled.date),
    format.money(settled.amount),
  ]);
  if (unallocated > 0) rows.push([strings.unallocated, '', format.money(unallocated)]);

  return table(
    [strings.inSettlementOf, common.date, common.amount],
    rows.map((row) => row.map(figureCell)),
  );
}
