import { agree, journal } from './agree';

export const partyChecks = {
  "a party's balance is the sum of its records": agree(
    `select id, balance from parties`,
    `select party_id, amount from open_items`,
  ),

  "receivables and payables equal the parties' records": agree(
    `select json_array(branch_id, date, parties.kind = 'customer'), amount
     from open_items join parties on parties.id = party_id`,
    `select json_array(branch_id, date, account = 'receivables'),
       iif(account = 'receivables', amount, -amount)
     from ${journal} where account in ('receivables', 'payables')`,
  ),

  'what is settled equals what was allocated': agree(
    `select id, amount - remaining from open_items`,
    `select debt_id, amount from allocations union all select credit_id, -amount from allocations`,
  ),

  'nothing is settled beyond its amount': `
    select id from open_items where remaining not between min(amount, 0) and max(amount, 0)`,

  "a document's paid amount is what has settled it": `
    select documents.id from documents left join open_items using (id)
    where documents.number is not null
      and paid is not iif(documents.party_id is null, total, total - abs(remaining))`,

  "each voucher is in its party's records": agree(
    `select id, amount from vouchers`,
    `select id, abs(amount) from open_items where kind in ('receipt', 'payment')`,
  ),

  "kept party totals equal the parties' records": agree(
    `select json_array(party_id, date, branch_id, 1), added from party_totals
     union all select json_array(party_id, date, branch_id, 0), -deducted from party_totals`,
    `select json_array(party_id, date, branch_id, amount > 0), amount from open_items`,
  ),

  'a voucher is reversed once or not at all': agree(
    `select id, amount from vouchers where reversed_on is not null`,
    `select reverses_id, abs(open_items.amount)
     from open_items join vouchers on vouchers.id = reverses_id`,
  ),

  "a party's opening balance is in its records": agree(
    `select id, opening_balance from parties`,
    `select item.party_id, item.amount
     from open_items as item left join open_items as reversed on reversed.id = item.reverses_id
     where 'openingBalance' in (item.kind, reversed.kind)`,
  ),
};
