import type { InferType } from 'yup';
import { limits } from '../limits';
import { addressSchema, type Address } from './address';
import { choice, email, exactly, id, name, phone, queryFlag, text } from './fields';
import { listQuerySchema } from './paging';

const partyKinds = ['customer', 'supplier'] as const;
export type PartyKind = (typeof partyKinds)[number];

export const partyInputSchema = exactly({
  id,
  kind: choice(partyKinds).required('required'),
  name,
  phone: phone.nullable(),
  email: email.nullable(),
  taxNo: text(limits.codeLength).nullable(),
  address: addressSchema.notRequired().default(undefined),
});
export type PartyInput = InferType<typeof partyInputSchema>;

export const partyChangesSchema = partyInputSchema.omit(['id', 'kind']).partial();
export type PartyChanges = InferType<typeof partyChangesSchema>;

export const partyQuerySchema = listQuerySchema.shape({
  kind: choice(partyKinds),
  archived: queryFlag,
});
export type PartyQuery = InferType<typeof partyQuerySchema>;

export interface Party {
  id: string;
  kind: PartyKind;
  name: string;
  phone: string | null;
  email: string | null;
  taxNo: string | null;
  address: Address | null;
  /** What a customer owes the company, or the company owes a supplier. */
  balance: number;
  openingBalance: number;
  archived: boolean;
}

export interface DeletedParty extends Party {
  /** False for a party with records, which is archived instead. */
  removed: boolean;
}
