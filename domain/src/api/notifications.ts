/** The kinds of record that a notification can open. */
export type RefType = 'invoice' | 'voucher';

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
  unread: number;
}
