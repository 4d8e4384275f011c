import type { Company } from './api/companies';
import type { Trader } from './api/documents';
import type { Party } from './api/parties';

export function companyAsTrader(
  company: Pick<Company, 'name' | 'legalName' | 'vatNumber' | 'registrationNumber' | 'address'>,
): Trader {
  const { name, legalName, vatNumber, registrationNumber, address } = company;
  return { name: legalName ?? name, taxNo: vatNumber, registrationNumber, address };
}

export function partyAsTrader({
  name,
  taxNo,
  address,
}: Pick<Party, 'name' | 'taxNo' | 'address'>): Trader {
  return { name, taxNo, registrationNumber: null, address };
}
