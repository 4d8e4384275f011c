export const accounts = [
  'cash',
  'card',
  'bank',
  'receivables',
  'inventory',
  'vatPaid',
  'payables',
  'vatCollected',
  'equity',
  'sales',
  'costOfGoods',
  'expenses',
] as const;
export type Account = (typeof accounts)[number];

export const paymentMethods = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const accountOfMethod: Record<PaymentMethod, Account> = {
  cash: 'cash',
  card: 'card',
  transfer: 'bank',
};
export const moneyAccounts: Account[] = Object.values(accountOfMethod);

/** The kind of record behind a journal entry. A reversal has the source of what it reverses. */
export const entrySources = [
  'invoice',
  'creditNote',
  'bill',
  'supplierReturn',
  'receipt',
  'payment',
  'expense',
  'openingBalance',
  'stockAdjustment',
  'stockCount',
  'moneyMove',
  'drawerClosing',
] as const;
export type EntrySource = (typeof entrySources)[number];
