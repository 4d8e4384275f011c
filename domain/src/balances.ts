import type { Account } from './accounts';
import type { PartyKind } from './api/parties';
import type { VoucherType } from './api/vouchers';
import { negate } from './money';

export const accountOfParty: Record<PartyKind, Account> = {
  customer: 'receivables',
  supplier: 'payables',
};

/** The voucher that lowers a party's balance. */
export const settlingType: Record<PartyKind, VoucherType> = {
  customer: 'receipt',
  supplier: 'payment',
};

/** The voucher that pays credit back, and so raises the balance. */
export const refundType: Record<PartyKind, VoucherType> = {
  customer: 'payment',
  supplier: 'receipt',
};

/** Turns a balance into what the party owes the company, or the other way round. */
export function owedToCompany(kind: PartyKind, balance: number): number {
  return kind === 'customer' ? balance : negate(balance);
}
