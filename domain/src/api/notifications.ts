/** The kinds of record that have a screen for a link to open. */
export type RefType =
  | 'bill'
  | 'creditNote'
  | 'supplierReturn'
  | 'eInvoicing'
  | 'expense'
  | 'invoice'
  | 'messageThread'
  | 'order'
  | 'websiteConnection'
  | 'moneyMove'
  | 'party'
  | 'product'
  | 'drawerClosing'
  | 'stockCount'
  | 'stockTransfer'
  | 'user'
  | 'voucher'
  | 'event'
  | 'hrAction'
  | 'leaveRequest'
  | 'task'
  | 'ticket';

export interface Notice {
  type: string;
  title: string;
  body: string;
  refType: RefType;
  refId: string;
}

export interface Notification extends Notice {
  id: string;
  read: boolean;
  at: string;
}

export interface UnreadCount {
  /** Counted no further than 100, so that it stays quick. */
  unread: number;
}
