import type { InferType } from 'yup';
import { currencyCodes } from '../currencies';
import { limits } from '../limits';
import { fitsTaxQr } from '../taxQr';
import { addressSchema } from './address';
import type { Company } from './companies';
import { choice, exactly, flag, name, rate, text } from './fields';

// Node also takes offsets and lower case, which a phone may not.
const ZONE_NAME = /^(UTC|[A-Z][a-z]+(\/[A-Z][\w-]+)+)$/;

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return ZONE_NAME.test(timeZone);
  } catch {
    return false;
  }
}

export const companyChangesSchema = exactly({
  name: name.optional(),
  legalName: text(limits.nameLength)
    .nullable()
    .test('bytes', 'legalNameTooLong', (legalName) => !legalName || fitsTaxQr(legalName)),
  vatNumber: text(limits.codeLength).nullable(),
  registrationNumber: text(limits.codeLength).nullable(),
  address: addressSchema.notRequired().default(undefined),
  vatRegistered: flag,
  vatRate: rate.nonNullable('required'),
  pricesIncludeVat: flag,
  timeZone: text(limits.codeLength).test(
    'timeZone',
    'invalid',
    (timeZone) => timeZone === undefined || isTimeZone(timeZone),
  ),
  currency: choice(currencyCodes),
});
export type CompanyChanges = InferType<typeof companyChangesSchema>;

export interface CompanySettings extends Company {
  isCurrencyFixed: boolean;
}
