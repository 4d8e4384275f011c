import { agree, journal } from './agree';

export const stockChecks = {
  "a branch's stock is the sum of its moves": agree(
    `select json_array(product_id, branch_id), qty from stock_levels`,
    `select json_array(product_id, branch_id), qty from stock_moves`,
  ),

  "a product's quantity is the sum of its moves": agree(
    `select id, stock_qty from products`,
    `select product_id, qty from stock_moves`,
  ),

  "a product's value is the sum of its moves": agree(
    `select id, stock_value from products`,
    `select product_id, value from stock_moves`,
  ),

  'the inventory account equals the stock moves': agree(
    `select ref_id, value from stock_moves`,
    `select ref_id, amount from ${journal} where account = 'inventory'`,
  ),

  'a document moves the stock on its lines': agree(
    `select json_array(id, product_id), iif(kind in ('bill', 'creditNote'), qty, -qty)
     from documents join document_lines on id = document_id
     where number is not null and not is_service`,
    `select json_array(ref_id, product_id), qty from stock_moves
     where reason in ('sale', 'purchase')`,
  ),

  'a transfer moves the stock on its lines': agree(
    `select json_array(id, product_id, to_branch_id), qty
     from stock_transfers join stock_transfer_lines on id = transfer_id
     union all select json_array(id, product_id, from_branch_id), -qty
     from stock_transfers join stock_transfer_lines on id = transfer_id`,
    `select json_array(ref_id, product_id, branch_id), qty from stock_moves
     where source = 'transfer'`,
  ),

  'low stock is marked, and nothing else is': `
    select product_id, branch_id from stock_levels join products on id = product_id
    where (low_since is not null) <> (not archived and reorder_level > 0 and qty <= reorder_level)`,

  'no stock has no value': `select id from products where stock_qty = 0 and stock_value <> 0`,
};
