import { agree, journal } from './agree';

function standingExpensesAgree(amount: string, account: string): string {
  return agree(
    `select id, ${amount} from expenses where reversed_on is null`,
    `select ref_id, amount from ${journal} where source = 'expense' and account = '${account}'`,
  );
}

export const expenseChecks = {
  'each standing expense is in its account': standingExpensesAgree('amount - vat', 'expenses'),
  'the VAT on each standing expense is in its account': standingExpensesAgree('vat', 'vatPaid'),
};
