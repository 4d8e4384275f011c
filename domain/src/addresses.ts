import type { Address } from './api/address';
import { toLatinDigits } from './arabicText';

/** As it is stored: null when blank, and with its numbers in Latin digits. */
export function tidyAddress(address: Address): Address | null {
  if (!Object.values(address).some(Boolean)) return null;
  const { buildingNumber, postcode } = address;
  return { ...address, buildingNumber: tidyNumber(buildingNumber), postcode: tidyNumber(postcode) };
}

export function tidyNumber(typed: string | null | undefined): string | undefined {
  return toLatinDigits(typed ?? '').replace(/\s/g, '') || undefined;
}

export function addressText(address: Address | null): string {
  const { buildingNumber, street, district, city, postcode } = address ?? {};
  return [[buildingNumber, street], [district], [city, postcode]]
    .map((words) => words.join(' ').trim())
    .filter(Boolean)
    .join('، ');
}
