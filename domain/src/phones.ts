import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import { toLatinDigits } from './arabicText';
import type { CurrencyCode } from './currencies';

// A number with no country code is read as one from where the company's currency is used.
const countryOf: Partial<Record<CurrencyCode, CountryCode>> = {
  SAR: 'SA',
  AED: 'AE',
  KWD: 'KW',
  BHD: 'BH',
  OMR: 'OM',
  QAR: 'QA',
  JOD: 'JO',
  EGP: 'EG',
};

/** One spelling, such as +966500000123, for every way of writing a number. */
export function toInternational(phone: string, currency: CurrencyCode): string | undefined {
  return parsePhoneNumberFromString(toLatinDigits(phone), countryOf[currency])?.number;
}

function digitsOf(phone: string): string {
  return toLatinDigits(phone).replace(/\D/g, '');
}

/** The last digits, which every spelling of a number shares. Numbers are looked up by these. */
export function phoneTail(phone: string): string {
  return digitsOf(phone).slice(-7);
}

/** The ways in which a number is searched for: as it was written, unspaced, and as dialled at home. */
export function phoneSpellings(phone: string | null | undefined): string[] {
  if (!phone) return [];
  const written = toLatinDigits(phone).replace(/^00/, '+');
  const national = written.includes('+') && parsePhoneNumberFromString(written)?.nationalNumber;
  return [...new Set([phone, digitsOf(phone), ...(national ? [`0${national}`] : [])])];
}

export function isSamePhone(first: string, second: string, currency: CurrencyCode): boolean {
  if (digitsOf(first) === '') return false;
  // Most numbers are written alike, and parsing one is slow.
  if (first === second) return true;
  const spell = (phone: string): string => digitsOf(toInternational(phone, currency) ?? phone);
  return spell(first) === spell(second);
}

export function whatsAppUrl(
  phone: string,
  currency: CurrencyCode,
  message = '',
): string | undefined {
  const number = toInternational(phone, currency);
  return number && `https://wa.me/${number.slice(1)}?text=${encodeURIComponent(message)}`;
}
