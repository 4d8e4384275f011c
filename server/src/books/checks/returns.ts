import { agree } from './agree';

/** Every document's lines, each beside the sum of what has come back from it. */
const linesWithReturns = `
  documents join document_lines as line on id = document_id
  left join (
    select original_id as from_id, position, sum(qty) as qty, sum(net) as net,
      sum(document_lines.vat) as vat, sum(cost) as cost
    from documents join document_lines on id = document_id
    where original_id is not null group by original_id, position
  ) as back on from_id = id and back.position = line.position`;

export const returnChecks = {
  'no more comes back than was on the line': `
    select id from ${linesWithReturns} where back.qty > line.qty`,

  'a line that came back whole gave back its net, VAT and cost exactly': `
    select id from ${linesWithReturns}
    where back.qty = line.qty and (back.net, back.vat, back.cost) <> (line.net, line.vat, line.cost)`,

  'everything on a void document has come back': `
    select id from ${linesWithReturns} where status = 'void' and back.qty is not line.qty`,

  "each document is in its party's records": agree(
    `select json_array(id, party_id), iif(original_id is null, total, -total) from documents
     where party_id is not null and number is not null`,
    `select json_array(id, party_id), amount from open_items
     where kind in ('invoice', 'creditNote', 'bill', 'supplierReturn')`,
  ),
};
