import type { Company } from '@mizan/domain/api/companies';
import { toArabicDigits } from '@mizan/domain/arabicText';
import { currencies } from '@mizan/domain/currencies';
import { localTimeOf, type Day } from '@mizan/domain/days';
import {
  groupThousands,
  QUANTITY_DECIMALS,
  RATE_DECIMALS,
  toDecimalText,
  toShortDecimalText,
} from '@mizan/domain/money';
import { format as formatDate } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { parseISO } from 'date-fns/parseISO';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { preferencesAtom } from '../data/atoms';
import { digitsOf } from '../data/digits';
import { useDevice } from '../data/phone';
import { useProfile } from '../data/profile';
import type { Digits } from '../device/Device';

/** For example فاتورة واحدة، فاتورتان، فواتير، فاتورة. `hundred` differs in masculine nouns: صنفًا، صنف. */
export interface PluralForms {
  one: string;
  two: string;
  few: string;
  many: string;
  hundred?: string;
}

const datePatterns = {
  date: 'd MMMM yyyy',
  dateAndTime: 'd MMMM yyyy، h:mm a',
  shortDate: 'd MMMM',
  shortDateAndTime: 'd MMMM، h:mm a',
  weekdayDate: 'EEEE d MMMM yyyy',
  weekdayDateAndTime: 'EEEE d MMMM yyyy، h:mm a',
  weekdayShortDate: 'EEEE d MMMM',
  weekdayShortDateAndTime: 'EEEE d MMMM، h:mm a',
  time: 'h:mm a',
  unbrokenTime: 'h:mm\u00A0a',
  hour: 'h a',
  shortWeekday: 'EEEEEE',
  dayOfMonth: 'd',
  month: 'MMMM yyyy',
  year: 'yyyy',
};
export type DateStyle = keyof typeof datePatterns;

export interface Format {
  currencySymbol: string;
  moneyDecimals: number;
  /** Writes the digits in a text the way that this user reads them. */
  digits(text: string | number): string;
  amount(amount: number): string;
  /** An amount with its currency. */
  money(amount: number): string;
  quantity(qty: number): string;
  rate(rate: number): string;
  count(count: number, forms: PluralForms): string;
  day(day: Day, style?: DateStyle): string;
  /** An instant, on the company's clock. */
  moment(instant: string, style?: DateStyle): string;
}

/** Keeps a phone number, email, SKU or signed amount in its own order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

export function createFormat(
  company: Pick<Company, 'currency' | 'timeZone'>,
  digitKind: Digits,
): Format {
  const { decimals, symbol } = currencies[company.currency];
  const digits = (text: string | number): string =>
    digitKind === 'arabic' ? toArabicDigits(String(text)) : String(text);
  const date = (local: string, style: DateStyle): string =>
    digits(formatDate(parseISO(local), datePatterns[style], { locale: ar }));

  function number(decimalText: string): string {
    const text = digits(groupThousands(decimalText));
    return text.startsWith('-') ? leftToRight(text) : text;
  }

  return {
    currencySymbol: symbol,
    moneyDecimals: decimals,
    digits,
    amount: (amount) => number(toDecimalText(amount, decimals)),
    money: (amount) => `${number(toDecimalText(amount, decimals))}\u00A0${symbol}`,
    quantity: (qty) => number(toShortDecimalText(qty, QUANTITY_DECIMALS)),
    rate: (rate) => `${number(toShortDecimalText(rate, RATE_DECIMALS))}٪`,
    count: (count, forms) => countInWords(count, number(String(count)), forms),
    day: (day, style = 'date') => date(day, style),
    moment: (instant, style = 'dateAndTime') =>
      date(localTimeOf(new Date(instant), company.timeZone), style),
  };
}

// Hermes has no Intl.PluralRules.
function countInWords(count: number, numeral: string, forms: PluralForms): string {
  if (count === 1) return forms.one;
  if (count === 2) return forms.two;
  const lastTwoDigits = count % 100;
  if (lastTwoDigits >= 11) return `${numeral} ${forms.many}`;
  if (lastTwoDigits >= 3) return `${numeral} ${forms.few}`;
  return `${numeral} ${forms.hundred ?? forms.many}`;
}

export function useFormat(): Format {
  const { company } = useProfile();
  const digits = digitsOf(useAtomValue(preferencesAtom), useDevice());
  return useMemo(() => createFormat(company, digits), [company, digits]);
}
