import { agree, journal } from './agree';

function approvedLinesAgree(lineColumn: string, moveColumn: string): string {
  return agree(
    `select json_array(id, product_id), ${lineColumn}
     from stock_counts join stock_count_lines on id = count_id where status = 'approved'`,
    `select json_array(ref_id, product_id), ${moveColumn} from stock_moves
     where source = 'stockCount'`,
  );
}

export const countingChecks = {
  'an approved count moves stock by its differences': approvedLinesAgree('difference', 'qty'),
  "an approved count's values are those of its moves": approvedLinesAgree('value', 'value'),

  "each closing's difference is in the cash account": agree(
    `select id, counted - expected from drawer_closings`,
    `select ref_id, amount from ${journal} where source = 'drawerClosing' and account = 'cash'`,
  ),
};
