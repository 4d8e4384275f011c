import type { RefType } from '@mizan/domain/api/notifications';
import type { Navigation, Routes } from './routes';

const screenOf = {
  bill: 'Bill',
  creditNote: 'CreditNote',
  supplierReturn: 'SupplierReturn',
  eInvoicing: 'EInvoicing',
  expense: 'Expense',
  invoice: 'Invoice',
  messageThread: 'MessageThread',
  moneyMove: 'MoneyMove',
  order: 'Order',
  websiteConnection: 'WebsiteConnection',
  party: 'Party',
  product: 'Product',
  drawerClosing: 'DrawerClosing',
  stockCount: 'StockCount',
  stockTransfer: 'StockTransfer',
  user: 'User',
  voucher: 'Voucher',
  event: 'Event',
  hrAction: 'HrAction',
  leaveRequest: 'LeaveRequest',
  task: 'Task',
  ticket: 'Ticket',
} as const satisfies Record<RefType, keyof Routes>;

export function isRefType(text: string): text is RefType {
  return Object.hasOwn(screenOf, text);
}

export function openRecord(
  navigation: Pick<Navigation, 'navigate'>,
  refType: RefType,
  id: string,
): void {
  navigation.navigate(screenOf[refType], { id });
}

/** Leaves an editor for its record: back to it if the editor was opened from there, else on to it. */
export function showSaved(
  navigation: Pick<Navigation, 'getState' | 'goBack' | 'replace'>,
  refType: RefType,
  id: string,
): void {
  const previous = navigation.getState().routes.at(-2)?.params;
  if (previous && 'id' in previous && previous.id === id) navigation.goBack();
  else navigation.replace(screenOf[refType], { id });
}
