import { agree, journal } from './agree';

const boughtLines = `documents join document_lines on id = document_id
  where kind in ('bill', 'supplierReturn') and number is not null`;
const sign = `iif(kind = 'bill', 1, -1)`;
const postings = `${journal} where source in ('bill', 'supplierReturn')`;

export const purchaseChecks = {
  'a purchase costs its price, with or without all of its VAT': `
    select id from ${boughtLines} and cost not in (net, net + document_lines.vat)`,

  "each purchase's cost is in stock or in the cost of goods": agree(
    `select id, ${sign} * cost from ${boughtLines}`,
    `select ref_id, amount from ${postings} and account in ('inventory', 'costOfGoods')`,
  ),

  'the VAT claimed on each purchase is in its account': agree(
    `select id, ${sign} * (net + document_lines.vat - cost) from ${boughtLines}`,
    `select ref_id, amount from ${postings} and account = 'vatPaid'`,
  ),
};
