import type { Address } from '@mizan/domain/api/address';
import type { Trader } from '@mizan/domain/api/documents';
import { field, group } from './elements';

export const vatScheme = group('cac:TaxScheme', field('cbc:ID', 'VAT'));

export function partiesXml(seller: Trader, buyer: Trader | null): string {
  return (
    group('cac:AccountingSupplierParty', partyXml(seller)) +
    group('cac:AccountingCustomerParty', buyer && partyXml(buyer))
  );
}

/** A buyer with no VAT number is only named, since the rules warn of a partial address. */
function partyXml({ name, taxNo, registrationNumber, address }: Trader): string {
  return group(
    'cac:Party',
    registrationNumber &&
      group('cac:PartyIdentification', field('cbc:ID', registrationNumber, 'schemeID="CRN"')),
    taxNo && address && addressXml(address),
    taxNo && group('cac:PartyTaxScheme', field('cbc:CompanyID', taxNo), vatScheme),
    group('cac:PartyLegalEntity', field('cbc:RegistrationName', name)),
  );
}

function addressXml({ street, buildingNumber, district, city, postcode }: Address): string {
  return group(
    'cac:PostalAddress',
    street && field('cbc:StreetName', street),
    buildingNumber && field('cbc:BuildingNumber', buildingNumber),
    district && field('cbc:CitySubdivisionName', district),
    city && field('cbc:CityName', city),
    postcode && field('cbc:PostalZone', postcode),
    group('cac:Country', field('cbc:IdentificationCode', 'SA')),
  );
}
