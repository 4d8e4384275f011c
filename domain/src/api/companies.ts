import type { InferType } from 'yup';
import { currencyCodes, type CurrencyCode } from '../currencies';
import type { Day } from '../days';
import type { Address } from './address';
import { choice, exactly, flag, name } from './fields';

export const newCompanySchema = exactly({
  name,
  currency: choice(currencyCodes),
  branchName: name,
  ownerName: name.optional(),
  vatRegistered: flag,
});
export type NewCompany = InferType<typeof newCompanySchema>;

export interface Company {
  id: string;
  name: string;
  currency: CurrencyCode;
  timeZone: string;
  ownerId: string;
  vatRegistered: boolean;
  vatRate: number;
  pricesIncludeVat: boolean;
  legalName: string | null;
  vatNumber: string | null;
  registrationNumber: string | null;
  address: Address | null;
  /** It has joined Saudi e-invoicing, so its invoices go to the tax authority. */
  eInvoicing: boolean;
  /** Nothing posts on or before this day. */
  lockedThrough: Day | null;
  createdAt: string;
}
