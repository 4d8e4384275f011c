import { toLatinDigits } from './arabicText';

export type NumberProblem = 'notANumber' | 'ambiguousNumber' | 'tooManyDecimals' | 'tooLarge';
export type TypedNumber = { value: number } | { problem: NumberProblem };

const spellings = [
  /^(\d*)(?:[.٫](\d*))?$/, // 1250.50
  /^([1-9]\d{0,2}(?:[,٬' ]\d{3})+)(?:[.٫](\d*))?$/, // 1,250.50
  /^(\d*),(\d*)$/, // 1250,50
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/, // 1.250,50
];

/** Reads a number as people type it, into an integer with `decimals` implied places. */
export function parseTypedNumber(typed: string, decimals: number): TypedNumber {
  const text = toLatinDigits(typed).replace(/،/g, ',').replace(/\s/g, ' ').trim();
  const unsigned = text.replace(/^[-−+]/, '');
  if (isAmbiguous(unsigned, decimals)) return { problem: 'ambiguousNumber' };

  const match = spellings.map((spelling) => spelling.exec(unsigned)).find((found) => found);
  if (!match || !/\d/.test(unsigned)) return { problem: 'notANumber' };

  const whole = (match[1] ?? '').replace(/\D/g, '');
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  if (fraction.length > decimals) return { problem: 'tooManyDecimals' };

  const size = Number(whole + fraction.padEnd(decimals, '0'));
  if (!Number.isSafeInteger(size)) return { problem: 'tooLarge' };
  return { value: /^[-−]/.test(text) ? 0 - size : size };
}

// "1,250" may be a fraction where three decimals are allowed, and "1.250" a thousand where not.
function isAmbiguous(text: string, decimals: number): boolean {
  const doubtful = decimals >= 3 ? /^[1-9]\d{0,2},\d{3}$/ : /^[1-9]\d{0,2}\.\d{3}$/;
  return doubtful.test(text);
}
