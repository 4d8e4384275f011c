import { recordAudit } from '../../server/src/changes/audit';
import type { Context } from '../../server/src/context';
import { saveBill } from '../../server/src/features/bills/saveBill';
import { addBranch } from '../../server/src/features/branches/saveBranch';
import { changeCompany } from '../../server/src/features/companies/changeCompany';
import { closeDrawer } from '../../server/src/features/drawerClosings/closeDrawer';
import { addEvent } from '../../server/src/features/events/saveEvent';
import { recordExpense } from '../../server/src/features/expenses/recordExpense';
import { reverseExpense } from '../../server/src/features/expenses/reverseExpense';
import { issueHrAction } from '../../server/src/features/hrActions/issueHrAction';
import { saveInvoice } from '../../server/src/features/invoices/saveInvoice';
import { decideLeave } from '../../server/src/features/leave/decideLeave';
import { requestLeave } from '../../server/src/features/leave/requestLeave';
import { addReply, markHandled } from '../../server/src/features/messages/answerThread';
import { moveMoney } from '../../server/src/features/moneyMoves/moveMoney';
import { decideOrder } from '../../server/src/features/orders/decideOrder';
import { setOpeningBalance } from '../../server/src/features/parties/openingBalance';
import { addParty } from '../../server/src/features/parties/saveParty';
import { addProduct } from '../../server/src/features/products/saveProduct';
import { returnFromBill, returnFromInvoice } from '../../server/src/features/returns/takeReturn';
import { voidInvoice } from '../../server/src/features/returns/voidDocument';
import { adjustStock } from '../../server/src/features/stock/adjustStock';
import { transferStock } from '../../server/src/features/stock/transferStock';
import { decideCount } from '../../server/src/features/stockCounts/decideCount';
import { submitCount } from '../../server/src/features/stockCounts/submitCount';
import { addTask, changeTask } from '../../server/src/features/tasks/saveTask';
import { assignTicket, setTicketStatus } from '../../server/src/features/tickets/changeTicket';
import { openTicket } from '../../server/src/features/tickets/openTicket';
import { inviteUser } from '../../server/src/features/users/inviteUser';
import { recordVoucher } from '../../server/src/features/vouchers/recordVoucher';
import { reverseVoucher } from '../../server/src/features/vouchers/reverseVoucher';
import { addConnection } from '../../server/src/features/websiteConnections/saveConnection';

function audited<Parts extends [input: object, id?: string], Answer extends object>(
  action: string,
  command: (context: Context, ...parts: Parts) => Answer,
): typeof command {
  return (context, ...parts) => {
    const [input, id = ''] = parts;
    const answer = command(context, ...parts);
    recordAudit(context, action, id, input, answer);
    return answer;
  };
}

/** The product's own commands, each leaving the line in the audit log that its route would. */
export const commands = {
  addBranch: audited('POST /branches', addBranch),
  changeCompany: audited('PATCH /company', changeCompany),
  inviteUser: audited('POST /users', inviteUser),
  addProduct: audited('POST /products', addProduct),
  adjustStock: audited('POST /stock-adjustments', adjustStock),
  transferStock: audited('POST /stock-transfers', transferStock),
  submitCount: audited('POST /stock-counts', submitCount),
  decideCount: audited('POST /stock-counts/:id/decision', decideCount),
  addParty: audited('POST /parties', addParty),
  setOpeningBalance: audited('POST /parties/:id/opening-balance', setOpeningBalance),
  saveInvoice: audited('POST /invoices', saveInvoice),
  returnFromInvoice: audited('POST /invoices/:id/returns', returnFromInvoice),
  voidInvoice: audited('POST /invoices/:id/void', voidInvoice),
  saveBill: audited('POST /bills', saveBill),
  returnFromBill: audited('POST /bills/:id/returns', returnFromBill),
  recordVoucher: audited('POST /vouchers', recordVoucher),
  reverseVoucher: audited('POST /vouchers/:id/reversal', reverseVoucher),
  recordExpense: audited('POST /expenses', recordExpense),
  reverseExpense: audited('POST /expenses/:id/reversal', reverseExpense),
  moveMoney: audited('POST /money-moves', moveMoney),
  closeDrawer: audited('POST /drawer-closings', closeDrawer),
  addTask: audited('POST /tasks', addTask),
  changeTask: audited('PATCH /tasks/:id', changeTask),
  openTicket: audited('POST /tickets', openTicket),
  assignTicket: audited('POST /tickets/:id/assignee', assignTicket),
  setTicketStatus: audited('POST /tickets/:id/status', setTicketStatus),
  requestLeave: audited('POST /leave-requests', requestLeave),
  decideLeave: audited('POST /leave-requests/:id/decision', decideLeave),
  issueHrAction: audited('POST /hr-actions', issueHrAction),
  addEvent: audited('POST /events', addEvent),
  addConnection: audited('POST /website-connections', addConnection),
  decideOrder: audited('POST /orders/:id/decision', decideOrder),
  addReply: audited('POST /message-threads/:id/messages', addReply),
  markHandled: audited('POST /message-threads/:id/handled', markHandled),
};
