import { groupThousands, toDecimalText } from './money';

export const currencyCodes = [
  'SAR',
  'AED',
  'KWD',
  'BHD',
  'OMR',
  'QAR',
  'JOD',
  'EGP',
  'USD',
] as const;
export type CurrencyCode = (typeof currencyCodes)[number];

interface Currency {
  decimals: number;
  symbol: string;
  /** What a new company starts with. Its owner can change both. */
  vatRate: number;
  timeZone: string;
}

export const currencies: Record<CurrencyCode, Currency> = {
  SAR: { decimals: 2, symbol: 'ر.س', vatRate: 1500, timeZone: 'Asia/Riyadh' },
  AED: { decimals: 2, symbol: 'د.إ', vatRate: 500, timeZone: 'Asia/Dubai' },
  KWD: { decimals: 3, symbol: 'د.ك', vatRate: 0, timeZone: 'Asia/Kuwait' },
  BHD: { decimals: 3, symbol: 'د.ب', vatRate: 1000, timeZone: 'Asia/Bahrain' },
  OMR: { decimals: 3, symbol: 'ر.ع', vatRate: 500, timeZone: 'Asia/Muscat' },
  QAR: { decimals: 2, symbol: 'ر.ق', vatRate: 0, timeZone: 'Asia/Qatar' },
  JOD: { decimals: 3, symbol: 'د.أ', vatRate: 1600, timeZone: 'Asia/Amman' },
  EGP: { decimals: 2, symbol: 'ج.م', vatRate: 1400, timeZone: 'Africa/Cairo' },
  USD: { decimals: 2, symbol: 'دولار', vatRate: 0, timeZone: 'UTC' },
};

export function moneyText(amount: number, code: CurrencyCode): string {
  const { decimals, symbol } = currencies[code];
  return `${groupThousands(toDecimalText(amount, decimals))} ${symbol}`;
}
