import { agree, journal } from './agree';

const standing = 'money_moves where reversed_on is null';

export const moneyMoveChecks = {
  'each move of money is in its accounts': agree(
    `select json_array(id, from_account), -amount from ${standing}
     union all select json_array(id, to_account), amount - fee from ${standing}
     union all select json_array(id, 'expenses'), fee from ${standing}`,
    `select json_array(ref_id, account), amount from ${journal} where source = 'moneyMove'`,
  ),
};
