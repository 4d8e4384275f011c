import type { Company } from './api/companies';
import type { FieldProblems } from './refusals';

/** The shapes that Saudi Arabia gives a business's numbers. */
const saudiNumbers = {
  vatNumber: /^3\d{13}3$/,
  registrationNumber: /^\d{10}$/,
  buildingNumber: /^\d{4}$/,
  postcode: /^\d{5}$/,
};

export function isSaudi({ currency }: Pick<Company, 'currency'>): boolean {
  return currency === 'SAR';
}

/** What is wrong with the numbers that are given. A missing one is no problem. */
export function findSaudiNumberProblems({
  vatNumber,
  registrationNumber,
  address,
}: Pick<Company, 'vatNumber' | 'registrationNumber' | 'address'>): FieldProblems {
  const problems: FieldProblems = {};
  if (vatNumber && !saudiNumbers.vatNumber.test(vatNumber)) {
    problems.vatNumber = 'notSaudiVatNumber';
  }
  if (registrationNumber && !saudiNumbers.registrationNumber.test(registrationNumber)) {
    problems.registrationNumber = 'notSaudiRegistration';
  }
  if (address?.buildingNumber && !saudiNumbers.buildingNumber.test(address.buildingNumber)) {
    problems['address.buildingNumber'] = 'notSaudiBuildingNumber';
  }
  if (address?.postcode && !saudiNumbers.postcode.test(address.postcode)) {
    problems['address.postcode'] = 'notSaudiPostcode';
  }
  return problems;
}
