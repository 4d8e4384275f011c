import type { Company } from '@mizan/domain/api/companies';
import type { Format } from '../../ui/format';

/** Whose paper it is, and how they write numbers and dates. */
export interface Issuer {
  company: Pick<
    Company,
    'name' | 'legalName' | 'vatNumber' | 'registrationNumber' | 'address' | 'currency' | 'timeZone'
  >;
  format: Format;
  branchName(branchId: string): string;
}
