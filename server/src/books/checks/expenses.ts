import { agree, journal } from './agree';

function standingExpensesAgree(amount: string, account: string): string {
  return agree(
    `select id, ${amount} from expenses where reversed_on is null`,
    `select ref_id, amount from ${journal} where source = 'expense' and account = '${account}'`,
  );
}

function expenseMonthsAgree(kept: string, amount: string): string {
  return agree(
    `select json_array(branch_id, category, month), ${kept} from expense_months`,
    `select json_array(branch_id, category, substr(date, 1, 7)), ${amount} from expenses
     union all
     select json_array(branch_id, category, substr(reversed_on, 1, 7)), -(${amount})
     from expenses where reversed_on is not null`,
  );
}

export const expenseChecks = {
  'kept expense totals equal the expenses': expenseMonthsAgree('net', 'amount - vat'),
  'kept totals of taxed expenses equal those expenses': expenseMonthsAgree(
    'taxed_net',
    'iif(vat > 0, amount - vat, 0)',
  ),
  'each standing expense is in its account': standingExpensesAgree('amount - vat', 'expenses'),
  'the VAT on each standing expense is in its account': standingExpensesAgree('vat', 'vatPaid'),
};
