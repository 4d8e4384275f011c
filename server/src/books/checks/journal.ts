import { agree, journal } from './agree';

const sales = `documents where kind in ('invoice', 'creditNote') and number is not null`;
const saleSign = `iif(kind = 'invoice', 1, -1)`;

export const journalChecks = {
  'every entry balances': `
    select entry_seq from journal_lines group by entry_seq having sum(amount) <> 0`,

  'kept account totals equal the journal': agree(
    `select json_array(branch_id, account, date, source), debit - credit from account_totals`,
    `select json_array(branch_id, account, date, source), amount from ${journal}`,
  ),

  'kept account months equal their days': agree(
    `select json_array(branch_id, account, month, source), debit - credit from account_months`,
    `select json_array(branch_id, account, substr(date, 1, 7), source), debit - credit
     from account_totals`,
  ),

  'a document adds up from its lines': `
    select id from documents left join document_lines on id = document_id group by id
    having subtotal is not sum(net) or documents.vat <> sum(document_lines.vat)
      or total <> subtotal + documents.vat`,

  "a line bears its document's date": `
    select id from documents join document_lines on id = document_id where date <> document_date`,

  'each sale is in the sales account': agree(
    `select id, ${saleSign} * subtotal from ${sales}`,
    `select ref_id, -amount from ${journal} where account = 'sales'`,
  ),

  'the VAT on each sale is in its account': agree(
    `select id, ${saleSign} * vat from ${sales}`,
    `select ref_id, -amount from ${journal}
     where account = 'vatCollected' and source in ('invoice', 'creditNote')`,
  ),

  'kept tax totals equal the lines traded': agree(
    `select json_array(branch_id, date, kind, category), net from tax_totals`,
    `select json_array(branch_id, date, kind, iif(
       tax_category = 'standard' and vat_rate = 0 and documents.vat = 0, 'zeroRated', tax_category
     )), net from document_lines join documents on id = document_id where number is not null`,
  ),

  'kept open totals equal what remains unsettled': agree(
    `select json_array(branch_id, party_kind), remaining from open_totals`,
    `select json_array(branch_id, parties.kind), remaining
     from open_items join parties on parties.id = party_id`,
  ),
};
