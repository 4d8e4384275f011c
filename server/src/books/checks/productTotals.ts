import { agree } from './agree';

const soldLines = `documents join document_lines on id = document_id
  where kind in ('invoice', 'creditNote') and number is not null`;
const saleSign = `iif(kind = 'invoice', 1, -1)`;

/** A kept column against the rows that it sums, by day and by month. */
function keeps(column: string, amount: string, rows: string): string {
  return agree(
    `select json_array(product_id, branch_id, step, period), ${column} from product_totals`,
    `select json_array(product_id, branch_id, 'day', date), ${amount} from ${rows}
     union all
     select json_array(product_id, branch_id, 'month', substr(date, 1, 7)), ${amount} from ${rows}`,
  );
}

export const productTotalChecks = {
  'kept product sales equal the lines sold': keeps('sales', `${saleSign} * net`, soldLines),
  'kept product quantities equal the lines sold': keeps('sold_qty', `${saleSign} * qty`, soldLines),
  'kept invoiced amounts equal the lines invoiced': keeps(
    'invoiced',
    'net',
    `${soldLines} and kind = 'invoice'`,
  ),
  'kept product costs equal the stock sold': keeps(
    'sold_cost',
    '-value',
    `stock_moves where reason = 'sale'`,
  ),
  'kept stock quantities equal the moves': keeps('moved_qty', 'qty', 'stock_moves'),
  'kept stock values equal the moves': keeps('moved_value', 'value', 'stock_moves'),
};
